package main

import (
	"florin/server/internal/app"
	"florin/server/internal/plan"
)

func newPlanDependencies() app.PlanDependencies {
	return app.PlanDependencies{ReceiptVerifier: plan.UnavailableVerifier{}}
}
