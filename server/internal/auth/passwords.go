package auth

import (
	"golang.org/x/crypto/bcrypt"

	"kakra/server/internal/domain"
)

// bcrypt refuses to hash more than this, and ignores the excess when it compares.
const maxPasswordBytes = 72

// PasswordHasher hashes with bcrypt. Its zero value uses bcrypt's default cost.
type PasswordHasher struct {
	Cost int
}

// Hash returns a validation Error on field for a password that is too long.
func (h PasswordHasher) Hash(field, password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", domain.NewValidationError(field, "%s must be at most %d bytes in UTF-8", field, maxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.Cost)
	return string(hash), err
}

// Matches reports whether password has the hash. An empty hash, which stands for an unknown account,
// costs the same time as a real one.
func (h PasswordHasher) Matches(hash, password string) bool {
	if len(password) > maxPasswordBytes {
		return false
	}
	if hash == "" {
		_, _ = bcrypt.GenerateFromPassword([]byte(password), h.Cost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil
}
