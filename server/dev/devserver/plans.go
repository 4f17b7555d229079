package devserver

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"florin/server/dev/fakestore"
	"florin/server/internal/app"
	"florin/server/internal/apperror"
	"florin/server/internal/plan"
)

func (s *Server) newPlanDependencies() app.PlanDependencies {
	return app.PlanDependencies{ReceiptVerifier: fakestore.Verifier{Clock: s.Clock}}
}

func (s *Server) addPlanRoutes(routes *echo.Group) {
	routes.GET("/store-receipts/:userId", s.getStoreReceipt)
}

// getStoreReceipt lets the simulated phone use the store account of a seeded member.
// The receipt is empty for a member who never subscribed.
func (s *Server) getStoreReceipt(c echo.Context) error {
	userID, err := uuid.Parse(c.Param("userId"))
	if err != nil {
		return apperror.Invalid(apperror.CodeInvalidRequest, "userId=%q is not a UUID", c.Param("userId"))
	}
	var subscription plan.Subscription
	if err := s.DB.WithContext(c.Request().Context()).Limit(1).Find(&subscription, "user_id = ?", userID).Error; err != nil {
		return err
	}
	return c.JSON(http.StatusOK, map[string]string{"receipt": subscription.Receipt})
}
