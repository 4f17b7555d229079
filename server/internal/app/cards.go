package app

func (a *App) wireCards() {}
