package seed

func (h *history) addCards() {}
