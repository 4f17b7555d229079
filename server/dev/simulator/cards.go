package simulator

// Cards simulates the partner's cards routes.
type Cards struct{}

func newCards(*Simulator) *Cards { return &Cards{} }
