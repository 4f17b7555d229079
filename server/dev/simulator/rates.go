package simulator

import (
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/shopspring/decimal"

	"florin/server/internal/fx"
	"florin/server/internal/money"
)

// RateFeedPath serves fixed rates that are always dated today.
const RateFeedPath = "/rates.xml"

const rateFeedTemplate = `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01" xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
<Cube><Cube time="%s">%s</Cube></Cube>
</gesmes:Envelope>`

var unitsPerEuro = map[money.Currency]string{
	"AUD": "1.6512", "BRL": "6.0418", "CAD": "1.4873", "CHF": "0.9436", "CNY": "7.7945", "CZK": "25.064",
	"DKK": "7.4602", "GBP": "0.85", "HKD": "8.4107", "HUF": "398.25", "IDR": "17432.18", "ILS": "3.9821",
	"INR": "91.284", "ISK": "147.3", "JPY": "161.37", "KRW": "1496.52", "MXN": "21.3476", "MYR": "4.8129",
	"NOK": "11.6735", "NZD": "1.8264", "PHP": "62.148", "PLN": "4.2785", "RON": "5.0642", "SEK": "11.2415",
	"SGD": "1.4438", "THB": "36.912", "TRY": "44.2175", "USD": "1.08", "ZAR": "19.8634",
}

func getSimulatedRates() fx.Rates {
	rates := fx.Rates{money.EUR: decimal.NewFromInt(1)}
	for currency, rate := range unitsPerEuro {
		rates[currency] = decimal.RequireFromString(rate)
	}
	return rates
}

func (t *Transfers) serveRateFeed(c echo.Context) error {
	if t.GetSettings().IsRateFeedDown {
		return echo.ErrServiceUnavailable
	}
	var rows strings.Builder
	for currency, rate := range unitsPerEuro {
		fmt.Fprintf(&rows, `<Cube currency="%s" rate="%s"/>`, currency, rate)
	}
	today := fx.GetFrankfurtDate(t.simulator.config.Clock.Now()).Format(time.DateOnly)
	return c.Blob(http.StatusOK, echo.MIMEApplicationXML, fmt.Appendf(nil, rateFeedTemplate, today, rows.String()))
}
