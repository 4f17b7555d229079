package offboarding

import (
	"time"

	"gorm.io/gorm"

	"florin/server/internal/message"
	"florin/server/internal/user"
)

var accountClosedEmail = message.Template{
	English: message.Text{
		Subject: "Your Florin account is closed",
		Body:    "Your Florin account is now closed.\n\nYou can still sign in to download your statements or to ask for your data to be deleted.",
	},
	French: message.Text{
		Subject: "Votre compte Florin est clôturé",
		Body:    "Votre compte Florin est maintenant clôturé.\n\nVous pouvez encore vous connecter pour télécharger vos relevés ou demander la suppression de vos données.",
	},
}

var payoutNeededEmail = message.Template{
	English: message.Text{
		Subject: "Tell us where to send your money",
		Body:    "We couldn't pay out the %s left in your Florin account.\n\nOpen the app and choose a bank account for it, so that we can finish closing your account.",
	},
	French: message.Text{
		Subject: "Dites-nous où envoyer votre argent",
		Body:    "Nous n’avons pas pu virer le solde de %s de votre compte Florin.\n\nOuvrez l’application et choisissez un compte bancaire pour que nous puissions terminer la clôture.",
	},
}

var deletionRequestedEmail = message.Template{
	English: message.Text{
		Subject: "We received your deletion request",
		Body:    "Your Florin account is closed, and we will erase your data on %s.\n\nThe law requires us to keep your identity and payment records until %s. We will delete them then.",
	},
	French: message.Text{
		Subject: "Nous avons reçu votre demande de suppression",
		Body:    "Votre compte Florin est clôturé et nous effacerons vos données le %s.\n\nLa loi nous impose de conserver vos données d’identité et de paiement jusqu’au %s. Nous les supprimerons ensuite.",
	},
}

var payableEmail = message.Template{
	English: message.Text{
		Subject: "Money has reached your closed Florin account",
		Body:    "We owe you %s, which arrived after your account was closed.\n\nWrite to %s to have it paid to your bank account. We won't erase your data until you have it.",
	},
	French: message.Text{
		Subject: "De l’argent est arrivé sur votre compte Florin clôturé",
		Body:    "Nous vous devons %s, une somme arrivée après la clôture de votre compte.\n\nÉcrivez à %s pour la recevoir sur votre compte bancaire. Nous n’effacerons pas vos données d’ici là.",
	},
}

func addEmail(tx *gorm.DB, recipient user.User, template message.Template, args ...any) error {
	return message.AddToOutbox(tx, recipient.ID, template.Render(message.Email, recipient.Email, recipient.Language, args...))
}

func formatDate(date time.Time, language user.Language) string {
	if language == user.French {
		return date.Format("02/01/2006")
	}
	return date.Format("2 January 2006")
}
