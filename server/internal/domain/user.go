package domain

import (
	"time"

	"github.com/google/uuid"
)

// Role decides what a user may do in their firm.
type Role string

// The values of Role.
const (
	RoleAdmin  Role = "admin"
	RoleWorker Role = "worker"
)

// UserStatus tells whether a user may sign in.
type UserStatus string

// The values of UserStatus.
const (
	UserActive      UserStatus = "active"
	UserDeactivated UserStatus = "deactivated"
)

// The settings of a new firm.
const (
	Currency         = "GHS"
	DefaultGraceDays = 7
)

// Firm is a hire purchase business, and the boundary of every query.
type Firm struct {
	ID         uuid.UUID
	Name       string
	GraceDays  int
	Phone      string
	Address    string
	NoticeText string
	CreatedAt  time.Time
	// ChangeNumber is that of the last edit to these fields.
	ChangeNumber int64
}

// User is an Admin or a worker of one firm.
type User struct {
	ID            uuid.UUID
	FirmID        uuid.UUID
	Name          string
	Email         string
	Phone         string
	Role          Role
	PasswordHash  string
	TokenVersion  int64
	DeactivatedAt *time.Time
	LastSyncAt    *time.Time
	CreatedAt     time.Time
	ChangeNumber  int64
}

// Status derives the status from DeactivatedAt.
func (u User) Status() UserStatus {
	if u.DeactivatedAt != nil {
		return UserDeactivated
	}
	return UserActive
}

// RequireActive returns a user_deactivated Error for a deactivated user.
func (u User) RequireActive() error {
	if u.DeactivatedAt != nil {
		return NewError(CodeUserDeactivated, "the user is deactivated")
	}
	return nil
}

// RevokeTokens raises TokenVersion to at least the Unix time. A plain increment after a database restore
// would return to a version that a phone already holds.
func (u *User) RevokeTokens(now time.Time) {
	u.TokenVersion = max(u.TokenVersion+1, now.Unix())
}

// Actor returns the user as the author of a request.
func (u User) Actor() Actor {
	return Actor{FirmID: u.FirmID, UserID: u.ID, Name: u.Name, Role: u.Role, DeactivatedAt: u.DeactivatedAt}
}

// Actor is the authenticated author of a request.
type Actor struct {
	FirmID        uuid.UUID
	UserID        uuid.UUID
	Name          string
	Role          Role
	DeactivatedAt *time.Time
}

// IsAdmin reports whether the actor has the admin role.
func (a Actor) IsAdmin() bool {
	return a.Role == RoleAdmin
}

// RequireAdmin returns a forbidden Error for a worker.
func (a Actor) RequireAdmin() error {
	if !a.IsAdmin() {
		return NewError(CodeForbidden, "role must be admin, received %s", a.Role)
	}
	return nil
}

// Session is the result of signing in.
type Session struct {
	Token string
	User  User
	Firm  Firm
}
