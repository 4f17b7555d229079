package app

import (
	"time"

	"florin/server/internal/card"
)

func (a *App) wireCards() {
	cards := &card.Service{
		DB: a.dependencies.DB, Clock: a.dependencies.Clock,
		Issuer: a.partner, Queue: a.queue, Limiter: a.limiter, Notifications: a.Services.Notifications,
	}
	a.Services.Cards = cards

	a.jobs.Handle(card.TaskProduceCard, cards.ProduceCard)
	a.jobs.Handle(card.TaskReportChallenge, cards.ReportChallenge)
	a.jobs.Schedule("card:expire-challenges", 10*time.Second, cards.ExpireChallenges)
	a.jobs.Schedule("card:expire-holds", time.Minute, cards.ExpireHolds)
	a.jobs.Schedule("card:expire-cards", time.Hour, cards.ExpireCards)
	a.jobs.Schedule("card:report-challenges", 30*time.Second, cards.ReportChallenges)
	a.jobs.Schedule("card:produce-ordered", time.Minute, cards.ProduceOrderedCards)
	a.jobs.Schedule("card:close-ended", time.Minute, cards.CloseEndedCards)
}
