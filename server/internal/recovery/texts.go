package recovery

import "florin/server/internal/message"

var passwordResetTemplate = message.Template{
	English: message.Text{
		Subject: "Your Florin password was reset",
		Body: "Your Florin password was reset and every device was signed out. For 24 hours, nobody can add a payee, " +
			"view card details, change your contact details or close the account.\n\n" +
			"If it wasn't you, contact Florin support at once.",
	},
	French: message.Text{
		Subject: "Votre mot de passe Florin a été réinitialisé",
		Body: "Votre mot de passe Florin a été réinitialisé et tous vos appareils ont été déconnectés. Pendant 24 heures, " +
			"personne ne peut ajouter de bénéficiaire, afficher une carte, modifier vos coordonnées ou clôturer le compte.\n\n" +
			"Si ce n’était pas vous, contactez immédiatement l’assistance Florin.",
	},
}

var lostPhoneTemplate = message.Template{
	English: message.Text{
		Subject: "We've secured your Florin account",
		Body: "You reported your phone as lost, so we froze your cards and signed out every device.\n\n" +
			"Ask your mobile operator to block the SIM and move your number to a new one. " +
			"Then sign in to Florin and unfreeze your cards.",
	},
	French: message.Text{
		Subject: "Nous avons sécurisé votre compte Florin",
		Body: "Vous avez déclaré votre téléphone perdu : nous avons gelé vos cartes et déconnecté tous vos appareils.\n\n" +
			"Demandez à votre opérateur de bloquer la carte SIM et de transférer votre numéro sur une nouvelle. " +
			"Connectez-vous ensuite à Florin et dégelez vos cartes.",
	},
}
