package auth

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/internal/secret"
)

func newTokenService(t *testing.T) *Service {
	t.Helper()
	key := make([]byte, secret.KeySizeBytes)
	keyring, err := secret.NewKeyring([][]byte{key}, key)
	require.NoError(t, err)
	return &Service{Keyring: keyring}
}

func TestParseToken_EnforcesLifetime(t *testing.T) {
	service := newTokenService(t)
	for kind, expectedLifetime := range map[tokenType]time.Duration{
		accessTokenType:     5 * time.Minute,
		resetTokenType:      15 * time.Minute,
		enrollmentTokenType: 30 * time.Minute,
		refreshTokenType:    90 * 24 * time.Hour,
	} {
		// Inside synctest.Test, time.Sleep advances a simulated system clock and returns at once.
		synctest.Test(t, func(t *testing.T) {
			token, err := service.signSessionToken(kind, uuid.New())
			require.NoError(t, err)

			time.Sleep(expectedLifetime - time.Second)
			_, errBeforeExpiry := service.parseSessionToken(kind, token)
			time.Sleep(time.Second)
			_, errAtExpiry := service.parseSessionToken(kind, token)

			assert.NoError(t, errBeforeExpiry, kind.name)
			assert.ErrorIs(t, errAtExpiry, jwt.ErrTokenExpired, kind.name)
		})
	}
}

func TestParseToken_RejectsUnsignedToken(t *testing.T) {
	claims := jwt.RegisteredClaims{Subject: uuid.NewString(), ExpiresAt: jwt.NewNumericDate(time.Now().Add(time.Hour))}
	token, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	_, err = newTokenService(t).parseSessionToken(accessTokenType, token)

	assert.ErrorIs(t, err, jwt.ErrTokenSignatureInvalid)
}

func FuzzParseConfirmationHeader_AcceptsOnlyValidNonce(f *testing.F) {
	f.Add("code:0b6f1c0e-5a53-4d0c-9a57-3c1f6f0e8d21:AAECAw==")
	f.Fuzz(func(t *testing.T, value string) {
		if header, isWellFormed := parseConfirmationHeader(value); isWellFormed {
			assert.Equal(t, uuid.MustParse(header.nonceText), header.nonce)
		}
	})
}
