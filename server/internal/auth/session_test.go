package auth_test

import (
	"encoding/hex"
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/devserver"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
)

func refreshTokens(env *testenv.Env, refreshToken string) testenv.Response {
	return env.Send(nil, http.MethodPost, "/tokens/refresh", apigen.RefreshRequest{RefreshToken: refreshToken})
}

func rotateToken(env *testenv.Env, refreshToken string) string {
	return testenv.Decode[apigen.TokenPair](refreshTokens(env, refreshToken)).RefreshToken
}

func TestRefresh_ReturnsWorkingAccessToken(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	tokens := testenv.Decode[apigen.TokenPair](refreshTokens(env, member.RefreshToken))

	assert.Equal(t, member.UserID, env.GetMe(&devserver.Member{AccessToken: tokens.AccessToken}).ID)
}

func TestRefresh_ToleratesOneLostReply(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	rotateToken(env, member.RefreshToken)

	retriedToken := rotateToken(env, member.RefreshToken)

	refreshTokens(env, retriedToken).RequireSuccess()
}

func TestRefresh_RevokesSessionOnThirdUseOfToken(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	rotateToken(env, member.RefreshToken)
	latestToken := rotateToken(env, member.RefreshToken)

	refreshTokens(env, member.RefreshToken).RequireError(401, "unauthorized")

	refreshTokens(env, latestToken).RequireError(401, "unauthorized")
}

func TestRefresh_RevokesSessionOnReuseOfOlderToken(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	rotateToken(env, rotateToken(env, member.RefreshToken))

	refreshTokens(env, member.RefreshToken).RequireError(401, "unauthorized")

	env.Get(member, "/me").RequireError(401, "unauthorized")
}

func TestRefresh_RevokesSessionWhenSupposedlyLostTokenAppears(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	ownerToken := rotateToken(env, member.RefreshToken)
	copiedToken := rotateToken(env, member.RefreshToken)

	refreshTokens(env, ownerToken).RequireError(401, "unauthorized")

	refreshTokens(env, copiedToken).RequireError(401, "unauthorized")
}

func TestOpenSession_StoresNeitherRefreshTokenNorCodeKey(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	dump := env.DumpDatabase()

	assert.NotContains(t, dump, hex.EncodeToString([]byte(member.RefreshToken)))
	assert.NotContains(t, dump, hex.EncodeToString(member.CodeKey))
}

func TestAuthenticate_RejectsTokensOfOtherTypes(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	for _, token := range []string{member.RefreshToken, member.EnrollmentToken, member.AccessToken + "A", "text"} {
		env.Get(&devserver.Member{AccessToken: token}, "/me").RequireError(401, "unauthorized")
	}
}

func TestAuthenticate_IgnoresBusinessClock(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	env.Clock.Advance(365 * 24 * time.Hour)
	env.RunPeriodicTasks()

	env.Get(member, "/me").RequireSuccess()
}

func TestSignOut_StopsBothTokensAtOnce(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	env.SignOut(member.AccessToken)

	env.Get(member, "/me").RequireError(401, "unauthorized")
	refreshTokens(env, member.RefreshToken).RequireError(401, "unauthorized")
}

// signExpiredAccessToken returns an access token for sessionID that expired a day ago.
func signExpiredAccessToken(t *testing.T, sessionID uuid.UUID, signingKey []byte) string {
	t.Helper()
	claims := jwt.RegisteredClaims{Subject: sessionID.String(), ExpiresAt: jwt.NewNumericDate(time.Now().Add(-24 * time.Hour))}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(signingKey)
	require.NoError(t, err)
	return token
}

func TestSignOut_AcceptsExpiredAccessToken(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	env.SignOut(signExpiredAccessToken(t, member.SessionID, env.App.Services.Auth.Keyring.DeriveKey("access-token")))

	env.Get(member, "/me").RequireError(401, "unauthorized")
}

func TestSignOut_IgnoresTokenWithWrongSignature(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)

	env.SignOut(signExpiredAccessToken(t, member.SessionID, make([]byte, 32)))

	env.Get(member, "/me").RequireSuccess()
}

func TestSignOut_SucceedsForRevokedSession(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	env.SignOut(member.AccessToken)

	response := env.Send(nil, http.MethodPost, "/signout", apigen.SignOutRequest{AccessToken: member.AccessToken})

	response.RequireSuccess()
}

func TestDeleteExpiredSessions_RemovesSessionPastRefreshLifetime(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	require.NoError(t, env.DB.Exec("UPDATE sessions SET expires_at = expires_at - interval '91 days'").Error)

	env.RunPeriodicTasks()

	env.Get(member, "/me").RequireError(401, "unauthorized")
}

func TestListDevices_MarksCurrentDeviceAndOmitsOtherUsers(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	env.CreateMember(devserver.MemberOptions{})
	env.SignIn(member, "iPhone 17")

	devices := testenv.Decode[apigen.DeviceList](env.Get(member, "/devices")).Items

	require.Len(t, devices, 2)
	assert.Equal(t, []any{"iPhone 17", false}, []any{*devices[0].Name, devices[0].IsCurrent})
	assert.Equal(t, []any{"Pixel 9", true}, []any{*devices[1].Name, devices[1].IsCurrent})
}

func TestSignOutDevice_StopsRequestsAndWebSocketAtOnce(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	otherDevice := env.SignIn(member, "iPhone 17")
	socket := env.ConnectEvents(env.URL, otherDevice)
	otherID := testenv.Decode[apigen.DeviceList](env.Get(member, "/devices")).Items[0].ID

	env.SendConfirmed(member, http.MethodDelete, "/devices/"+otherID.String(), nil).RequireSuccess()

	env.Get(otherDevice, "/me").RequireError(401, "unauthorized")
	assert.Equal(t, 4403, socket.ReadCloseCode())
}

func TestSignOutDevice_HidesDeviceOfAnotherUser(t *testing.T) {
	t.Parallel()
	env, member := createMember(t)
	stranger := env.CreateMember(devserver.MemberOptions{})

	env.SendConfirmed(stranger, http.MethodDelete, "/devices/"+member.SessionID.String(), nil).RequireError(404, "not_found")

	env.Get(member, "/me").RequireSuccess()
}
