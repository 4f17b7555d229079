package httpapi

import "florin/server/internal/auth"

// IdentityServices are the services behind the identity operations.
type IdentityServices struct {
	Auth *auth.Service
}
