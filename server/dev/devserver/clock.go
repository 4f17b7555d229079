package devserver

import (
	"net/http"
	"time"

	"github.com/labstack/echo/v4"

	"florin/server/internal/apperror"
)

type clockReading struct {
	Now time.Time `json:"now"`
}

func (s *Server) addClockRoutes(routes *echo.Group) {
	routes.GET("/clock", s.getClock)
	routes.PUT("/clock", s.setClock)
}

func (s *Server) getClock(c echo.Context) error {
	return c.JSON(http.StatusOK, clockReading{Now: s.Clock.Now()})
}

func (s *Server) setClock(c echo.Context) error {
	var request clockReading
	if err := c.Bind(&request); err != nil || request.Now.IsZero() {
		return apperror.Invalid(apperror.CodeInvalidRequest, "now must be an RFC 3339 time").WithField("now")
	}
	s.Clock.Set(request.Now)
	// A task fails on purpose while the simulator has a system down; the clock has still moved.
	if err := s.App.RunPeriodicTasks(c.Request().Context()); err != nil {
		s.options.Logger.Warn("periodic task failed", "error", err)
	}
	return s.getClock(c)
}
