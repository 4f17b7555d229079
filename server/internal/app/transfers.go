package app

// TransferDependencies locate the rate feed.
type TransferDependencies struct{}

func (a *App) wireTransfers() {}
