package devserver

import "github.com/labstack/echo/v4"

func (s *Server) addCardRoutes(*echo.Group) {}
