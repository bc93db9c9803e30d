package postgres

import (
	"time"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
)

const handoversTable = "handovers"

type handoverRow struct {
	SyncedRow
	AgentID         uuid.UUID
	DeclaredPesewas int64
	Note            []byte
	CreatedAt       time.Time
	CountedPesewas  *int64
	ConfirmedAt     *time.Time
	ConfirmedBy     *uuid.UUID
}

func (tx *Tx) encodeHandover(handover *domain.Handover) (handoverRow, error) {
	return handoverRow{
		SyncedRow: tx.newSyncedRow(handover.ID, 0), AgentID: handover.AgentID, DeclaredPesewas: handover.DeclaredPesewas,
		Note: tx.encrypt(handover.Note), CreatedAt: handover.CreatedAt,
		CountedPesewas: handover.CountedPesewas, ConfirmedAt: handover.ConfirmedAt, ConfirmedBy: handover.ConfirmedBy,
	}, nil
}

func (tx *Tx) decodeHandover(row *handoverRow) (domain.Handover, error) {
	note, err := tx.decrypt(row.Note)
	return domain.Handover{
		ID: row.ID, AgentID: row.AgentID, DeclaredPesewas: row.DeclaredPesewas, Note: note, CreatedAt: row.CreatedAt.UTC(),
		CountedPesewas: row.CountedPesewas, ConfirmedAt: toUTC(row.ConfirmedAt), ConfirmedBy: row.ConfirmedBy,
	}, err
}

// SaveHandovers inserts handovers, or stores their confirmation.
func (tx *Tx) SaveHandovers(handovers []domain.Handover) error {
	query := tx.upsertInto(handoversTable, "counted_pesewas", "confirmed_at", "confirmed_by")
	return insertRecords(query, handovers, tx.encodeHandover)
}

// GetHandover returns a not_found Error for an unknown id.
func (tx *Tx) GetHandover(id uuid.UUID) (domain.Handover, error) {
	return getRecord(tx, handoversTable, id, tx.decodeHandover)
}

// FindHandovers returns those of ids that exist.
func (tx *Tx) FindHandovers(ids []uuid.UUID) (map[uuid.UUID]domain.Handover, error) {
	return findRecordsByID(tx, handoversTable, ids, tx.decodeHandover)
}

// ListConfirmedHandovers returns every handover that an Admin has counted.
func (tx *Tx) ListConfirmedHandovers() ([]domain.Handover, error) {
	return findRecords(tx.from(handoversTable).Where("confirmed_at IS NOT NULL"), tx.decodeHandover)
}
