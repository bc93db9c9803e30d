package postgres

import (
	"time"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
)

const customersTable = "customers"

type customerRow struct {
	SyncedRow
	Details   []byte
	PhotoID   *uuid.UUID
	CreatedBy uuid.UUID
	CreatedAt time.Time
}

func (tx *Tx) encodeCustomer(customer *domain.Customer) (customerRow, error) {
	details, err := tx.encryptJSON(customer.CustomerDetails)
	return customerRow{
		SyncedRow: tx.newSyncedRow(customer.ID, 0), Details: details,
		PhotoID: customer.PhotoID, CreatedBy: customer.CreatedBy, CreatedAt: customer.CreatedAt,
	}, err
}

func (tx *Tx) decodeCustomer(row *customerRow) (domain.Customer, error) {
	customer := domain.Customer{ID: row.ID, PhotoID: row.PhotoID, CreatedBy: row.CreatedBy, CreatedAt: row.CreatedAt.UTC()}
	err := tx.decryptJSON(row.Details, &customer.CustomerDetails)
	return customer, err
}

// SaveCustomers inserts customers, or overwrites their details and photo.
func (tx *Tx) SaveCustomers(customers []domain.Customer) error {
	return insertRecords(tx.upsertInto(customersTable, "details", "photo_id"), customers, tx.encodeCustomer)
}

// GetCustomer returns a not_found Error for an unknown id.
func (tx *Tx) GetCustomer(id uuid.UUID) (domain.Customer, error) {
	return getRecord(tx, customersTable, id, tx.decodeCustomer)
}

// FindCustomers returns those of ids that exist.
func (tx *Tx) FindCustomers(ids []uuid.UUID) (map[uuid.UUID]domain.Customer, error) {
	return findRecordsByID(tx, customersTable, ids, tx.decodeCustomer)
}
