package httpapi

// ActivityServices are the services behind the activity operations.
type ActivityServices struct{}
