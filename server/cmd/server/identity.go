package main

import (
	"florin/server/internal/app"
	"florin/server/internal/auth"
	"florin/server/internal/config"
	"florin/server/internal/mail"
)

type identitySettings struct {
	Mail config.Mail
}

func newIdentityDependencies(settings identitySettings) (app.IdentityDependencies, error) {
	sender, err := mail.NewSender(settings.Mail)
	if err != nil {
		return app.IdentityDependencies{}, err
	}
	return app.IdentityDependencies{MessageSender: sender, PasswordCost: auth.DefaultPasswordCost}, nil
}
