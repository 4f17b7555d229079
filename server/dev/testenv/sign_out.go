package testenv

import (
	"net/http"

	"florin/server/internal/httpapi/apigen"
)

// SignOut revokes the session of accessToken.
func (e *Env) SignOut(accessToken string) {
	e.Send(nil, http.MethodPost, "/signout", apigen.SignOutRequest{AccessToken: accessToken}).RequireSuccess()
}
