package postgres

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"kakra/server/internal/domain"
)

type resetCodeRow struct {
	FirmID    uuid.UUID          `gorm:"primaryKey"`
	UserID    uuid.UUID          `gorm:"primaryKey"`
	Source    domain.ResetSource `gorm:"primaryKey"`
	CodeHash  []byte
	ExpiresAt time.Time
}

func (resetCodeRow) TableName() string { return "reset_codes" }

type resetRequestRow struct {
	ID             uuid.UUID
	EncryptedEmail []byte
	ExpiresAt      time.Time
}

func (resetRequestRow) TableName() string { return "reset_requests" }

// SaveResetCode replaces the user's code from the same source.
func (tx *Tx) SaveResetCode(userID uuid.UUID, source domain.ResetSource, codeHash []byte, expiresAt time.Time) error {
	row := resetCodeRow{FirmID: tx.Firm.ID, UserID: userID, Source: source, CodeHash: codeHash, ExpiresAt: expiresAt}
	return tx.db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
}

// TakeResetCode deletes the user's code, or returns a not_found Error if it was already used.
func (tx *Tx) TakeResetCode(userID uuid.UUID, codeHash []byte) error {
	return requireAffectedRow(tx.scope().Where("user_id = ? AND code_hash = ?", userID, codeHash).Delete(&resetCodeRow{}), "code")
}

// DeleteResetCodes revokes the user's codes.
func (tx *Tx) DeleteResetCodes(userID uuid.UUID) error {
	return tx.scope().Where("user_id = ?", userID).Delete(&resetCodeRow{}).Error
}

// FindUserByResetCode is one query, so that its duration does not tell an unknown account from a wrong code.
func (s *Store) FindUserByResetCode(ctx context.Context, login domain.Login, codeHash []byte, now time.Time) (domain.User, error) {
	return takeUser(s.whereLogin(ctx, login).Where(`EXISTS (
		SELECT FROM reset_codes
		WHERE firm_id = users.firm_id AND user_id = users.id AND code_hash = ? AND expires_at > ?)`, codeHash, now))
}

// InsertResetRequest queues a reset mail.
func (s *Store) InsertResetRequest(ctx context.Context, email string, expiresAt time.Time) error {
	id := uuid.New()
	row := resetRequestRow{ID: id, EncryptedEmail: s.keyring.Encrypt([]byte(email), id[:]), ExpiresAt: expiresAt}
	return s.db.WithContext(ctx).Create(&row).Error
}

// ListResetRequestIDs returns the oldest requests that have not expired at now.
func (s *Store) ListResetRequestIDs(ctx context.Context, now time.Time, limit int) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := s.db.WithContext(ctx).Model(&resetRequestRow{}).Where("expires_at > ?", now).
		Order("expires_at").Limit(limit).Pluck("id", &ids).Error
	return ids, err
}

// GetResetRequestEmail returns a not_found Error for a request that is finished or has expired at now.
func (s *Store) GetResetRequestEmail(ctx context.Context, id uuid.UUID, now time.Time) (string, error) {
	var row resetRequestRow
	if err := s.db.WithContext(ctx).Where("id = ? AND expires_at > ?", id, now).Take(&row).Error; err != nil {
		return "", mapNotFound(err, "id")
	}
	email, err := s.keyring.Decrypt(row.EncryptedEmail, id[:])
	return string(email), err
}

// DeleteResetRequest finishes a request.
func (s *Store) DeleteResetRequest(ctx context.Context, id uuid.UUID) error {
	return s.db.WithContext(ctx).Where("id = ?", id).Delete(&resetRequestRow{}).Error
}
