package secret

// GetCurrentKeyID returns the prefix of every ciphertext that the current key has made.
func (k *Keyring) GetCurrentKeyID() []byte {
	return k.encryptionKeys[0].id
}
