package devserver

import (
	"context"
	"net/http"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"florin/server/internal/app"
	"florin/server/internal/apperror"
	"florin/server/internal/notification"
)

const maxStoredPushCount = 1000

// pushInbox stands in for APNs and FCM, and keeps the latest deliveries.
type pushInbox struct {
	mutex      sync.Mutex
	deliveries []notification.Delivery
}

// SendPush implements notification.PushSender.
func (p *pushInbox) SendPush(_ context.Context, delivery notification.Delivery) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.deliveries = append(p.deliveries[max(0, len(p.deliveries)+1-maxStoredPushCount):], delivery)
	return nil
}

type notificationFakes struct {
	pushes pushInbox
}

// devPush is a delivery as the phone receives it.
type devPush struct {
	Title string            `json:"title"`
	Body  string            `json:"body"`
	Data  map[string]string `json:"data"`
}

// ListPushes returns the deliveries to a user's devices, oldest first, with everything queued so far.
func (s *Server) ListPushes(ctx context.Context, userID uuid.UUID) []notification.Delivery {
	s.App.Services.Notifications.Flush(ctx)
	s.pushes.mutex.Lock()
	defer s.pushes.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(s.pushes.deliveries), func(delivery notification.Delivery) bool { return delivery.UserID != userID })
}

func (s *Server) newNotificationDependencies() app.NotificationDependencies {
	return app.NotificationDependencies{PushSenders: map[notification.Platform]notification.PushSender{
		notification.PlatformIOS: &s.pushes, notification.PlatformAndroid: &s.pushes,
	}}
}

func (s *Server) addNotificationRoutes(routes *echo.Group) {
	routes.GET("/pushes", s.servePushes)
}

func (s *Server) servePushes(c echo.Context) error {
	userID, err := uuid.Parse(c.QueryParam("userId"))
	if err != nil {
		return apperror.Invalid(apperror.CodeInvalidRequest, "userId must be a UUID").WithField("userId")
	}
	pushes := []devPush{}
	for _, delivery := range slices.Backward(s.ListPushes(c.Request().Context(), userID)) {
		pushes = append(pushes, devPush{Title: delivery.Title, Body: delivery.Body, Data: delivery.BuildData()})
	}
	return c.JSON(http.StatusOK, pushes)
}
