package httpapi

import (
	"log/slog"
	"strconv"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// observeRequest logs and measures each request by its route template. The URL and body stay out,
// because they can hold personal data.
func observeRequest(logger *slog.Logger, metrics prometheus.Registerer) echo.MiddlewareFunc {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "florin_http_request_duration_seconds",
		Help:    "Duration of HTTP requests by route and status.",
		Buckets: prometheus.ExponentialBuckets(0.001, 2, 14),
	}, []string{"route", "status"})

	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			startTime := time.Now()
			if err := next(c); err != nil {
				c.Error(err)
			}
			duration := time.Since(startTime)

			// Echo sets this key when no route has the request's method, which a client can choose freely.
			route := "unmatched"
			if c.Path() != "" && c.Get(echo.ContextKeyHeaderAllow) == nil {
				route = c.Request().Method + " " + c.Path()
			}
			ctx, status := c.Request().Context(), c.Response().Status
			durations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
			logger.LogAttrs(ctx, slog.LevelInfo, "request",
				slog.String("request_id", getRequestState(ctx).id), slog.String("route", route),
				slog.Int("status", status), slog.Int64("duration_us", duration.Microseconds()))
			return nil
		}
	}
}
