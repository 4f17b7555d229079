package simulator

// Transfers simulates the partner's transfers routes.
type Transfers struct{}

func newTransfers(*Simulator) *Transfers { return &Transfers{} }
