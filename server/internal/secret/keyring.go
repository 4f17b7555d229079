// Package secret encrypts stored data and computes keyed hashes.
package secret

import (
	"bytes"
	"crypto/aes"
	"crypto/cipher"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
)

const (
	// KeySizeBytes is the length of each key.
	KeySizeBytes = 32

	keyIDSizeBytes = 4
)

type encryptionKey struct {
	id   []byte
	aead cipher.AEAD
}

// Keyring encrypts with its current key and decrypts with any of its keys, which allows rotation.
// A ciphertext is the key ID followed by the AES-256-GCM nonce and sealed data.
type Keyring struct {
	currentKey     []byte
	encryptionKeys []encryptionKey
	hashKey        []byte
}

// NewKeyring returns a Keyring whose current key is encryptionKeys[0]. hashKey never rotates,
// because stored hashes cannot be recomputed.
func NewKeyring(encryptionKeys [][]byte, hashKey []byte) (*Keyring, error) {
	if len(encryptionKeys) == 0 {
		return nil, errors.New("ENCRYPTION_KEYS has no key")
	}
	if len(hashKey) != KeySizeBytes {
		return nil, fmt.Errorf("HASH_KEY has %d bytes, expected %d", len(hashKey), KeySizeBytes)
	}
	keyring := &Keyring{currentKey: encryptionKeys[0], hashKey: hashKey}
	for index, key := range encryptionKeys {
		if len(key) != KeySizeBytes {
			return nil, fmt.Errorf("ENCRYPTION_KEYS index=%d has %d bytes, expected %d", index, len(key), KeySizeBytes)
		}
		block, err := aes.NewCipher(computeHMAC(key, "encryption", nil))
		if err != nil {
			return nil, fmt.Errorf("create cipher index=%d: %w", index, err)
		}
		aead, err := cipher.NewGCMWithRandomNonce(block)
		if err != nil {
			return nil, fmt.Errorf("create GCM index=%d: %w", index, err)
		}
		id := computeHMAC(key, "key-id", nil)[:keyIDSizeBytes]
		keyring.encryptionKeys = append(keyring.encryptionKeys, encryptionKey{id: id, aead: aead})
	}
	return keyring, nil
}

// Encrypt seals plaintext. associatedData, usually the row ID, binds the ciphertext to its row.
func (k *Keyring) Encrypt(plaintext, associatedData []byte) []byte {
	key := k.encryptionKeys[0]
	return key.aead.Seal(bytes.Clone(key.id), nil, plaintext, associatedData)
}

// Decrypt opens a ciphertext that Encrypt made with the same associatedData.
func (k *Keyring) Decrypt(ciphertext, associatedData []byte) ([]byte, error) {
	for _, key := range k.encryptionKeys {
		if sealed, hasKeyID := bytes.CutPrefix(ciphertext, key.id); hasKeyID {
			return key.aead.Open(nil, nil, sealed, associatedData)
		}
	}
	return nil, errors.New("decrypt: the ciphertext's key is not in ENCRYPTION_KEYS")
}

// Hash returns the keyed hash of data. Different purposes give unrelated hashes.
func (k *Keyring) Hash(purpose string, data []byte) []byte {
	return computeHMAC(k.hashKey, purpose, data)
}

// DeriveKey returns a key for purpose that changes when the current encryption key does.
func (k *Keyring) DeriveKey(purpose string) []byte {
	return computeHMAC(k.currentKey, "derive", []byte(purpose))
}

func computeHMAC(key []byte, purpose string, data []byte) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(purpose + "\x00"))
	mac.Write(data)
	return mac.Sum(nil)
}
