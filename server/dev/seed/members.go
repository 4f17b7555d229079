package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"florin/server/dev/devserver"
	"florin/server/dev/simulator"
	"florin/server/internal/topup"
	"florin/server/internal/user"
)

const password = "florin-demo-password"

// Logins lists the seeded members.
var Logins = []devserver.Login{
	{Name: "Camille Martin", Email: "camille@florin.example", Password: password, Description: "France, EUR, Free"},
	{Name: "Léa Bernard", Email: "lea@florin.example", Password: password, Description: "Belgium, EUR, Premium"},
	{Name: "Oliver Hughes", Email: "oliver@florin.example", Password: password, Description: "United Kingdom, GBP, Free"},
}

var (
	camilleAddress = user.Address{Line1: "12 rue Oberkampf", PostalCode: "75011", City: "Paris"}
	leaAddress     = user.Address{Line1: "18 rue du Bailli", PostalCode: "1050", City: "Ixelles"}
	oliverAddress  = user.Address{Line1: "5 Cotham Vale", PostalCode: "BS6 6HS", City: "Bristol"}
)

func (h *history) addMembers() {
	h.addMember(&h.camille, Logins[0], devserver.MemberOptions{FirstName: "Camille", LastName: "Martin", ResidenceCountry: "FR", Phone: "+33612345678", Address: camilleAddress})
	h.addMember(&h.lea, Logins[1], devserver.MemberOptions{FirstName: "Léa", LastName: "Bernard", ResidenceCountry: "BE", Phone: "+32470123456", Address: leaAddress})
	h.addMember(&h.oliver, Logins[2], devserver.MemberOptions{FirstName: "Oliver", LastName: "Hughes", ResidenceCountry: "GB", Phone: "+447400123456", Address: oliverAddress})
}

// addMember creates the member in target, who then makes a first top-up.
func (h *history) addMember(target **devserver.Member, login devserver.Login, options devserver.MemberOptions) {
	options.Email, options.Password = login.Email, login.Password
	h.add(h.start.Add(9*time.Hour), func(ctx context.Context) (err error) {
		if *target, err = h.server.CreateMember(ctx, options); err != nil {
			return err
		}
		_, err = h.server.App.Services.TopUps.CreateTopUp(ctx, topup.Request{
			AccountID: (*target).UserID, IdempotencyKey: uuid.New(), AmountMinor: 1_800_00,
			Card: topup.DebitCard{Number: simulator.SucceedingCardNumber, Expiry: h.end.AddDate(2, 0, 0).Format("01/06"), CVV: "123"},
		})
		return err
	})
}

func (h *history) addIncome() {
	const payDay = 28
	for _, day := range h.listDays() {
		if day.Day() != payDay {
			continue
		}
		h.add(day.Add(7*time.Hour), func(ctx context.Context) error {
			for _, salary := range []devserver.BankCredit{
				{UserID: h.camille.UserID, AmountMinor: 1_850_00, SenderName: "Studio Lumen", Reference: "Salary"},
				{UserID: h.lea.UserID, AmountMinor: 2_240_00, SenderName: "Clinique du Parc", Reference: "Salary"},
				{UserID: h.oliver.UserID, AmountMinor: 1_975_00, SenderName: "Harbour Print Ltd", Reference: "Salary"},
			} {
				if _, err := h.server.SendBankCredit(ctx, salary); err != nil {
					return err
				}
			}
			return nil
		})
	}
}
