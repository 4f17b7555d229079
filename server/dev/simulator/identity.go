package simulator

import (
	"crypto/sha256"
	"encoding/binary"
	"fmt"
	"math/big"
	"net/http"
	"sync/atomic"

	"github.com/labstack/echo/v4"

	"florin/server/internal/partner/partnergen"
)

// Fictitious identifiers of the simulated bank.
const (
	simulatedBIC      = "FLRNFRP2"
	simulatedBankCode = 99998
	simulatedBranch   = 1
)

// Identity issues account numbers. It derives them from the user ID, so they survive a restart.
type Identity struct {
	// IsUnavailable makes every call fail.
	IsUnavailable atomic.Bool
}

func newIdentity(s *Simulator) *Identity {
	identity := &Identity{}
	s.partnerRoutes.PUT("/accounts/:id", identity.issueAccountNumber)
	return identity
}

func (i *Identity) issueAccountNumber(c echo.Context) error {
	if i.IsUnavailable.Load() {
		return echo.ErrServiceUnavailable
	}
	var request partnergen.AccountNumberRequest
	if err := c.Bind(&request); err != nil {
		return err
	}
	digest := sha256.Sum256([]byte(c.Param("id")))
	serial := binary.BigEndian.Uint64(digest[:])
	if request.Currency == "GBP" {
		return c.JSON(http.StatusOK, partnergen.IssuedAccountNumber{
			SortCode:      new(fmt.Sprintf("99%04d", serial/1e8%1e4)),
			AccountNumber: new(fmt.Sprintf("%08d", serial%1e8)),
		})
	}
	return c.JSON(http.StatusOK, partnergen.IssuedAccountNumber{IBAN: new(formatFrenchIBAN(serial % 1e11)), BIC: new(simulatedBIC)})
}

// formatFrenchIBAN adds the national key and the ISO 13616 check digits to an 11-digit account number.
func formatFrenchIBAN(accountNumber uint64) string {
	nationalKey := 97 - (89*simulatedBankCode+15*simulatedBranch+3*accountNumber)%97
	bban := fmt.Sprintf("%05d%05d%011d%02d", simulatedBankCode, simulatedBranch, accountNumber, nationalKey)
	// 152700 is "FR00" with its letters as numbers.
	number, _ := new(big.Int).SetString(bban+"152700", 10)
	return fmt.Sprintf("FR%02d%s", 98-number.Mod(number, big.NewInt(97)).Int64(), bban)
}
