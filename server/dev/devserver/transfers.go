package devserver

import (
	"cmp"
	"net/http"
	"slices"
	"time"

	"github.com/labstack/echo/v4"

	"florin/server/dev/simulator"
	"florin/server/internal/app"
	"florin/server/internal/apperror"
)

const (
	// payoutDelay is long enough to see a payout's pending state in the app.
	payoutDelay        = 2 * time.Second
	payoutTickInterval = 250 * time.Millisecond
)

func (s *Server) newTransferDependencies() app.TransferDependencies {
	return app.TransferDependencies{RatesURL: cmp.Or(s.options.RatesURL, s.SimulatorURL+simulator.RateFeedPath)}
}

func (s *Server) addTransferRoutes(routes *echo.Group) {
	routes.GET("/transfer-settings", s.getTransferSettings)
	routes.PUT("/transfer-settings", s.updateTransferSettings)
	if !s.options.IsManual {
		s.group.Go(s.advancePayoutsUntilStopped)
	}
}

func (s *Server) getTransferSettings(c echo.Context) error {
	return c.JSON(http.StatusOK, s.Simulator.Transfers.GetSettings())
}

// updateTransferSettings changes the settings that the body names, and fetches the rates so that a change of the feed applies at once.
func (s *Server) updateTransferSettings(c echo.Context) error {
	settings := s.Simulator.Transfers.GetSettings()
	if err := c.Bind(&settings); err != nil {
		return err
	}
	if !slices.Contains(simulator.PayoutModes, settings.PayoutMode) {
		return apperror.Invalid(apperror.CodeInvalidRequest, "payoutMode must be one of %v", simulator.PayoutModes).WithField("payoutMode")
	}
	s.Simulator.Transfers.SetSettings(settings)
	if err := s.App.Services.Rates.RefreshRates(c.Request().Context()); err != nil && !settings.IsRateFeedDown {
		return err
	}
	return s.getTransferSettings(c)
}

func (s *Server) advancePayoutsUntilStopped() error {
	ticks := time.Tick(payoutTickInterval)
	for {
		select {
		case <-s.ctx.Done():
			return nil
		case <-ticks:
			if err := s.Simulator.Transfers.AdvancePayouts(s.ctx, payoutDelay); err != nil && s.ctx.Err() == nil {
				s.options.Logger.Warn("deliver payout webhooks", "error", err)
			}
		}
	}
}
