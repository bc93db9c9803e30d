package domain_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/internal/domain"
)

func TestNormalizePhone_AcceptsTypedForms(t *testing.T) {
	for _, text := range []string{
		"0241234567", "024 123-4567", "241234567", "233241234567", "00233241234567", "+233 (0) 24 123 4567",
		"\u202a+233\u00a024\u2011123\u20114567\u202c",
	} {
		actual, err := domain.NormalizePhone("phone", text)

		require.NoError(t, err, text)
		assert.Equal(t, "0241234567", actual, text)
	}
}

func TestNormalizePhone_RefusesOtherNumbers(t *testing.T) {
	for _, text := range []string{"", "024123456", "02412345678", "+234241234567", "O241234567"} {
		_, err := domain.NormalizePhone("phone", text)

		assert.EqualError(t, err, "phone must be 10 digits starting with 0", text)
	}
}
