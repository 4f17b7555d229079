package httpapi

import (
	"log/slog"

	"github.com/getkin/kin-openapi/routers"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	"github.com/prometheus/client_golang/prometheus"

	"florin/server/api"
	"florin/server/internal/config"
	"florin/server/internal/httpapi/apigen"
)

// RouterOptions configures the middleware of NewRouter.
type RouterOptions struct {
	HTTP          config.HTTP
	WebhookSecret string
	Logger        *slog.Logger
	Metrics       prometheus.Registerer
}

// NewRouter returns the router of all operations. Each operation checks, in order, the body size,
// its security requirements, and the request's schema.
func NewRouter(handlers *Handlers, options RouterOptions) (*echo.Echo, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}

	router := echo.New()
	router.IPExtractor = newIPExtractor(options.HTTP)
	router.HTTPErrorHandler = newErrorHandler(options.Logger)
	router.Use(
		prepareRequest(handlers.Clock),
		observeRequest(options.Logger, options.Metrics),
		middleware.RecoverWithConfig(middleware.RecoverConfig{DisableStackAll: true, LogErrorFunc: attachStack}),
	)

	guard := newSecurityGuard(handlers.Auth, options)
	operationMiddlewares := map[string][]echo.MiddlewareFunc{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			route := &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation}
			operationMiddlewares[operation.OperationID] = []echo.MiddlewareFunc{limitBody(operation), guard.protect(route), validateRequest(route)}
		}
	}
	apigen.RegisterHandlersWithOptions(router, apigen.NewStrictHandler(handlers, nil), apigen.RegisterHandlersOptions{OperationMiddlewares: operationMiddlewares})
	router.GET("/events", handlers.ServeEvents, guard.protectPublic)
	return router, nil
}

// newIPExtractor believes X-Forwarded-For only from the declared proxies.
func newIPExtractor(settings config.HTTP) echo.IPExtractor {
	if len(settings.TrustedProxies) == 0 {
		return echo.ExtractIPDirect()
	}
	trustOptions := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, network := range settings.TrustedProxies {
		trustOptions = append(trustOptions, echo.TrustIPRange(network.IPNet))
	}
	return echo.ExtractIPFromXFFHeader(trustOptions...)
}
