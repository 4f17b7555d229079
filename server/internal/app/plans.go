package app

// PlanDependencies are the store billing adapters.
type PlanDependencies struct{}

func (a *App) wirePlans() {}

func (a *App) wireOffboarding() {}
