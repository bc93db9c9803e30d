package postgres

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kakra/server/internal/domain"
)

type firmRow struct {
	ID                   uuid.UUID
	Name                 string
	GraceDays            int
	Phone                string
	Address              string
	NoticeText           string
	CreatedAt            time.Time
	ChangeNumber         int64
	SettingsChangeNumber int64
	SyncEpoch            int64 `gorm:"->"`
}

func (firmRow) TableName() string { return "firms" }

func (r firmRow) toFirm() domain.Firm {
	return domain.Firm{
		ID:           r.ID,
		Name:         r.Name,
		GraceDays:    r.GraceDays,
		Phone:        r.Phone,
		Address:      r.Address,
		NoticeText:   r.NoticeText,
		CreatedAt:    r.CreatedAt.UTC(),
		ChangeNumber: r.SettingsChangeNumber,
	}
}

// CreateFirm inserts the firm and runs fn in the same transaction, as Write does.
func (s *Store) CreateFirm(ctx context.Context, firm domain.Firm, fn func(tx *Tx) error) error {
	return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		row := firmRow{
			ID:                   firm.ID,
			Name:                 firm.Name,
			GraceDays:            firm.GraceDays,
			CreatedAt:            firm.CreatedAt,
			ChangeNumber:         1,
			SettingsChangeNumber: 1,
		}
		if err := db.Create(&row).Error; err != nil {
			return err
		}
		return s.writeFirm(db, firm.ID, fn)
	})
}

// ListFirmIDs returns every firm's id, oldest first.
func (s *Store) ListFirmIDs(ctx context.Context) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := s.db.WithContext(ctx).Model(&firmRow{}).Order("created_at").Pluck("id", &ids).Error
	return ids, err
}

// UpdateFirm saves the firm's settings and replaces tx.Firm.
func (tx *Tx) UpdateFirm(firm domain.Firm) error {
	firm.ChangeNumber = tx.NextChangeNumber()
	err := tx.db.Model(&firmRow{}).Where("id = ?", tx.Firm.ID).Updates(map[string]any{
		"name":                   firm.Name,
		"grace_days":             firm.GraceDays,
		"phone":                  firm.Phone,
		"address":                firm.Address,
		"notice_text":            firm.NoticeText,
		"settings_change_number": firm.ChangeNumber,
	}).Error
	tx.Firm = firm
	return err
}
