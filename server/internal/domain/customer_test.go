package domain_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kakra/server/internal/domain"
)

func TestNormalizeNationalID_FormatsOnlyGhanaCardNumbers(t *testing.T) {
	for text, expected := range map[string]string{
		"gha1234567890":     "GHA-123456789-0",
		" GHA 123456789–0 ": "GHA-123456789-0",
		"GHA-12345678-0":    "GHA-12345678-0",
		" g1234567 ":        "g1234567",
		"":                  "",
	} {
		assert.Equal(t, expected, domain.NormalizeNationalID(text))
	}
}
