package main

import "florin/server/internal/app"

type identitySettings struct{}

func newIdentityDependencies(identitySettings) (app.IdentityDependencies, error) {
	return app.IdentityDependencies{}, nil
}
