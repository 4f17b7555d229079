package httpapi

import (
	"strings"
	"time"

	"github.com/getkin/kin-openapi/routers"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	"golang.org/x/time/rate"

	"florin/server/api"
	"florin/server/internal/apperror"
	"florin/server/internal/auth"
	"florin/server/internal/partner"
)

const (
	confirmationHeader = "X-Confirmation"
	burstSec           = 10
)

// securityGuard enforces the security requirements that openapi.yaml declares, and the request rate of each caller.
type securityGuard struct {
	auth          *auth.Service
	webhookSecret string
	requestRates  *middleware.RateLimiterMemoryStore
}

func newSecurityGuard(authService *auth.Service, options RouterOptions) *securityGuard {
	return &securityGuard{
		auth:          authService,
		webhookSecret: options.WebhookSecret,
		requestRates: middleware.NewRateLimiterMemoryStoreWithConfig(middleware.RateLimiterMemoryStoreConfig{
			Rate:  rate.Limit(options.HTTP.RequestsPerSecond),
			Burst: options.HTTP.RequestsPerSecond * burstSec,
		}),
	}
}

func (g *securityGuard) protect(route *routers.Route) echo.MiddlewareFunc {
	access := api.GetAccess(route.Spec, route.Operation)
	switch access {
	case api.AccessPublic:
		return g.protectPublic
	case api.AccessPartner:
		return g.protectWebhook
	default:
		return g.protectMember(access)
	}
}

func (g *securityGuard) protectPublic(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		if err := g.checkRequestRate(getClientIP(c.Request().Context())); err != nil {
			return err
		}
		return next(c)
	}
}

func (g *securityGuard) protectWebhook(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		request := c.Request()
		body := getRequestState(request.Context()).body
		if err := partner.VerifyWebhook(g.webhookSecret, request.Header.Get(partner.SignatureHeader), request.URL.Path, body, time.Now()); err != nil {
			return err
		}
		return next(c)
	}
}

func (g *securityGuard) protectMember(access api.Access) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			request := c.Request()
			ctx, state := request.Context(), getRequestState(request.Context())
			token, hasToken := strings.CutPrefix(request.Header.Get(echo.HeaderAuthorization), "Bearer ")
			if !hasToken {
				return apperror.Unauthorized(apperror.CodeUnauthorized, "Authorization header has no bearer token")
			}
			principal, err := g.auth.Authenticate(ctx, token)
			if err != nil {
				return err
			}
			if err := g.checkRequestRate(principal.UserID.String()); err != nil {
				return err
			}

			confirmation := request.Header.Get(confirmationHeader)
			if confirmation == "" && access == api.AccessConfirmed {
				return apperror.Forbidden(apperror.CodeConfirmationRequired, "operation requires the %s header", confirmationHeader)
			}
			if confirmation != "" && access != api.AccessMember {
				signedRequest := auth.SignedRequest{Header: confirmation, Method: request.Method, URI: request.RequestURI, Body: state.body}
				if err := g.auth.VerifyConfirmation(ctx, principal, signedRequest); err != nil {
					return err
				}
				principal.IsConfirmed = true
			}
			state.principal = principal
			return next(c)
		}
	}
}

func (g *securityGuard) checkRequestRate(caller string) error {
	isAllowed, err := g.requestRates.Allow(caller)
	if err != nil {
		return err
	}
	if !isAllowed {
		return apperror.TooManyRequests(apperror.CodeRateLimited, "request rate exceeds the limit per caller")
	}
	return nil
}
