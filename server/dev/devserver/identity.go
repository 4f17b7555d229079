package devserver

import (
	"cmp"
	"errors"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"golang.org/x/crypto/bcrypt"

	"florin/server/dev/inbox"
	"florin/server/internal/app"
	"florin/server/internal/apperror"
	"florin/server/internal/onboarding"
)

const (
	simulatedOperator      = "simulator"
	defaultRejectionReason = "document_unreadable"
	reviewDelay            = 2 * time.Second
	reviewPollInterval     = 500 * time.Millisecond
	reviewBatchSize        = 100
)

// Modes of IdentityReview.
const (
	reviewApprove = "approve"
	reviewHold    = "hold"
	reviewReject  = "reject"
)

// IdentityReview sets what the simulated operator does with each pending identity check.
type IdentityReview struct {
	Mode   string                     `json:"mode"`
	Reason onboarding.RejectionReason `json:"reason"`
}

type identityFakes struct {
	// Inbox receives every e-mail and SMS.
	Inbox inbox.Inbox

	identityReview atomic.Pointer[IdentityReview]
}

func (s *Server) newIdentityDependencies() app.IdentityDependencies {
	return app.IdentityDependencies{MessageSender: &s.Inbox, PasswordCost: bcrypt.MinCost}
}

func (s *Server) addIdentityRoutes(routes *echo.Group) {
	routes.POST("/members", createUserHandler(s.CreateMember))
	routes.POST("/prospects", createUserHandler(s.CreateProspect))
	routes.GET("/messages", func(c echo.Context) error {
		return c.JSON(http.StatusOK, echo.Map{"items": s.Inbox.ListItems(c.QueryParam("to"))})
	})
	routes.GET("/identity-review", func(c echo.Context) error { return c.JSON(http.StatusOK, s.identityReview.Load()) })
	routes.PUT("/identity-review", s.setIdentityReview)
	routes.POST("/identity-checks/:userId/:mode", s.decideIdentityCheck)

	s.identityReview.Store(&IdentityReview{Mode: reviewApprove, Reason: defaultRejectionReason})
	if !s.options.IsManual {
		s.group.Go(s.runIdentityReview)
	}
}

func (s *Server) setIdentityReview(c echo.Context) error {
	review := IdentityReview{Reason: defaultRejectionReason}
	if err := c.Bind(&review); err != nil {
		return err
	}
	if review.Mode != reviewApprove && review.Mode != reviewHold && review.Mode != reviewReject {
		return apperror.Invalid(apperror.CodeInvalidRequest, "mode must be approve, hold or reject").WithField("mode")
	}
	s.identityReview.Store(&review)
	return c.JSON(http.StatusOK, review)
}

func (s *Server) decideIdentityCheck(c echo.Context) error {
	var request struct {
		UserID uuid.UUID                  `param:"userId"`
		Mode   string                     `param:"mode"`
		Reason onboarding.RejectionReason `json:"reason"`
	}
	if err := c.Bind(&request); err != nil {
		return err
	}
	if err := s.applyIdentityReview(request.UserID, IdentityReview{request.Mode, cmp.Or(request.Reason, defaultRejectionReason)}); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func (s *Server) applyIdentityReview(userID uuid.UUID, review IdentityReview) error {
	switch review.Mode {
	case reviewApprove:
		return s.App.Services.Onboarding.Approve(s.ctx, userID, simulatedOperator)
	case reviewReject:
		return s.App.Services.Onboarding.Reject(s.ctx, userID, review.Reason, simulatedOperator)
	case reviewHold:
		return nil
	default:
		return echo.ErrNotFound
	}
}

func (s *Server) runIdentityReview() error {
	ticks := time.Tick(reviewPollInterval)
	for {
		select {
		case <-s.ctx.Done():
			return nil
		case <-ticks:
			if err := s.reviewPendingChecks(); err != nil && s.ctx.Err() == nil {
				s.options.Logger.Warn("simulated identity review failed", "error", err)
			}
		}
	}
}

func (s *Server) reviewPendingChecks() error {
	checks, err := onboarding.ListPendingChecks(s.DB.WithContext(s.ctx), reviewBatchSize)
	for _, check := range checks {
		if s.Clock.Now().Sub(check.SubmittedAt).Abs() >= reviewDelay {
			err = errors.Join(err, s.applyIdentityReview(check.UserID, *s.identityReview.Load()))
		}
	}
	return err
}
