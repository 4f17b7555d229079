package profile

import "florin/server/internal/message"

const (
	englishAdvice = "\n\nIf it was you, there is nothing to do. If not, contact Florin support at once."
	frenchAdvice  = "\n\nSi c’était vous, vous n’avez rien à faire. Sinon, contactez immédiatement l’assistance Florin."
)

var emailChangedTemplate = message.Template{
	English: message.Text{
		Subject: "Your Florin e-mail address has changed",
		Body:    "Your Florin account now uses the e-mail address %s." + englishAdvice,
	},
	French: message.Text{
		Subject: "Votre adresse e-mail Florin a changé",
		Body:    "Votre compte Florin utilise désormais l’adresse e-mail %s." + frenchAdvice,
	},
}

var phoneChangedTemplate = message.Template{
	English: message.Text{
		Subject: "Your Florin phone number has changed",
		Body:    "Your Florin account now uses the number %s." + englishAdvice,
	},
	French: message.Text{
		Subject: "Votre numéro de téléphone Florin a changé",
		Body:    "Votre compte Florin utilise désormais le numéro %s." + frenchAdvice,
	},
}

var addressChangedTemplate = message.Template{
	English: message.Text{
		Subject: "Your home address has changed",
		Body:    "The home address on your Florin account was changed." + englishAdvice,
	},
	French: message.Text{
		Subject: "Votre adresse postale a changé",
		Body:    "L’adresse postale de votre compte Florin a été modifiée." + frenchAdvice,
	},
}

var passwordChangedTemplate = message.Template{
	English: message.Text{
		Subject: "Your Florin password has changed",
		Body:    "Your Florin password was changed, and your other devices were signed out." + englishAdvice,
	},
	French: message.Text{
		Subject: "Votre mot de passe Florin a changé",
		Body:    "Votre mot de passe Florin a été modifié et vos autres appareils ont été déconnectés." + frenchAdvice,
	},
}
