package postgres

import (
	"context"
	"time"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
)

type inviteRow struct {
	FirmID        uuid.UUID
	ID            uuid.UUID
	CodeHash      []byte
	EncryptedCode []byte
	Email         string
	Phone         string
	Role          domain.Role
	CreatedBy     uuid.UUID
	ExpiresAt     time.Time
}

func (inviteRow) TableName() string { return "invites" }

func (tx *Tx) decodeInvite(row *inviteRow) (domain.Invite, error) {
	code, err := tx.decrypt(row.EncryptedCode)
	return domain.Invite{
		ID:        row.ID,
		Code:      code,
		Login:     domain.Login{Email: row.Email, Phone: row.Phone},
		Role:      row.Role,
		CreatedBy: row.CreatedBy,
		ExpiresAt: row.ExpiresAt.UTC(),
	}, err
}

// FindInviteFirmID searches every firm for the invite with codeHash.
func (s *Store) FindInviteFirmID(ctx context.Context, codeHash []byte) (uuid.UUID, error) {
	var row inviteRow
	err := s.db.WithContext(ctx).Where("code_hash = ?", codeHash).Take(&row).Error
	return row.FirmID, mapNotFound(err, "code")
}

// GetInviteByCode returns the invite with codeHash unless it has expired at now.
func (tx *Tx) GetInviteByCode(codeHash []byte, now time.Time) (domain.Invite, error) {
	var row inviteRow
	if err := tx.scope().Where("code_hash = ? AND expires_at > ?", codeHash, now).Take(&row).Error; err != nil {
		return domain.Invite{}, mapNotFound(err, "code")
	}
	return tx.decodeInvite(&row)
}

// ListInvites returns the invites that have not expired at now, newest first.
func (tx *Tx) ListInvites(now time.Time) ([]domain.Invite, error) {
	return findRecords(tx.scope().Where("expires_at > ?", now).Order("expires_at DESC"), tx.decodeInvite)
}

// ReplaceInvite inserts the invite and deletes the firm's earlier ones for the same login.
func (tx *Tx) ReplaceInvite(invite domain.Invite, codeHash []byte) error {
	err := tx.scope().Where("? IN (email, phone)", invite.Login.Identifier()).Delete(&inviteRow{}).Error
	if err != nil {
		return err
	}
	return tx.db.Create(&inviteRow{
		FirmID:        tx.Firm.ID,
		ID:            invite.ID,
		CodeHash:      codeHash,
		EncryptedCode: tx.encrypt(invite.Code),
		Email:         invite.Login.Email,
		Phone:         invite.Login.Phone,
		Role:          invite.Role,
		CreatedBy:     invite.CreatedBy,
		ExpiresAt:     invite.ExpiresAt,
	}).Error
}

// DeleteInvite returns a not_found Error when the firm has no such invite.
func (tx *Tx) DeleteInvite(id uuid.UUID) error {
	return requireAffectedRow(tx.scope().Where("id = ?", id).Delete(&inviteRow{}), "id")
}

// DeleteInvitesCreatedBy revokes the user's unused invites.
func (tx *Tx) DeleteInvitesCreatedBy(userID uuid.UUID) error {
	return tx.scope().Where("created_by = ?", userID).Delete(&inviteRow{}).Error
}
