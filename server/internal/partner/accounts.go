package partner

import (
	"context"
	"fmt"

	"florin/server/internal/money"
	"florin/server/internal/onboarding"
	"florin/server/internal/partner/partnergen"
	"florin/server/internal/user"
)

// IssueAccountNumber implements onboarding.AccountIssuer.
func (c *Client) IssueAccountNumber(ctx context.Context, holder user.User) (onboarding.BankDetails, error) {
	response, err := c.api.IssueAccountNumberWithResponse(ctx, holder.ID, partnergen.AccountNumberRequest{
		HolderName:       holder.FormatFullName(),
		Currency:         string(holder.Currency),
		ResidenceCountry: holder.ResidenceCountry,
	})
	if err != nil {
		return onboarding.BankDetails{}, fmt.Errorf("issue account number user_id=%s: %w", holder.ID, err)
	}
	switch issued := response.JSON200; {
	case issued != nil && holder.Currency == money.EUR && issued.IBAN != nil && issued.BIC != nil:
		return onboarding.BankDetails{IBAN: issued.IBAN, BIC: issued.BIC}, nil
	case issued != nil && holder.Currency == money.GBP && issued.SortCode != nil && issued.AccountNumber != nil:
		return onboarding.BankDetails{SortCode: issued.SortCode, AccountNumber: issued.AccountNumber}, nil
	default:
		return onboarding.BankDetails{}, newStatusError(response.HTTPResponse)
	}
}
