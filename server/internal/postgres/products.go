package postgres

import (
	"github.com/google/uuid"

	"kakra/server/internal/domain"
)

const productsTable = "products"

type productRow struct {
	SyncedRow
	Name                     string
	CashPricePesewas         int64
	DefaultMarkupBasisPoints int
	Archived                 bool
}

func (tx *Tx) encodeProduct(product *domain.Product) (productRow, error) {
	return productRow{
		SyncedRow: tx.newSyncedRow(product.ID, 0), Name: product.Name, CashPricePesewas: product.CashPricePesewas,
		DefaultMarkupBasisPoints: product.DefaultMarkupBasisPoints, Archived: product.Archived,
	}, nil
}

func (tx *Tx) decodeProduct(row *productRow) (domain.Product, error) {
	return domain.Product{
		ID: row.ID, Name: row.Name, CashPricePesewas: row.CashPricePesewas,
		DefaultMarkupBasisPoints: row.DefaultMarkupBasisPoints, Archived: row.Archived,
	}, nil
}

// SaveProducts inserts or overwrites products.
func (tx *Tx) SaveProducts(products []domain.Product) error {
	query := tx.upsertInto(productsTable, "name", "cash_price_pesewas", "default_markup_basis_points", "archived")
	return insertRecords(query, products, tx.encodeProduct)
}

// FindProducts returns those of ids that exist.
func (tx *Tx) FindProducts(ids []uuid.UUID) (map[uuid.UUID]domain.Product, error) {
	return findRecordsByID(tx, productsTable, ids, tx.decodeProduct)
}

// ListProducts returns every product by name, archived ones included.
func (tx *Tx) ListProducts() ([]domain.Product, error) {
	return findRecords(tx.from(productsTable).Order("lower(name), id"), tx.decodeProduct)
}
