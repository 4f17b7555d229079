package card

import "florin/server/internal/ledger"

// categoryRanges maps inclusive ranges of ISO 18245 merchant category codes. The first match
// wins, so a specific code precedes the broad range that contains it.
var categoryRanges = []struct {
	first, last string
	category    ledger.Category
}{
	{"5411", "5499", ledger.CategoryGroceries}, // supermarkets, butchers, bakeries
	{"5921", "5921", ledger.CategoryGroceries}, // wine and beer shops
	{"5811", "5814", ledger.CategoryEatingOut}, // caterers, restaurants, bars, fast food
	{"3000", "3999", ledger.CategoryTravel},    // named airlines, car rentals, hotels
	{"4411", "4411", ledger.CategoryTravel},    // cruises
	{"4511", "4723", ledger.CategoryTravel},    // airlines, airports, travel agencies
	{"7011", "7033", ledger.CategoryTravel},    // lodging, campsites
	{"7512", "7519", ledger.CategoryTravel},    // vehicle rental
	{"4011", "4131", ledger.CategoryTransport}, // rail, local transit, taxis, buses
	{"4784", "4789", ledger.CategoryTransport}, // tolls
	{"5511", "5599", ledger.CategoryTransport}, // vehicles, fuel, charging
	{"7523", "7549", ledger.CategoryTransport}, // parking, repairs
	{"4829", "4829", ledger.CategoryTransfers}, // money transfer
	{"4812", "4900", ledger.CategoryBills},     // telecommunications, utilities
	{"6300", "6513", ledger.CategoryBills},     // insurance, rent
	{"9211", "9399", ledger.CategoryBills},     // taxes, fines
	{"6010", "6011", ledger.CategoryCash},      // cash over the counter, ATMs
	{"5912", "5912", ledger.CategoryHealth},    // pharmacies
	{"8011", "8099", ledger.CategoryHealth},    // doctors, dentists, hospitals
	{"5815", "5818", ledger.CategoryLeisure},   // digital media, games
	{"7829", "7999", ledger.CategoryLeisure},   // cinemas, events, sports clubs
	{"5000", "5999", ledger.CategoryShopping},  // other retail
}

// findDefaultCategory maps a four-digit merchant category code to a spending category.
func findDefaultCategory(merchantCategoryCode string) ledger.Category {
	for _, codes := range categoryRanges {
		if codes.first <= merchantCategoryCode && merchantCategoryCode <= codes.last {
			return codes.category
		}
	}
	return ledger.CategoryOther
}
