package offboarding_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"florin/server/dev/devserver"
	"florin/server/dev/simulator"
)

func (f *fixture) exportData() string {
	f.t.Helper()
	response := f.SendConfirmed(f.member, http.MethodGet, "/data-export", nil)
	response.RequireSuccess()
	return string(response.Body)
}

func TestExportData_ContainsEachKindOfData(t *testing.T) {
	t.Parallel()
	f := newFixtureWithHistory(t)

	export := f.exportData()

	for _, expectedText := range []string{
		f.member.Email, `"passport"`, `"Pixel 9"`, `"cardPayments":false`, *f.GetAccount(f.member.UserID).IBAN, `"Studio Lumen"`,
		`"cardLast4"`, simulator.AnnaWeberIBAN, deliveryStreet, `"Online shop"`, `"overall"`, `"period":"year"`, `"signed_up"`,
	} {
		assert.Contains(t, export, expectedText)
	}
}

func TestExportData_OmitsSecrets(t *testing.T) {
	t.Parallel()
	f := newFixtureWithHistory(t)

	assert.NotRegexp(t, `(?i)hash|password|token|codeKey|receipt`, f.exportData())
}

func TestExportData_OmitsOtherMembers(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	otherMember := f.CreateMember(devserver.MemberOptions{LastName: "Lefèvre", BalanceMinor: 123_45})

	assert.NotRegexp(t, otherMember.UserID.String()+"|Lefèvre|Savings account", f.exportData())
}

func TestExportData_LimitsExportsPerHour(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	for range 5 {
		f.exportData()
	}

	f.SendConfirmed(f.member, http.MethodGet, "/data-export", nil).RequireError(429, "rate_limited")
}
