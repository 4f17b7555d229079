package devserver

import (
	"github.com/labstack/echo/v4"

	"florin/server/internal/app"
)

type identityFakes struct{}

func (s *Server) newIdentityDependencies() app.IdentityDependencies {
	return app.IdentityDependencies{}
}

func (s *Server) addIdentityRoutes(*echo.Group) {}
