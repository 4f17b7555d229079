package simulator

import (
	"fmt"
	"net/http"
	"strings"

	"github.com/labstack/echo/v4"
	"github.com/nyaruka/phonenumbers"

	"florin/server/internal/money"
	"florin/server/internal/partner/partnergen"
	"florin/server/internal/transfer"
)

// Payees with a fixed behaviour. Any other bank account matches every name.
const (
	// AnnaWeberIBAN belongs to "Anna Weber".
	AnnaWeberIBAN = "DE89370400440532013000"
	// JamesSmithAccountNumber belongs to "James Smith", at any sort code.
	JamesSmithAccountNumber = "55779911"
	// UncheckedIBAN is at a bank that answers no name check.
	UncheckedIBAN = "NL91ABNA0417164300"
	// UnsupportedPhoneSuffix ends every number whose operator has no offers.
	UnsupportedPhoneSuffix = "0000"
)

var (
	holderNames      = map[string]string{AnnaWeberIBAN: "Anna Weber", JamesSmithAccountNumber: "James Smith"}
	operatorNames    = []string{"Vela Mobile", "Nimbus Telecom", "Kito Mobile"}
	offerPricesMinor = []int64{5_00, 10_00, 20_00, 30_00, 50_00}
)

func checkPayeeName(c echo.Context) error {
	var account partnergen.PayeeAccount
	if err := c.Bind(&account); err != nil {
		return err
	}
	check := transfer.NameCheck{Outcome: transfer.NameMatch}
	if holderName, isKnown := holderNames[account.IBAN+account.AccountNumber]; isKnown {
		check = transfer.CompareNames(account.Name, holderName)
	}
	if account.IBAN == UncheckedIBAN {
		check.Outcome = transfer.NameUnavailable
	}
	return c.JSON(http.StatusOK, partnergen.PayeeCheck{Outcome: partnergen.PayeeCheckOutcome(check.Outcome), HolderName: check.HolderName})
}

func listAirtimeOffers(c echo.Context) error {
	var request partnergen.AirtimeOfferRequest
	if err := c.Bind(&request); err != nil {
		return err
	}
	number, err := phonenumbers.Parse(request.PhoneNumber, "")
	if err != nil || strings.HasSuffix(request.PhoneNumber, UnsupportedPhoneSuffix) {
		return c.JSON(http.StatusOK, partnergen.AirtimeOfferList{Offers: []partnergen.AirtimeOffer{}})
	}

	rates := getSimulatedRates()
	creditCurrency := rates.GetDefaultCurrency(phonenumbers.GetRegionCodeForNumber(number))
	offerList := partnergen.AirtimeOfferList{OperatorName: operatorNames[number.GetNationalNumber()%uint64(len(operatorNames))]}
	for _, priceMinor := range offerPricesMinor {
		creditMinor, _, err := rates.Convert(priceMinor, money.Currency(request.Currency), creditCurrency)
		if err != nil {
			return echo.ErrBadRequest
		}
		// Operators sell round amounts of credit.
		creditMinor -= creditMinor % 100
		offerList.Offers = append(offerList.Offers, partnergen.AirtimeOffer{
			ID: fmt.Sprintf("credit-%d", priceMinor), PriceMinor: priceMinor,
			ReceiveAmountMinor: creditMinor, ReceiveCurrency: string(creditCurrency),
		})
	}
	return c.JSON(http.StatusOK, offerList)
}
