package devserver

import (
	"github.com/labstack/echo/v4"

	"florin/server/internal/app"
)

type planFakes struct{}

func (s *Server) newPlanDependencies() app.PlanDependencies {
	return app.PlanDependencies{}
}

func (s *Server) addPlanRoutes(*echo.Group) {}
