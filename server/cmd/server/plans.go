package main

import "florin/server/internal/app"

func newPlanDependencies() app.PlanDependencies {
	return app.PlanDependencies{}
}
