package simulator

// Identity simulates the partner's identity routes.
type Identity struct{}

func newIdentity(*Simulator) *Identity { return &Identity{} }
