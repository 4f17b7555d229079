package statement

import (
	"fmt"
	"time"

	"florin/server/internal/ledger"
)

// texts holds a document's wording in one language.
type texts struct {
	statementTitle, detailsTitle, issuedOnFormat, pageFormat, periodFormat string
	holder, account, sortCode, accountNumber, currency, openedOn           string
	openingBalance, moneyIn, moneyOut, fees, closingBalance, balanceToDate string
	date, description, amount, fee, balance                                string
	noLines, interimNotice, postingNotice, protectionNotice                string
	confirmationFormat, sepaInstructions, ukInstructions, closedNotice     string
	refund, adjustment, reversal, owedRepayment, payable                   string
	kinds                                                                  map[ledger.Kind]string
	months                                                                 [12]string
}

var englishTexts = &texts{
	statementTitle: "Account statement", detailsTitle: "Account details",
	issuedOnFormat: "Issued on %s", pageFormat: "Page %d of %d", periodFormat: "%s to %s",
	holder: "Account holder", account: "Account", sortCode: "Sort code", accountNumber: "Account number",
	currency: "Currency", openedOn: "Opened on",
	openingBalance: "Opening balance", moneyIn: "Money in", moneyOut: "Money out", fees: "Fees",
	closingBalance: "Closing balance", balanceToDate: "Balance to date",
	date: "Date", description: "Description", amount: "Amount", fee: "Fee", balance: "Balance",
	noLines:            "No money moved in this period.",
	interimNotice:      "This month has not ended. The final statement will include any later payments.",
	postingNotice:      "Dates are in UTC. A payment appears on the day it changed your balance; a later adjustment or reversal has its own line.",
	protectionNotice:   "Florin is an e-money account. Funds are safeguarded and are not covered by a deposit guarantee scheme.",
	confirmationFormat: "%s confirms that %s holds the e-money account below.",
	sepaInstructions:   "Use these details to send a SEPA transfer in euros to this account.",
	ukInstructions:     "Use these details to send a UK bank transfer in pounds to this account.",
	closedNotice:       "This account no longer accepts payments.",
	refund:             "Refund", adjustment: "Final amount adjustment", reversal: "Reversal",
	owedRepayment: "Repayment of amount owed", payable: "Set aside for payout",
	kinds: map[ledger.Kind]string{
		ledger.KindCard: "Card payment", ledger.KindATM: "Cash withdrawal", ledger.KindTopUp: "Top-up",
		ledger.KindMemberIn: "Transfer received", ledger.KindMemberOut: "Transfer sent",
		ledger.KindBankIn: "Bank transfer received", ledger.KindBankOut: "Bank transfer sent",
		ledger.KindPhone: "Phone top-up", ledger.KindWorld: "International transfer", ledger.KindFee: "Fee",
	},
	months: [12]string{
		"January", "February", "March", "April", "May", "June",
		"July", "August", "September", "October", "November", "December",
	},
}

var frenchTexts = &texts{
	statementTitle: "Relevé de compte", detailsTitle: "Relevé d’identité bancaire",
	issuedOnFormat: "Émis le %s", pageFormat: "Page %d sur %d", periodFormat: "Du %s au %s",
	holder: "Titulaire", account: "Compte", sortCode: "Code guichet", accountNumber: "Numéro de compte",
	currency: "Devise", openedOn: "Ouvert le",
	openingBalance: "Solde initial", moneyIn: "Entrées", moneyOut: "Sorties", fees: "Frais",
	closingBalance: "Solde final", balanceToDate: "Solde à ce jour",
	date: "Date", description: "Opération", amount: "Montant", fee: "Frais", balance: "Solde",
	noLines:            "Aucun mouvement sur cette période.",
	interimNotice:      "Ce mois n’est pas terminé. Le relevé définitif inclura les opérations à venir.",
	postingNotice:      "Les dates sont en UTC. Une opération figure au jour où elle a modifié votre solde\u00a0; un ajustement ou une annulation a sa propre ligne.",
	protectionNotice:   "Florin est un compte de monnaie électronique. Les fonds sont cantonnés et ne relèvent pas de la garantie des dépôts.",
	confirmationFormat: "%s atteste que %s est titulaire du compte de monnaie électronique ci-dessous.",
	sepaInstructions:   "Utilisez ces coordonnées pour envoyer un virement SEPA en euros vers ce compte.",
	ukInstructions:     "Utilisez ces coordonnées pour envoyer un virement britannique en livres vers ce compte.",
	closedNotice:       "Ce compte n’accepte plus de paiements.",
	refund:             "Remboursement", adjustment: "Ajustement du montant final", reversal: "Annulation",
	owedRepayment: "Remboursement du montant dû", payable: "Mis de côté pour versement",
	kinds: map[ledger.Kind]string{
		ledger.KindCard: "Paiement par carte", ledger.KindATM: "Retrait d’espèces", ledger.KindTopUp: "Rechargement",
		ledger.KindMemberIn: "Virement reçu", ledger.KindMemberOut: "Virement émis",
		ledger.KindBankIn: "Virement bancaire reçu", ledger.KindBankOut: "Virement bancaire émis",
		ledger.KindPhone: "Recharge mobile", ledger.KindWorld: "Virement international", ledger.KindFee: "Frais",
	},
	months: [12]string{
		"janvier", "février", "mars", "avril", "mai", "juin",
		"juillet", "août", "septembre", "octobre", "novembre", "décembre",
	},
}

func getTexts(language string) *texts {
	if language == "fr" {
		return frenchTexts
	}
	return englishTexts
}

func (t *texts) formatDate(instant time.Time) string {
	year, month, day := instant.UTC().Date()
	if t == frenchTexts && day == 1 {
		return fmt.Sprintf("1er %s %d", t.months[month-1], year)
	}
	return fmt.Sprintf("%d %s %d", day, t.months[month-1], year)
}

// describeLine names the event behind a line.
func (t *texts) describeLine(line ledger.BalanceChange) string {
	switch {
	case line.EntryType == ledger.EntryOwedRepayment:
		return t.owedRepayment
	case line.EntryType == ledger.EntryPayable:
		return t.payable
	case line.EntryType == ledger.EntryReversal:
		return t.reversal
	case line.EntryType == ledger.EntrySettlement:
		return t.adjustment
	case line.Kind == ledger.KindCard && line.AmountMinor > 0:
		return t.refund
	default:
		return t.kinds[line.Kind]
	}
}
