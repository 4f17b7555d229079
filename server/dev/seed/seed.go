// Package seed fills an empty development database with three members and three months of history.
// It replays the history through the real use cases, so the ledger holds nothing that the app could not produce.
package seed

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"slices"
	"time"

	"florin/server/dev/devserver"
	"florin/server/internal/clock"
	"florin/server/internal/database"
)

const historyMonthCount = 3

// event is one step of the history. run executes with the server's clock at time.
type event struct {
	time time.Time
	run  func(ctx context.Context) error
}

// history collects the events of all features, which Run replays in time order.
type history struct {
	server *devserver.Server
	random *rand.Rand
	// start is midnight UTC of the day on which the members join; end is the real time.
	start, end time.Time
	// camille (France, Free), lea (Belgium, Premium) and oliver (United Kingdom, Free) are set by the first events.
	camille, lea, oliver *devserver.Member
	events               []event
}

// add schedules run, unless eventTime is outside the history.
func (h *history) add(eventTime time.Time, run func(ctx context.Context) error) {
	if !eventTime.Before(h.start) && eventTime.Before(h.end) {
		h.events = append(h.events, event{time: eventTime, run: run})
	}
}

// listDays returns midnight UTC of each day after the members join.
func (h *history) listDays() []time.Time {
	var days []time.Time
	for day := h.start.AddDate(0, 0, 1); day.Before(h.end); day = day.AddDate(0, 0, 1) {
		days = append(days, day)
	}
	return days
}

// Run seeds the database of options, unless it already has a user.
func Run(ctx context.Context, options devserver.Options) (err error) {
	h := &history{random: rand.New(rand.NewPCG(1, 1)), end: clock.System{}.Now()}
	h.start = clock.AddMonths(h.end, -historyMonthCount).Truncate(24 * time.Hour)
	if isSeeded, err := hasUsers(options); err != nil || isSeeded {
		return err
	}

	options.HTTPAddress, options.StartTime, options.IsManual, options.RatesURL = "127.0.0.1:0", h.start, true, ""
	if h.server, err = devserver.Start(ctx, options); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, h.server.Stop()) }()

	h.addMembers()
	h.addIncome()
	h.addPlans()
	h.addTransfers()
	h.addCards()
	h.addBudgets()
	return h.replay(ctx)
}

func hasUsers(options devserver.Options) (bool, error) {
	db, err := database.Open(options.Storage.DatabaseURL, 1)
	if err != nil {
		return false, err
	}
	var exists bool
	err = db.Raw("SELECT EXISTS (SELECT FROM users)").Scan(&exists).Error
	return exists, errors.Join(err, database.Close(db))
}

func (h *history) replay(ctx context.Context) error {
	slices.SortStableFunc(h.events, func(first, second event) int { return first.time.Compare(second.time) })
	for _, event := range h.events {
		h.server.Clock.Set(event.time)
		if err := event.run(ctx); err != nil {
			return fmt.Errorf("replay event time=%s: %w", event.time.Format(time.RFC3339), err)
		}
	}
	return nil
}
