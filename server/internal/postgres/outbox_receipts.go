package postgres

import (
	"github.com/google/uuid"

	"kakra/server/internal/domain"
)

type outboxReceiptRow struct {
	ID     uuid.UUID
	Digest []byte
}

func (r outboxReceiptRow) getID() uuid.UUID {
	return r.ID
}

// InsertOutboxReceipts records that items were accepted.
func (tx *Tx) InsertOutboxReceipts(receipts []domain.OutboxReceipt) error {
	if len(receipts) == 0 {
		return nil
	}
	return tx.db.Exec(`INSERT INTO outbox_receipts (firm_id, id, digest) SELECT ?, * FROM unnest(?::uuid[], ?::bytea[])`,
		tx.Firm.ID,
		toColumnArray(receipts, func(r *domain.OutboxReceipt) [16]byte { return r.ItemID }),
		toColumnArray(receipts, func(r *domain.OutboxReceipt) []byte { return tx.encrypt(r.Digest) }),
	).Error
}

// FindOutboxReceipts returns the receipts of those of itemIDs that were accepted.
func (tx *Tx) FindOutboxReceipts(itemIDs []uuid.UUID) (map[uuid.UUID]domain.OutboxReceipt, error) {
	return findRecordsByID(tx, "outbox_receipts", itemIDs, func(row *outboxReceiptRow) (domain.OutboxReceipt, error) {
		digest, err := tx.decrypt(row.Digest)
		return domain.OutboxReceipt{ItemID: row.ID, Digest: digest}, err
	})
}
