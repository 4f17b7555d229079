package seed

func (h *history) addPlans() {}
