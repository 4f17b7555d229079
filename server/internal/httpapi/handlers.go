// Package httpapi serves the operations of openapi.yaml. A handler converts between API types and
// domain types; the rules live in the domain packages.
package httpapi

import (
	"context"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/clock"
	"florin/server/internal/config"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/topup"
)

// Handlers implements apigen.StrictServerInterface.
type Handlers struct {
	DB       *gorm.DB
	Redis    *redis.Client
	Clock    clock.Clock
	Operator config.Operator
	TopUps   *topup.Service

	IdentityServices
	NotificationServices
	PlanServices
	TransferServices
	CardServices
	ActivityServices
}

// GetLiveness implements GET /livez.
func (h *Handlers) GetLiveness(context.Context, apigen.GetLivenessRequestObject) (apigen.GetLivenessResponseObject, error) {
	return apigen.GetLiveness200Response{}, nil
}

// GetReadiness implements GET /healthz.
func (h *Handlers) GetReadiness(ctx context.Context, _ apigen.GetReadinessRequestObject) (apigen.GetReadinessResponseObject, error) {
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, apperror.Unavailable(apperror.CodeServiceUnavailable, "PostgreSQL is unreachable")
	}
	if err := h.Redis.Ping(ctx).Err(); err != nil {
		return nil, apperror.Unavailable(apperror.CodeServiceUnavailable, "Redis is unreachable")
	}
	return apigen.GetReadiness200Response{}, nil
}

// GetServiceInfo implements GET /service-info.
func (h *Handlers) GetServiceInfo(context.Context, apigen.GetServiceInfoRequestObject) (apigen.GetServiceInfoResponseObject, error) {
	return apigen.GetServiceInfo200JSONResponse{LegalName: h.Operator.LegalName, SupportEmail: h.Operator.SupportEmail, TermsURL: h.Operator.TermsURL}, nil
}
