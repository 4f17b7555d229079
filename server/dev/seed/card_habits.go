package seed

import "florin/server/internal/httpapi/apigen"

// habit is a recurring card payment: on dayOfMonth, or on random days about timesPerMonth times.
// Its amount is minimumMinor plus 0 to stepCount steps of stepMinor.
type habit struct {
	merchant, categoryCode             string
	channel                            apigen.CardChannel
	dayOfMonth                         int
	timesPerMonth                      float64
	hourUTC                            int
	minimumMinor, stepMinor, stepCount int64
}

const (
	contactless = apigen.CardChannelContactless
	online      = apigen.CardChannelOnline
	atm         = apigen.CardChannelATM
)

var parisHabits = []habit{
	{merchant: "Marché Bastille", categoryCode: "5411", channel: contactless, timesPerMonth: 6, hourUTC: 16, minimumMinor: 14_00, stepMinor: 7, stepCount: 500},
	{merchant: "Boulangerie Voltaire", categoryCode: "5462", channel: contactless, timesPerMonth: 7, hourUTC: 6, minimumMinor: 2_60, stepMinor: 10, stepCount: 50},
	{merchant: "Métro", categoryCode: "4111", channel: contactless, timesPerMonth: 8, hourUTC: 7, minimumMinor: 2_50},
	{merchant: "Chez Paulette", categoryCode: "5812", channel: contactless, timesPerMonth: 2.5, hourUTC: 19, minimumMinor: 24_00, stepMinor: 50, stepCount: 40},
	{merchant: "Café Mirabelle", categoryCode: "5814", channel: contactless, timesPerMonth: 4, hourUTC: 11, minimumMinor: 3_80, stepMinor: 10, stepCount: 90},
	{merchant: "Librairie du Canal", categoryCode: "5942", channel: contactless, timesPerMonth: 1, hourUTC: 15, minimumMinor: 9_90, stepMinor: 100, stepCount: 18},
	{merchant: "Pharmacie Saint-Ambroise", categoryCode: "5912", channel: contactless, timesPerMonth: 1, hourUTC: 17, minimumMinor: 6_40, stepMinor: 10, stepCount: 150},
	{merchant: "Cinéma Le Zénith", categoryCode: "7832", channel: contactless, timesPerMonth: 1.5, hourUTC: 18, minimumMinor: 11_90},
	{merchant: "ATM République", categoryCode: "6011", channel: atm, dayOfMonth: 16, hourUTC: 12, minimumMinor: 40_00, stepMinor: 2000, stepCount: 2},
	{merchant: "Onde Mobile", categoryCode: "4814", channel: online, dayOfMonth: 4, hourUTC: 5, minimumMinor: 15_99},
	{merchant: "Lumière Énergie", categoryCode: "4900", channel: online, dayOfMonth: 7, hourUTC: 5, minimumMinor: 48_00, stepMinor: 13, stepCount: 100},
	{merchant: "Cadence Music", categoryCode: "5815", channel: online, dayOfMonth: 12, hourUTC: 5, minimumMinor: 10_99},
}

var brusselsHabits = []habit{
	{merchant: "Épicerie Flagey", categoryCode: "5411", channel: contactless, timesPerMonth: 6, hourUTC: 16, minimumMinor: 18_00, stepMinor: 7, stepCount: 600},
	{merchant: "Tram et Bus", categoryCode: "4111", channel: contactless, timesPerMonth: 6, hourUTC: 6, minimumMinor: 2_40},
	{merchant: "Le Petit Sablon", categoryCode: "5812", channel: contactless, timesPerMonth: 3, hourUTC: 18, minimumMinor: 26_00, stepMinor: 50, stepCount: 50},
	{merchant: "Maison Verte", categoryCode: "5712", channel: online, timesPerMonth: 1, hourUTC: 20, minimumMinor: 24_90, stepMinor: 500, stepCount: 12},
	{merchant: "ATM Place Louise", categoryCode: "6011", channel: atm, timesPerMonth: 2, hourUTC: 12, minimumMinor: 20_00, stepMinor: 2000, stepCount: 3},
	{merchant: "Studio Yoga Sud", categoryCode: "7997", channel: online, dayOfMonth: 2, hourUTC: 5, minimumMinor: 45_00},
	{merchant: "Fibre Plus", categoryCode: "4899", channel: online, dayOfMonth: 9, hourUTC: 5, minimumMinor: 39_00},
}

var bristolHabits = []habit{
	{merchant: "Clifton Grocers", categoryCode: "5411", channel: contactless, timesPerMonth: 6, hourUTC: 17, minimumMinor: 12_00, stepMinor: 7, stepCount: 500},
	{merchant: "City Buses", categoryCode: "4131", channel: contactless, timesPerMonth: 6, hourUTC: 7, minimumMinor: 2_40},
	{merchant: "The Lantern Inn", categoryCode: "5813", channel: contactless, timesPerMonth: 4, hourUTC: 19, minimumMinor: 6_40, stepMinor: 20, stepCount: 100},
	{merchant: "Spin Records", categoryCode: "5735", channel: contactless, timesPerMonth: 1, hourUTC: 13, minimumMinor: 14_99, stepMinor: 100, stepCount: 15},
	{merchant: "ATM Park Street", categoryCode: "6011", channel: atm, timesPerMonth: 1, hourUTC: 12, minimumMinor: 20_00, stepMinor: 1000, stepCount: 3},
	{merchant: "Avon Water", categoryCode: "4900", channel: online, dayOfMonth: 3, hourUTC: 5, minimumMinor: 36_50},
	{merchant: "Reel Streaming", categoryCode: "5815", channel: online, dayOfMonth: 18, hourUTC: 5, minimumMinor: 8_99},
}
