package app

import (
	"time"

	"florin/server/internal/budget"
	"florin/server/internal/statement"
)

func (a *App) wireActivity() {
	a.Services.Budgets = &budget.Service{DB: a.dependencies.DB, Clock: a.dependencies.Clock, Notifications: a.Services.Notifications}
	a.Services.Statements = &statement.Service{DB: a.dependencies.DB, Clock: a.dependencies.Clock, Operator: a.dependencies.Config.Operator}
	a.jobs.Schedule("budget:send-alerts", 15*time.Second, a.Services.Budgets.SendAlerts)
}
