package app

import (
	"time"

	"florin/server/internal/fx"
	"florin/server/internal/transfer"
)

// TransferDependencies locate the rate feed.
type TransferDependencies struct {
	RatesURL string
}

func (a *App) wireTransfers() {
	transfers := &transfer.Service{
		DB: a.dependencies.DB, Clock: a.dependencies.Clock, Logger: a.dependencies.Logger,
		Partner: a.partner, Queue: a.queue, Limiter: a.limiter, Notifications: a.Services.Notifications,
	}
	a.Services.Transfers = transfers
	a.Services.Rates = &fx.Fetcher{DB: a.dependencies.DB, Clock: a.dependencies.Clock, FeedURL: a.dependencies.Transfers.RatesURL}

	a.jobs.Handle(transfer.TaskPayout, transfers.ProcessPayout)
	a.jobs.Schedule("transfer:enqueue-due-payouts", transfer.PayoutCheckInterval, transfers.EnqueueDuePayouts)
	a.jobs.Schedule("transfer:delete-expired", 10*time.Minute, transfers.DeleteExpiredRecords)
	a.jobs.Schedule("fx:refresh-rates", fx.FetchInterval, a.Services.Rates.RefreshRates)
}
