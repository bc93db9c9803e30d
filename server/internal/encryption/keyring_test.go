package encryption_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/internal/encryption"
)

const (
	firstKey  = "1:AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8="
	secondKey = "2:ICEiIyQlJicoKSorLC0uLzAxMjM0NTY3ODk6Ozw9Pj8="
)

var (
	plaintext = []byte("Akosua Boateng")
	owner     = []byte("firm 1")
)

func createKeyring(t *testing.T, activeKeyID uint8, keys ...string) *encryption.Keyring {
	t.Helper()
	keyring, err := encryption.NewKeyring(keys, activeKeyID)
	require.NoError(t, err)
	return keyring
}

func TestEncrypt_GivesEqualValuesDifferentCiphertexts(t *testing.T) {
	keyring := createKeyring(t, 1, firstKey)

	first, second := keyring.Encrypt(plaintext, owner), keyring.Encrypt(plaintext, owner)

	assert.NotEqual(t, first, second)
}

func TestDecrypt_ReadsValueOfEarlierKey(t *testing.T) {
	ciphertext := createKeyring(t, 1, firstKey).Encrypt(plaintext, owner)

	actual, err := createKeyring(t, 2, firstKey, secondKey).Decrypt(ciphertext, owner)

	require.NoError(t, err)
	assert.Equal(t, plaintext, actual)
}

func TestDecrypt_NamesTheMissingKey(t *testing.T) {
	ciphertext := createKeyring(t, 2, firstKey, secondKey).Encrypt(plaintext, owner)

	_, err := createKeyring(t, 1, firstKey).Decrypt(ciphertext, owner)

	assert.EqualError(t, err, "encryption key id 2 is not in the keyring")
}

func TestDecrypt_RefusesAnotherOwner(t *testing.T) {
	keyring := createKeyring(t, 1, firstKey)

	_, err := keyring.Decrypt(keyring.Encrypt(plaintext, owner), []byte("firm 2"))

	assert.ErrorContains(t, err, "authentication failed")
}

func TestDecrypt_RefusesEveryTruncation(t *testing.T) {
	keyring := createKeyring(t, 1, firstKey)
	ciphertext := keyring.Encrypt(plaintext, owner)

	for length := range ciphertext {
		_, err := keyring.Decrypt(ciphertext[:length], owner)

		assert.Error(t, err, "length %d", length)
	}
}

func TestNewKeyring_NamesTheFault(t *testing.T) {
	keysByExpectedError := map[string][]string{
		"encryption key at index 0: the entry must start with an id from 0 to 255 and a colon": {firstKey[2:]},
		"encryption key at index 0: the key must be 32 bytes in base64":                        {"1:c2hvcnQ="},
		"encryption key id 1 occurs twice":                                                     {firstKey, firstKey},
		"active encryption key id 1 matches no key":                                            {secondKey},
	}
	for expected, keys := range keysByExpectedError {
		_, err := encryption.NewKeyring(keys, 1)

		assert.EqualError(t, err, expected)
	}
}
