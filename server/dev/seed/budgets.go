package seed

func (h *history) addBudgets() {}
