package card_test

import (
	"context"
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/internal/card"
)

// refusingIssuer closes no card and counts the attempts.
type refusingIssuer struct {
	card.Issuer
	attemptCount int
}

func (i *refusingIssuer) CloseCard(context.Context, uuid.UUID) error {
	i.attemptCount++
	return errors.New("card cannot be closed")
}

func TestCloseEndedCards_TriesEveryCardWhenManyFail(t *testing.T) {
	f := newFixture(t, 0)
	require.NoError(t, f.DB.Exec(`INSERT INTO cards
		SELECT copy.* FROM cards, generate_series(1, 1001) AS number,
			jsonb_populate_record(cards, jsonb_build_object('id', md5(number::text), 'status', 'cancelled')) AS copy`).Error)
	issuer, service := &refusingIssuer{}, *f.App.Services.Cards
	service.Issuer = issuer

	require.Error(t, service.CloseEndedCards(t.Context()))

	assert.Equal(t, 1001, issuer.attemptCount)
}
