package fx_test

import (
	"strings"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/internal/fx"
	"florin/server/internal/money"
)

var today = time.Date(2027, time.January, 12, 0, 0, 0, 0, time.UTC)

func buildFeed(days string) string {
	return `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01" xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
	<gesmes:subject>Reference rates</gesmes:subject>
	<Cube>` + days + `</Cube>
</gesmes:Envelope>`
}

func buildDay(date, usdRate string) string {
	return `<Cube time='` + date + `'><Cube currency='USD' rate='` + usdRate + `'/></Cube>`
}

func TestParseFeed_ReadsEveryCurrencyOfDailyFile(t *testing.T) {
	feed := buildFeed(`<Cube time="2027-01-12"><Cube currency="USD" rate="1.0800"/><Cube currency="JPY" rate="161.37"/></Cube>`)

	rates, err := fx.ParseFeed(strings.NewReader(feed), today)

	require.NoError(t, err)
	assert.Equal(t, []fx.Rate{
		{Quote: "USD", Rate: decimal.RequireFromString("1.0800"), Date: today},
		{Quote: "JPY", Rate: decimal.RequireFromString("161.37"), Date: today},
	}, rates)
}

func TestParseFeed_TakesNewestDayThatIsNotInTheFuture(t *testing.T) {
	feed := buildFeed(buildDay("2027-01-08", "1.05") + buildDay("2027-01-13", "1.09") + buildDay("2027-01-11", "1.07") + buildDay("2027-01-07", "1.04"))

	rates, err := fx.ParseFeed(strings.NewReader(feed), today)

	require.NoError(t, err)
	require.Len(t, rates, 1)
	assert.Equal(t, "1.07", rates[0].Rate.String())
}

func TestParseFeed_NamesTheCauseOfRefusal(t *testing.T) {
	for feed, expectedMessage := range map[string]string{
		"":                                      "empty or is not XML",
		"<html><body>Maintenance</body></html>": "expected element type <Envelope>",
		buildFeed(buildDay("2027-01-12", "1.08"))[:270]: "unexpected EOF",
		buildFeed(""): "no rates dated 2027-01-12 or earlier",
		buildFeed(buildDay("12/01/2027", "1.08")):                                                                  `time="12/01/2027"`,
		buildFeed(buildDay("2027-01-12", "1,08")):                                                                  `rate="1,08"`,
		buildFeed(buildDay("2027-01-12", "-1.08")):                                                                 `rate="-1.08"`,
		buildFeed(buildDay("2027-01-12", "1e99")):                                                                  `rate="1e99"`,
		buildFeed(buildDay("2027-01-12", "0")):                                                                     "rate=0 is below",
		buildFeed(`<Cube time="2027-01-12"><Cube currency="usd" rate="1"/></Cube>`):                                `currency="usd"`,
		buildFeed(`<Cube time="2027-01-12"><Cube currency="USD" rate="1"/><Cube currency="USD" rate="2"/></Cube>`): "currency=USD is repeated",
	} {
		_, err := fx.ParseFeed(strings.NewReader(feed), today)

		assert.ErrorContains(t, err, expectedMessage)
	}
}

func FuzzParseFeed_GivesOnlyRatesThatConvertWithoutOverflow(f *testing.F) {
	f.Add(buildFeed(buildDay("2027-01-12", "1.08")))
	f.Add(buildFeed(`<Cube time="2027-01-11"><Cube currency="GBP" rate="0.01"/><Cube currency="KWD" rate="9999999.999999999"/></Cube>`))
	f.Fuzz(func(t *testing.T, feed string) {
		parsed, err := fx.ParseFeed(strings.NewReader(feed), today)
		if err != nil {
			return
		}
		rates := fx.Rates{money.EUR: decimal.NewFromInt(1), money.GBP: decimal.NewFromInt(1)}
		for _, rate := range parsed {
			require.False(t, rate.Date.After(today))
			rates[rate.Quote] = rate.Rate
		}
		for currency := range rates {
			convertedMinor, _, err := rates.Convert(money.MaximumAmountMinor, money.GBP, currency)
			require.NoError(t, err)
			require.True(t, convertedMinor >= 0 && convertedMinor < 1<<53, "convertedMinor=%d", convertedMinor)
		}
	})
}
