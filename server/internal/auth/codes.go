package auth

import (
	"crypto/rand"
	"regexp"
	"strings"
)

const (
	codeLength = 8
	// The alphabet omits the look-alike characters 0, O, 1, I and L.
	codeAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
)

var codeSeparators = regexp.MustCompile(`[\s\p{Z}\p{Pd}\p{Cf}]`)

// GenerateCode returns a random invite or reset code.
func GenerateCode() string {
	code := make([]byte, 0, codeLength)
	randomByte := make([]byte, 1)
	for len(code) < codeLength {
		_, _ = rand.Read(randomByte) // Documented never to fail.
		// Rejection sampling keeps the characters equally likely.
		if strings.IndexByte(codeAlphabet, randomByte[0]) >= 0 {
			code = append(code, randomByte[0])
		}
	}
	return string(code)
}

// HashCode returns the stored form of a code, ignoring case, spaces and hyphens.
func (s *Signer) HashCode(code string) []byte {
	return s.Hash("code:" + strings.ToUpper(codeSeparators.ReplaceAllString(code, "")))
}
