package domain

import (
	"net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
)

// Login identifies an account by email address, phone number or both.
type Login struct {
	Email string
	Phone string
}

// Normalize returns the login in its stored form. It requires at least one field.
func (l Login) Normalize() (Login, error) {
	normalized := Login{Email: strings.ToLower(CleanText(l.Email)), Phone: CleanText(l.Phone)}
	if normalized == (Login{}) {
		return Login{}, NewValidationError("email", "email or phone is required")
	}
	if normalized.Email != "" && !isEmailAddress(normalized.Email) {
		return Login{}, NewValidationError("email", "email must have the form name@example.com")
	}
	if normalized.Phone == "" {
		return normalized, nil
	}
	var err error
	normalized.Phone, err = NormalizePhone("phone", normalized.Phone)
	return normalized, err
}

// Identifier returns the field by which the account is found: the email if there is one.
func (l Login) Identifier() string {
	if l.Email != "" {
		return l.Email
	}
	return l.Phone
}

// NewAccountExistsError returns the Error for a login that already has an account.
func NewAccountExistsError(login Login) *Error {
	field := "email"
	if login.Email == "" {
		field = "phone"
	}
	return &Error{Code: CodeAccountExists, Message: "an account with this email or phone exists", Field: field}
}

func isEmailAddress(text string) bool {
	address, err := mail.ParseAddress(text)
	return err == nil && address.Address == text
}

// Invite lets the holder of Code join a firm once.
type Invite struct {
	ID        uuid.UUID
	Code      string
	Login     Login
	Role      Role
	CreatedBy uuid.UUID
	ExpiresAt time.Time
}

// ResetSource is the way in which a ResetCode reaches its user.
type ResetSource string

// The values of ResetSource.
const (
	ResetByMail  ResetSource = "mail"
	ResetByAdmin ResetSource = "admin"
)

// ResetCode lets a user set a new password once.
type ResetCode struct {
	Code      string
	ExpiresAt time.Time
}
