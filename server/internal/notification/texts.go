package notification

import (
	"strconv"
	"strings"

	"florin/server/internal/money"
)

type textTemplate struct{ title, body string }

type languageTexts struct {
	threeDSecure, cardPayment, cardDeclined, moneyReceived textTemplate
	cashWithdrawal, cardRefund, cardShipped                textTemplate
	identityApproved, identityRejected                     textTemplate
	budgetNearLimit, budgetLimitReached                    textTemplate
	budgetNames                                            map[string]string
}

var englishTexts = languageTexts{
	threeDSecure:       textTemplate{"Approve your payment", "{counterparty} is waiting for your approval. Open Florin to review it."},
	cardPayment:        textTemplate{"{counterparty}", "You paid {amount} with your card."},
	cardDeclined:       textTemplate{"Payment declined", "{amount} at {counterparty} didn't go through. Tap to see why."},
	cashWithdrawal:     textTemplate{"Cash withdrawal", "You took out {amount} at {counterparty}."},
	cardRefund:         textTemplate{"Refund received", "{counterparty} refunded {amount}."},
	cardShipped:        textTemplate{"Your card is on its way", "Activate it in Florin when it arrives."},
	moneyReceived:      textTemplate{"Money received", "{counterparty} sent you {amount}."},
	identityApproved:   textTemplate{"Your account is open", "We've confirmed your identity. Your virtual card is ready."},
	identityRejected:   textTemplate{"We couldn't confirm your identity", "Open Florin to see what to do next."},
	budgetNearLimit:    textTemplate{"{budget}: {percent}% used", "You're getting close to the {amount} you set for this month."},
	budgetLimitReached: textTemplate{"{budget} reached", "You've spent the {amount} you set for this month."},
	budgetNames: map[string]string{
		"overall": "Monthly budget", "groceries": "Groceries budget", "eating_out": "Eating out budget",
		"transport": "Transport budget", "shopping": "Shopping budget", "bills": "Bills budget",
		"health": "Health budget", "leisure": "Leisure budget", "travel": "Travel budget", "cash": "Cash budget",
		"transfers": "Transfers budget", "fees": "Fees budget", "other": "Other spending budget",
	},
}

var frenchTexts = languageTexts{
	threeDSecure:       textTemplate{"Validez votre paiement", "{counterparty} attend votre validation. Ouvrez Florin pour vérifier."},
	cardPayment:        textTemplate{"{counterparty}", "Vous avez payé {amount} avec votre carte."},
	cardDeclined:       textTemplate{"Paiement refusé", "Le paiement de {amount} chez {counterparty} a échoué. Touchez pour savoir pourquoi."},
	cashWithdrawal:     textTemplate{"Retrait d’espèces", "Vous avez retiré {amount} ({counterparty})."},
	cardRefund:         textTemplate{"Remboursement reçu", "{counterparty} vous a remboursé {amount}."},
	cardShipped:        textTemplate{"Votre carte est en route", "Activez-la dans Florin dès sa réception."},
	moneyReceived:      textTemplate{"Argent reçu", "{counterparty} vous a envoyé {amount}."},
	identityApproved:   textTemplate{"Votre compte est ouvert", "Votre identité est confirmée. Votre carte virtuelle est prête."},
	identityRejected:   textTemplate{"Nous n’avons pas pu confirmer votre identité", "Ouvrez Florin pour connaître la suite."},
	budgetNearLimit:    textTemplate{"{budget} utilisé à {percent}\u00a0%", "Vous approchez des {amount} prévus pour ce mois-ci."},
	budgetLimitReached: textTemplate{"{budget} atteint", "Vous avez dépensé les {amount} prévus pour ce mois-ci."},
	budgetNames: map[string]string{
		"overall": "Budget mensuel", "groceries": "Budget Courses", "eating_out": "Budget Restaurants",
		"transport": "Budget Transports", "shopping": "Budget Shopping", "bills": "Budget Factures",
		"health": "Budget Santé", "leisure": "Budget Loisirs", "travel": "Budget Voyages", "cash": "Budget Espèces",
		"transfers": "Budget Virements", "fees": "Budget Frais", "other": "Budget Autres",
	},
}

func composeText(message Message, language string, currency money.Currency) (title, body string) {
	texts := englishTexts
	if language == "fr" {
		texts = frenchTexts
	}
	// A Replacer makes one pass, so a placeholder inside a counterparty name stays as typed.
	replacer := strings.NewReplacer(
		"{counterparty}", message.Counterparty,
		"{amount}", money.Format(message.AmountMinor, currency, language),
		"{budget}", texts.budgetNames[message.BudgetScope],
		"{percent}", strconv.Itoa(message.BudgetPercent),
	)
	template := texts.selectTemplate(message)
	return replacer.Replace(template.title), replacer.Replace(template.body)
}

func (t languageTexts) selectTemplate(message Message) textTemplate {
	switch {
	case message.Topic == TopicIdentityDecision && message.IsDeclined:
		return t.identityRejected
	case message.IsDeclined:
		return t.cardDeclined
	case message.BudgetPercent >= 100:
		return t.budgetLimitReached
	}
	return map[Topic]textTemplate{
		TopicThreeDSecure:     t.threeDSecure,
		TopicCardPayment:      t.cardPayment,
		TopicCashWithdrawal:   t.cashWithdrawal,
		TopicCardRefund:       t.cardRefund,
		TopicCardShipped:      t.cardShipped,
		TopicMoneyReceived:    t.moneyReceived,
		TopicIdentityDecision: t.identityApproved,
		TopicBudgetAlert:      t.budgetNearLimit,
	}[message.Topic]
}
