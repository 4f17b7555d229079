package fx

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm"

	"florin/server/internal/clock"
)

// FetchInterval is also the longest time that one failed fetch blocks conversions.
const FetchInterval = 5 * time.Minute

const (
	fetchTimeout = 30 * time.Second
	// The ECB's full history is about half of this.
	maxFeedBytes = 16 << 20
)

// Fetcher reads the rate feed into the database.
type Fetcher struct {
	DB      *gorm.DB
	Clock   clock.Clock
	FeedURL string
}

// RefreshRates stores the feed's newest rates. A failure removes the stored rates, so that
// nothing is converted until a fetch succeeds.
func (f *Fetcher) RefreshRates(ctx context.Context) error {
	rates, fetchErr := f.fetchRates(ctx)
	return errors.Join(fetchErr, ReplaceRates(f.DB.WithContext(ctx), rates))
}

func (f *Fetcher) fetchRates(ctx context.Context) ([]Rate, error) {
	ctx, cancel := context.WithTimeout(ctx, fetchTimeout)
	defer cancel()

	request, err := http.NewRequestWithContext(ctx, http.MethodGet, f.FeedURL, nil)
	if err != nil {
		return nil, fmt.Errorf("build request for FX_RATES_URL: %w", err)
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, fmt.Errorf("fetch FX_RATES_URL: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("fetch FX_RATES_URL: status=%d", response.StatusCode)
	}
	return ParseFeed(http.MaxBytesReader(nil, response.Body, maxFeedBytes), GetFrankfurtDate(f.Clock.Now()))
}
