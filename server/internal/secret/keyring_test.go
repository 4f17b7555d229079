package secret_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/internal/secret"
)

var (
	oldKey  = bytes.Repeat([]byte{1}, secret.KeySizeBytes)
	newKey  = bytes.Repeat([]byte{2}, secret.KeySizeBytes)
	hashKey = bytes.Repeat([]byte{3}, secret.KeySizeBytes)
)

func createKeyring(t *testing.T, encryptionKeys ...[]byte) *secret.Keyring {
	t.Helper()
	keyring, err := secret.NewKeyring(encryptionKeys, hashKey)
	require.NoError(t, err)
	return keyring
}

func TestDecrypt_ReadsDataOfPreviousKey(t *testing.T) {
	ciphertext := createKeyring(t, oldKey).Encrypt([]byte("passport"), []byte("row-1"))

	plaintext, err := createKeyring(t, newKey, oldKey).Decrypt(ciphertext, []byte("row-1"))

	require.NoError(t, err)
	assert.Equal(t, "passport", string(plaintext))
}

func TestDecrypt_RejectsRemovedKey(t *testing.T) {
	ciphertext := createKeyring(t, oldKey).Encrypt([]byte("passport"), []byte("row-1"))

	_, err := createKeyring(t, newKey).Decrypt(ciphertext, []byte("row-1"))

	assert.ErrorContains(t, err, "ENCRYPTION_KEYS")
}

func TestDecrypt_RejectsCiphertextOfAnotherRow(t *testing.T) {
	keyring := createKeyring(t, oldKey)

	_, err := keyring.Decrypt(keyring.Encrypt([]byte("passport"), []byte("row-1")), []byte("row-2"))

	assert.Error(t, err)
}

func TestHash_IsStableAcrossRotation(t *testing.T) {
	expectedHash := createKeyring(t, oldKey).Hash("otp", []byte("123456"))

	assert.Equal(t, expectedHash, createKeyring(t, newKey).Hash("otp", []byte("123456")))
}

func TestNewKeyring_RejectsShortKey(t *testing.T) {
	_, err := secret.NewKeyring([][]byte{[]byte("short")}, hashKey)

	assert.EqualError(t, err, "ENCRYPTION_KEYS index=0 has 5 bytes, expected 32")
}
