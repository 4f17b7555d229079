package httpapi

// TransferServices are the services behind the transfers operations.
type TransferServices struct{}
