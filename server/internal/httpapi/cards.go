package httpapi

// CardServices are the services behind the cards operations.
type CardServices struct{}
