package auth

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseToken_RefusesTokensItDidNotSign(t *testing.T) {
	signer := NewSigner("secret", time.Now)
	validClaims := jwt.MapClaims{"sub": uuid.NewString(), "exp": time.Now().Add(time.Hour).Unix()}
	testCases := map[string]struct {
		method   jwt.SigningMethod
		claims   jwt.MapClaims
		key      any
		expected error
	}{
		"another key":       {jwt.SigningMethodHS256, validClaims, []byte("secret"), jwt.ErrTokenSignatureInvalid},
		"another algorithm": {jwt.SigningMethodHS512, validClaims, signer.tokenKey, jwt.ErrTokenSignatureInvalid},
		"no signature":      {jwt.SigningMethodNone, validClaims, jwt.UnsafeAllowNoneSignatureType, jwt.ErrTokenSignatureInvalid},
		"no expiry":         {jwt.SigningMethodHS256, jwt.MapClaims{"sub": uuid.NewString()}, signer.tokenKey, jwt.ErrTokenRequiredClaimMissing},
	}
	for name, testCase := range testCases {
		token, err := jwt.NewWithClaims(testCase.method, testCase.claims).SignedString(testCase.key)
		require.NoError(t, err)

		_, actual := signer.ParseToken(token)

		assert.ErrorIs(t, actual, testCase.expected, name)
	}
}

func TestHashCode_DependsOnTheSecret(t *testing.T) {
	assert.NotEqual(t, NewSigner("first", time.Now).HashCode("ABCD2345"), NewSigner("second", time.Now).HashCode("ABCD2345"))
}

func TestGenerateCode_AvoidsLookAlikeCharacters(t *testing.T) {
	for range 1000 {
		require.Regexp(t, `^[2-9A-HJKMNP-Z]{8}$`, GenerateCode())
	}
}
