package devserver

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"florin/server/internal/apperror"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
	"florin/server/internal/partner/partnergen"
)

// BankCredit is an incoming bank transfer in the account's currency.
type BankCredit struct {
	UserID      uuid.UUID `json:"userId"`
	AmountMinor int64     `json:"amountMinor"`
	SenderName  string    `json:"senderName"`
	Reference   string    `json:"reference"`
}

// SendBankCredit delivers credit through the partner's webhook.
func (s *Server) SendBankCredit(ctx context.Context, credit BankCredit) (apigen.BankCreditResult, error) {
	account, err := ledger.GetAccount(s.DB.WithContext(ctx), credit.UserID)
	if err != nil {
		return apigen.BankCreditResult{}, err
	}
	return s.Simulator.Acquirer.SendBankCredit(ctx, apigen.BankCreditEvent{
		CreditID: uuid.NewString(), UserID: credit.UserID, AmountMinor: credit.AmountMinor,
		Currency: apigen.Currency(account.Currency), SenderName: credit.SenderName, Reference: &credit.Reference,
	})
}

func (s *Server) addTopUpRoutes(routes *echo.Group) {
	routes.POST("/bank-credits", s.createBankCredit)
	routes.POST("/charges/settle", s.settleCharges)
}

func (s *Server) createBankCredit(c echo.Context) error {
	var credit BankCredit
	if err := c.Bind(&credit); err != nil {
		return err
	}
	result, err := s.SendBankCredit(c.Request().Context(), credit)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, result)
}

func (s *Server) settleCharges(c echo.Context) error {
	var request partnergen.Charge
	if err := c.Bind(&request); err != nil {
		return err
	}
	if request.Status != partnergen.ChargeStatusSucceeded && request.Status != partnergen.ChargeStatusDeclined {
		return apperror.Invalid(apperror.CodeInvalidRequest, "status must be succeeded or declined").WithField("status")
	}
	if err := s.Simulator.Acquirer.SettlePendingCharges(c.Request().Context(), request.Status); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}
