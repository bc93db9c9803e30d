package postgres

import (
	"context"
	"database/sql"
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kakra/server/internal/domain"
	"kakra/server/internal/encryption"
)

const (
	firmColumns = `*, (SELECT epoch FROM sync_epoch) AS sync_epoch`
	// If a server's host vanishes mid-transaction, TCP takes hours to notice, and the firm's lock would be held as long.
	// Setting the timeout in the locking query saves a round trip.
	idleTimeoutColumn = `set_config('idle_in_transaction_session_timeout', '1min', true)`
)

// Tx is a transaction on one firm's records.
type Tx struct {
	Firm      domain.Firm
	SyncEpoch int64

	db           *gorm.DB
	keyring      *encryption.Keyring
	changeNumber int64
}

// Write runs fn in a transaction that holds the lock on the firm's row.
// The lock serialises the firm's ledger and puts change numbers in commit order.
func (s *Store) Write(ctx context.Context, firmID uuid.UUID, fn func(tx *Tx) error) error {
	return s.writeQueue.runWrite(ctx, firmID, func() error {
		return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
			return s.writeFirm(db, firmID, fn)
		})
	})
}

// Read runs fn on a read-only snapshot.
func (s *Store) Read(ctx context.Context, firmID uuid.UUID, fn func(tx *Tx) error) error {
	return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		tx, err := s.newTx(db, firmID, db.Select(firmColumns))
		if err != nil {
			return err
		}
		return fn(tx)
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

func (s *Store) writeFirm(db *gorm.DB, firmID uuid.UUID, fn func(tx *Tx) error) error {
	lockingQuery := db.Select(firmColumns + ", " + idleTimeoutColumn).Clauses(clause.Locking{Strength: "NO KEY UPDATE"})
	tx, err := s.newTx(db, firmID, lockingQuery)
	if err != nil {
		return err
	}
	initialChangeNumber := tx.changeNumber
	if err := fn(tx); err != nil {
		return err
	}
	if tx.changeNumber == initialChangeNumber {
		return nil
	}
	return db.Exec(`UPDATE firms SET change_number = ? WHERE id = ?`, tx.changeNumber, firmID).Error
}

func (s *Store) newTx(db *gorm.DB, firmID uuid.UUID, firmQuery *gorm.DB) (*Tx, error) {
	var row firmRow
	if err := firmQuery.Where("id = ?", firmID).Take(&row).Error; err != nil {
		return nil, mapNotFound(err, "firmId")
	}
	return &Tx{Firm: row.toFirm(), SyncEpoch: row.SyncEpoch, db: db, keyring: s.keyring, changeNumber: row.ChangeNumber}, nil
}

// ChangeNumber returns the firm's latest change number.
func (tx *Tx) ChangeNumber() int64 {
	return tx.changeNumber
}

// NextChangeNumber takes the number for one changed row.
func (tx *Tx) NextChangeNumber() int64 {
	tx.changeNumber++
	return tx.changeNumber
}

// scope starts a query on the firm's rows.
func (tx *Tx) scope() *gorm.DB {
	return tx.db.Where("firm_id = ?", tx.Firm.ID)
}

// encrypt returns nil, stored as NULL, for empty text.
func (tx *Tx) encrypt(text string) []byte {
	if text == "" {
		return nil
	}
	return tx.keyring.Encrypt([]byte(text), tx.Firm.ID[:])
}

func (tx *Tx) decrypt(ciphertext []byte) (string, error) {
	if len(ciphertext) == 0 {
		return "", nil
	}
	plaintext, err := tx.keyring.Decrypt(ciphertext, tx.Firm.ID[:])
	return string(plaintext), err
}

func (tx *Tx) encryptJSON(value any) ([]byte, error) {
	plaintext, err := json.Marshal(value)
	if err != nil {
		return nil, err
	}
	return tx.keyring.Encrypt(plaintext, tx.Firm.ID[:]), nil
}

// decryptJSON leaves target unchanged for a NULL column.
func (tx *Tx) decryptJSON(ciphertext []byte, target any) error {
	if len(ciphertext) == 0 {
		return nil
	}
	plaintext, err := tx.keyring.Decrypt(ciphertext, tx.Firm.ID[:])
	if err != nil {
		return err
	}
	return json.Unmarshal(plaintext, target)
}
