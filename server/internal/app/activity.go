package app

func (a *App) wireActivity() {}
