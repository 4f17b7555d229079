package main

import "florin/server/internal/app"

type transferSettings struct{}

func newTransferDependencies(transferSettings) (app.TransferDependencies, error) {
	return app.TransferDependencies{}, nil
}
