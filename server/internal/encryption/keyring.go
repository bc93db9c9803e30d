// Package encryption encrypts stored values with AES-256-GCM.
package encryption

import (
	"crypto/aes"
	"crypto/cipher"
	"encoding/base64"
	"errors"
	"fmt"
	"strconv"
	"strings"
)

const keySize = 32

// Keyring encrypts with its active key and decrypts with any of its keys.
// A ciphertext is the key id (1 byte), the nonce (12), the encrypted value and the tag (16).
type Keyring struct {
	ciphers     map[uint8]cipher.AEAD
	activeKeyID uint8
}

// NewKeyring parses keys of the form "<id>:<32 bytes in base64>".
func NewKeyring(keys []string, activeKeyID uint8) (*Keyring, error) {
	ciphers := map[uint8]cipher.AEAD{}
	for index, entry := range keys {
		keyID, aead, err := parseKey(entry)
		if err != nil {
			return nil, fmt.Errorf("encryption key at index %d: %w", index, err)
		}
		if ciphers[keyID] != nil {
			return nil, fmt.Errorf("encryption key id %d occurs twice", keyID)
		}
		ciphers[keyID] = aead
	}
	if ciphers[activeKeyID] == nil {
		return nil, fmt.Errorf("active encryption key id %d matches no key", activeKeyID)
	}
	return &Keyring{ciphers: ciphers, activeKeyID: activeKeyID}, nil
}

// parseKey's errors never quote entry, since they are logged.
func parseKey(entry string) (uint8, cipher.AEAD, error) {
	idText, encodedKey, _ := strings.Cut(strings.TrimSpace(entry), ":")
	keyID, err := strconv.ParseUint(idText, 10, 8)
	if err != nil {
		return 0, nil, errors.New("the entry must start with an id from 0 to 255 and a colon")
	}
	key, err := base64.StdEncoding.DecodeString(encodedKey)
	if err != nil || len(key) != keySize {
		return 0, nil, fmt.Errorf("the key must be %d bytes in base64", keySize)
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return 0, nil, err
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	return uint8(keyID), aead, err
}

// Encrypt binds the ciphertext to associatedData, so that it cannot be moved to another owner.
func (k *Keyring) Encrypt(plaintext, associatedData []byte) []byte {
	return k.ciphers[k.activeKeyID].Seal([]byte{k.activeKeyID}, nil, plaintext, associatedData)
}

// Decrypt reverses Encrypt.
func (k *Keyring) Decrypt(ciphertext, associatedData []byte) ([]byte, error) {
	if len(ciphertext) == 0 {
		return nil, errors.New("ciphertext is empty")
	}
	keyID := ciphertext[0]
	aead, ok := k.ciphers[keyID]
	if !ok {
		return nil, fmt.Errorf("encryption key id %d is not in the keyring", keyID)
	}
	plaintext, err := aead.Open(nil, nil, ciphertext[1:], associatedData)
	if err != nil {
		return nil, fmt.Errorf("decrypt with key id %d: %w", keyID, err)
	}
	return plaintext, nil
}
