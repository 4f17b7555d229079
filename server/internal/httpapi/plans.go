package httpapi

// PlanServices are the services behind the plans operations.
type PlanServices struct{}
