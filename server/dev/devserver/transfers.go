package devserver

import (
	"github.com/labstack/echo/v4"

	"florin/server/internal/app"
)

func (s *Server) newTransferDependencies() app.TransferDependencies {
	return app.TransferDependencies{}
}

func (s *Server) addTransferRoutes(*echo.Group) {}
