package seed

func (h *history) addTransfers() {}
