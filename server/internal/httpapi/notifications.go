package httpapi

import (
	"context"

	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/notification"
)

// NotificationServices are the services behind the notification operations.
type NotificationServices struct {
	Notifications *notification.Service
	EventHub      *notification.Hub
}

// RegisterPushToken implements PUT /push-token.
func (h *Handlers) RegisterPushToken(ctx context.Context, request apigen.RegisterPushTokenRequestObject) (apigen.RegisterPushTokenResponseObject, error) {
	principal := getPrincipal(ctx)
	err := h.Notifications.RegisterToken(ctx, notification.PushToken{
		Token: request.Body.Token, Platform: notification.Platform(request.Body.Platform),
		SessionID: principal.SessionID, UserID: principal.UserID,
	})
	if err != nil {
		return nil, err
	}
	return apigen.RegisterPushToken204Response{}, nil
}

// GetNotificationPreferences implements GET /notification-preferences.
func (h *Handlers) GetNotificationPreferences(ctx context.Context, _ apigen.GetNotificationPreferencesRequestObject) (apigen.GetNotificationPreferencesResponseObject, error) {
	preferences, err := h.Notifications.GetPreferences(ctx, getPrincipal(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return apigen.GetNotificationPreferences200JSONResponse(toNotificationPreferences(preferences)), nil
}

// UpdateNotificationPreferences implements PATCH /notification-preferences.
func (h *Handlers) UpdateNotificationPreferences(ctx context.Context, request apigen.UpdateNotificationPreferencesRequestObject) (apigen.UpdateNotificationPreferencesResponseObject, error) {
	preferences, err := h.Notifications.UpdatePreferences(ctx, getPrincipal(ctx).UserID, notification.PreferencesChange{
		CardPayments: request.Body.CardPayments, MoneyReceived: request.Body.MoneyReceived, BudgetAlerts: request.Body.BudgetAlerts,
	})
	if err != nil {
		return nil, err
	}
	return apigen.UpdateNotificationPreferences200JSONResponse(toNotificationPreferences(preferences)), nil
}

func toNotificationPreferences(preferences notification.Preferences) apigen.NotificationPreferences {
	return apigen.NotificationPreferences{
		CardPayments: preferences.CardPayments, MoneyReceived: preferences.MoneyReceived, BudgetAlerts: preferences.BudgetAlerts,
	}
}
