// Package auth creates and checks bearer tokens, password hashes and one-time codes.
package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

const (
	tokenLifetime   = 90 * 24 * time.Hour
	tokenRenewalAge = 24 * time.Hour
)

// Signer signs tokens and hashes codes, each with its own key derived from one secret.
type Signer struct {
	tokenKey []byte
	hashKey  []byte
	now      func() time.Time
}

// Claims is the content of a valid token.
type Claims struct {
	UserID       uuid.UUID
	TokenVersion int64
	IsRenewalDue bool
}

// The token is sent with every request over metered data, so it carries three short claims.
type tokenClaims struct {
	jwt.RegisteredClaims
	Version int64 `json:"v"`
}

// NewSigner returns a Signer whose tokens expire by the clock now.
func NewSigner(secret string, now func() time.Time) *Signer {
	return &Signer{tokenKey: computeHMAC([]byte(secret), "token"), hashKey: computeHMAC([]byte(secret), "hash"), now: now}
}

// SignToken returns a bearer token that is valid for 90 days.
func (s *Signer) SignToken(userID uuid.UUID, tokenVersion int64) (string, error) {
	claims := tokenClaims{Version: tokenVersion}
	claims.Subject = userID.String()
	claims.ExpiresAt = jwt.NewNumericDate(s.now().Add(tokenLifetime))
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.tokenKey)
}

// ParseToken verifies the token's signature and expiry.
func (s *Signer) ParseToken(token string) (Claims, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.tokenKey, nil },
		jwt.WithExpirationRequired(), jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithTimeFunc(s.now))
	if err != nil {
		return Claims{}, err
	}
	userID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return Claims{}, err
	}
	tokenAge := tokenLifetime - claims.ExpiresAt.Sub(s.now())
	return Claims{UserID: userID, TokenVersion: claims.Version, IsRenewalDue: tokenAge >= tokenRenewalAge}, nil
}

// Hash returns a keyed hash, so that short text cannot be guessed from a database dump.
func (s *Signer) Hash(text string) []byte {
	return computeHMAC(s.hashKey, text)
}

func computeHMAC(key []byte, text string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(text))
	return mac.Sum(nil)
}
