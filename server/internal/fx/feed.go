package fx

import (
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"regexp"
	"strings"
	"time"

	"github.com/shopspring/decimal"

	"florin/server/internal/money"
)

var (
	currencyPattern = regexp.MustCompile(`^[A-Z]{3}$`)
	// Together with minRate, the digit counts keep every converted amount within an int64.
	ratePattern = regexp.MustCompile(`^\d{1,7}(\.\d{1,9})?$`)
	minRate     = decimal.New(1, -2)
)

// feedDocument is the ECB euro reference rate format, with one day or several.
type feedDocument struct {
	XMLName xml.Name  `xml:"Envelope"`
	Days    []feedDay `xml:"Cube>Cube"`
}

type feedDay struct {
	Date string `xml:"time,attr"`
	Rows []struct {
		Currency string `xml:"currency,attr"`
		Rate     string `xml:"rate,attr"`
	} `xml:"Cube"`
}

// ParseFeed returns the rates of the newest day in the feed that is not after today.
func ParseFeed(feed io.Reader, today time.Time) ([]Rate, error) {
	var document feedDocument
	err := xml.NewDecoder(feed).Decode(&document)
	if errors.Is(err, io.EOF) {
		return nil, errors.New("rate feed is empty or is not XML")
	}
	if err != nil {
		return nil, fmt.Errorf("decode rate feed: %w", err)
	}

	var newestDay feedDay
	var newestDate time.Time
	for _, day := range document.Days {
		date, err := time.Parse(time.DateOnly, strings.TrimSpace(day.Date))
		if err != nil {
			return nil, fmt.Errorf("rate feed time=%q is not a YYYY-MM-DD date", day.Date)
		}
		if date.After(newestDate) && !date.After(today) {
			newestDay, newestDate = day, date
		}
	}
	if len(newestDay.Rows) == 0 {
		return nil, fmt.Errorf("rate feed has no rates dated %s or earlier", today.Format(time.DateOnly))
	}
	return parseRates(newestDay, newestDate)
}

func parseRates(day feedDay, date time.Time) ([]Rate, error) {
	rates := make([]Rate, 0, len(day.Rows))
	isListed := map[money.Currency]bool{money.EUR: true}
	for _, row := range day.Rows {
		currency, rateText := money.Currency(strings.TrimSpace(row.Currency)), strings.TrimSpace(row.Rate)
		if !currencyPattern.MatchString(string(currency)) {
			return nil, fmt.Errorf("rate feed currency=%q is not an ISO 4217 code", row.Currency)
		}
		if isListed[currency] {
			return nil, fmt.Errorf("rate feed currency=%s is repeated or is the base currency", currency)
		}
		isListed[currency] = true

		if !ratePattern.MatchString(rateText) {
			return nil, fmt.Errorf("rate feed currency=%s rate=%q does not match %s", currency, row.Rate, ratePattern)
		}
		rate := decimal.RequireFromString(rateText)
		if rate.LessThan(minRate) {
			return nil, fmt.Errorf("rate feed currency=%s rate=%s is below %s", currency, rate, minRate)
		}
		rates = append(rates, Rate{Quote: currency, Rate: rate, Date: date})
	}
	return rates, nil
}
