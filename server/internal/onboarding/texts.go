package onboarding

import "florin/server/internal/message"

var approvedTemplate = message.Template{
	English: message.Text{
		Subject: "Your Florin account is open",
		Body:    "Welcome, %s.\n\nWe've confirmed your identity. Your account number and virtual card are waiting in the app.",
	},
	French: message.Text{
		Subject: "Votre compte Florin est ouvert",
		Body:    "Bienvenue, %s.\n\nNous avons confirmé votre identité. Votre numéro de compte et votre carte virtuelle vous attendent dans l’application.",
	},
}

var rejectedTemplate = message.Template{
	English: message.Text{
		Subject: "We couldn't confirm your identity",
		Body:    "Hello %s,\n\nWe couldn't confirm your identity. Open Florin to see why and what to do next.",
	},
	French: message.Text{
		Subject: "Nous n’avons pas pu confirmer votre identité",
		Body:    "Bonjour %s,\n\nNous n’avons pas pu confirmer votre identité. Ouvrez Florin pour connaître la raison et la marche à suivre.",
	},
}
