package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kakra/server/internal/domain"
)

// The columns of users are exactly the fields of domain.User.
type userRow domain.User

func (userRow) TableName() string { return "users" }

func takeUser(query *gorm.DB) (domain.User, error) {
	var row userRow
	err := query.Take(&row).Error
	return domain.User(row), mapNotFound(err, "id")
}

// FindUserByID searches every firm, to authenticate a token.
func (s *Store) FindUserByID(ctx context.Context, id uuid.UUID) (domain.User, error) {
	return takeUser(s.db.WithContext(ctx).Where("id = ?", id))
}

// FindUserByLogin searches every firm for login.Identifier().
func (s *Store) FindUserByLogin(ctx context.Context, login domain.Login) (domain.User, error) {
	return takeUser(s.whereLogin(ctx, login))
}

func (s *Store) whereLogin(ctx context.Context, login domain.Login) *gorm.DB {
	// The comparisons with '' select the partial indexes.
	return s.db.WithContext(ctx).
		Where("(email <> '' AND email = ?) OR (phone <> '' AND phone = ?)", login.Identifier(), login.Identifier())
}

// SetLastSyncTime takes neither the firm's lock nor a change number, since the value is not synced.
func (s *Store) SetLastSyncTime(ctx context.Context, user domain.User, syncTime time.Time) error {
	return s.db.WithContext(ctx).Model(&userRow{}).Where("firm_id = ? AND id = ?", user.FirmID, user.ID).
		Update("last_sync_at", syncTime).Error
}

// GetUser returns one of the firm's users.
func (tx *Tx) GetUser(id uuid.UUID) (domain.User, error) {
	return takeUser(tx.scope().Where("id = ?", id))
}

// ListUsers returns the firm's users by name.
func (tx *Tx) ListUsers() ([]domain.User, error) {
	var users []domain.User
	err := tx.scope().Table("users").Order("lower(name), id").Find(&users).Error
	return users, err
}

// InsertUser returns an account_exists Error when any firm has a user with the same email or phone.
func (tx *Tx) InsertUser(user *domain.User) error {
	user.FirmID = tx.Firm.ID
	user.ChangeNumber = tx.NextChangeNumber()
	err := tx.db.Create((*userRow)(user)).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return domain.NewAccountExistsError(domain.Login{Email: user.Email, Phone: user.Phone})
	}
	return err
}

// UpdateUser saves the user's name, role, status and credentials.
func (tx *Tx) UpdateUser(user *domain.User) error {
	user.ChangeNumber = tx.NextChangeNumber()
	return tx.scope().Model(&userRow{}).Where("id = ?", user.ID).Updates(map[string]any{
		"name":           user.Name,
		"role":           user.Role,
		"password_hash":  user.PasswordHash,
		"token_version":  user.TokenVersion,
		"deactivated_at": user.DeactivatedAt,
		"change_number":  user.ChangeNumber,
	}).Error
}

func (r userRow) getID() uuid.UUID {
	return r.ID
}

// FindUsers returns those of ids that are the firm's users.
func (tx *Tx) FindUsers(ids []uuid.UUID) (map[uuid.UUID]domain.User, error) {
	return findRecordsByID(tx, "users", ids, func(row *userRow) (domain.User, error) { return domain.User(*row), nil })
}
