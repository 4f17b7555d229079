package otp

import (
	"florin/server/internal/message"
	"florin/server/internal/user"
)

// An SMS stays within the GSM 7-bit alphabet and 160 characters, so that it is one segment.
var codeTemplate = message.Template{
	English: message.Text{
		Subject: "Your Florin code",
		Body:    "%s is your Florin code to %s. It expires in 5 minutes. Never share it, not even with us.",
	},
	French: message.Text{
		Subject: "Votre code Florin",
		Body:    "%s est votre code Florin pour %s. Il expire dans 5 minutes. Ne le communiquez à personne.",
	},
}

var unknownAddressTemplate = message.Template{
	English: message.Text{
		Subject: "No Florin account uses this address",
		Body: "Someone asked to reset a Florin password for this e-mail address, but no account uses it.\n\n" +
			"If it was you, try the address that you signed up with. Otherwise you can ignore this e-mail.",
	},
	French: message.Text{
		Subject: "Aucun compte Florin n’utilise cette adresse",
		Body: "Une réinitialisation du mot de passe Florin a été demandée pour cette adresse e-mail, mais aucun compte ne l’utilise.\n\n" +
			"Si c’était vous, essayez l’adresse de votre inscription. Sinon, vous pouvez ignorer cet e-mail.",
	},
}

var actionTexts = map[user.Language]map[Purpose]string{
	user.English: {
		PurposeSignUp:        "open your account",
		PurposeSignIn:        "sign in",
		PurposeEnrollment:    "set your security code",
		PurposeEmailChange:   "change your e-mail address",
		PurposePhoneChange:   "change your phone number",
		PurposePasswordReset: "reset your password",
		PurposeLostPhone:     "report your phone as lost",
	},
	user.French: {
		PurposeSignUp:        "ouvrir votre compte",
		PurposeSignIn:        "vous connecter",
		PurposeEnrollment:    "choisir votre code de sécurité",
		PurposeEmailChange:   "changer votre adresse e-mail",
		PurposePhoneChange:   "changer votre numéro",
		PurposePasswordReset: "réinitialiser votre mot de passe",
		PurposeLostPhone:     "déclarer votre téléphone perdu",
	},
}

func renderMessage(v Verification, code string) message.Message {
	// An unknown address also gets an e-mail, so that the reply takes as long as for an account.
	if v.hasUnknownAddress() {
		return unknownAddressTemplate.Render(message.Email, v.Email, v.Language)
	}
	return codeTemplate.Render(v.getChannel(), v.getDestination(), v.Language, code, actionTexts[v.Language][v.Purpose])
}
