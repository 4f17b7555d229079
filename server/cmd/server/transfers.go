package main

import (
	"florin/server/internal/app"
	"florin/server/internal/config"
)

type transferSettings struct {
	RatesURL string `env:"FX_RATES_URL,notEmpty"`
}

func newTransferDependencies(settings transferSettings) (app.TransferDependencies, error) {
	return app.TransferDependencies{RatesURL: settings.RatesURL}, config.CheckSecureURL("FX_RATES_URL", settings.RatesURL)
}
