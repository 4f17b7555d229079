package ledger

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func FuzzParseCursor_AcceptsOnlyPositionsThatRoundTrip(f *testing.F) {
	f.Add("1799748000000000_0194e1a0-0000-7000-8000-000000000000")
	f.Add("-144115188075855872_0194e1a0-0000-7000-8000-000000000000")
	f.Fuzz(func(t *testing.T, cursor string) {
		position, err := parseCursor(cursor)
		if err != nil || position == nil {
			return
		}
		reparsed, err := parseCursor(formatCursor(Transaction{CreatedAt: position.createdAt, ID: position.id}))
		require.NoError(t, err)
		assert.Equal(t, position, reparsed)
	})
}

func FuzzParseAmountRange_StaysWithinOneMajorUnit(f *testing.F) {
	f.Add("€1,850.5")
	f.Add("9999999999")
	f.Fuzz(func(t *testing.T, query string) {
		if amounts, isAmount := parseAmountRange(FoldText(query)); isAmount {
			assert.GreaterOrEqual(t, amounts.minimumMinor, int64(0))
			assert.LessOrEqual(t, amounts.minimumMinor, amounts.maximumMinor)
			assert.Equal(t, amounts.minimumMinor/100, amounts.maximumMinor/100)
		}
	})
}
