package devserver

import (
	"github.com/labstack/echo/v4"

	"florin/server/internal/app"
)

type notificationFakes struct{}

func (s *Server) newNotificationDependencies() app.NotificationDependencies {
	return app.NotificationDependencies{}
}

func (s *Server) addNotificationRoutes(*echo.Group) {}
