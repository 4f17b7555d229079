package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
)

const settlementTimeout = 5 * time.Minute

// waitUntilSettled waits for the servers to resolve every payout without help.
func waitUntilSettled(ctx context.Context, system *system) error {
	startTime := time.Now()
	err := retryUntilSuccess(ctx, settlementTimeout, func() error {
		var pendingCount int
		if err := system.db.Raw("SELECT count(*) FROM transfers WHERE status = 'submitted'").Scan(&pendingCount).Error; err != nil || pendingCount == 0 {
			return err
		}
		return fmt.Errorf("%d payouts are still pending", pendingCount)
	})
	if err == nil {
		fmt.Printf("last payout settled %.0f s after the last fault\n", time.Since(startTime).Seconds())
	}
	return err
}

type storedTransfer struct {
	ID         uuid.UUID
	Status     string
	DebitCount int
}

// verifier compares the clients' and the partner's records with the database.
type verifier struct {
	system                *system
	transfersByID         map[uuid.UUID]storedTransfer
	expectedBalancesMinor map[uuid.UUID]int64
	counts                map[string]int
	errs                  []error
}

func verifyOutcome(system *system, clients []*client) error {
	var storedTransfers []storedTransfer
	err := system.db.Raw(`SELECT transfers.id, transfers.status, count(debit.id) AS debit_count
		FROM transfers LEFT JOIN transactions AS debit ON debit.transfer_id = transfers.id AND debit.amount_minor < 0
		WHERE transfers.submitted_at IS NOT NULL GROUP BY transfers.id`).Scan(&storedTransfers).Error
	if err != nil {
		return fmt.Errorf("list transfers: %w", err)
	}
	v := &verifier{system: system, transfersByID: map[uuid.UUID]storedTransfer{}, expectedBalancesMinor: map[uuid.UUID]int64{}, counts: map[string]int{}}
	for _, transfer := range storedTransfers {
		v.transfersByID[transfer.ID] = transfer
	}

	for _, client := range clients {
		for _, attempt := range client.transfers {
			v.checkTransfer(attempt)
		}
		v.applyCardPayments(client)
	}
	v.checkBalances()
	mismatches, err := ledger.Reconcile(system.db)
	for _, mismatch := range mismatches {
		v.addViolation("ledger: %s", mismatch)
	}

	fmt.Printf("payments: %v\nviolations: %d\n", v.counts, len(v.errs))
	return errors.Join(append(v.errs, err)...)
}

func (v *verifier) addViolation(format string, args ...any) {
	v.errs = append(v.errs, fmt.Errorf(format, args...))
}

func (v *verifier) checkTransfer(attempt transferAttempt) {
	draft := attempt.draft
	stored, isStored := v.transfersByID[draft.ID]
	switch {
	case attempt.outcome == outcomeAcknowledged && isStored:
		v.counts["transfers acknowledged"]++
	case attempt.outcome == outcomeRefused && !isStored:
		v.counts["transfers refused"]++
	case attempt.outcome == outcomeUnknown && isStored:
		v.counts["transfers unanswered and sent"]++
	case attempt.outcome == outcomeUnknown:
		v.counts["transfers unanswered and not sent"]++
	default:
		v.addViolation("transfer id=%s has outcome=%d but is_stored=%t", draft.ID, attempt.outcome, isStored)
	}
	if isStored && stored.DebitCount != 1 {
		v.addViolation("transfer id=%s has %d debits", draft.ID, stored.DebitCount)
	}

	if draft.Type == apigen.TransferTypeBank {
		// Both statuses are empty for a payout that was never sent.
		payout, _ := v.system.partner.Transfers.GetPayout(draft.ID)
		if string(payout.Status) != stored.Status {
			v.addViolation("payout id=%s has status=%q, but %q at the partner", draft.ID, stored.Status, payout.Status)
		}
		v.counts["of the transfers, bank payouts"]++
	}
	if stored.Status != "completed" {
		return
	}
	v.expectedBalancesMinor[attempt.senderID] -= draft.AmountMinor + draft.FeeMinor
	if draft.RecipientUserID != nil {
		v.expectedBalancesMinor[*draft.RecipientUserID] += draft.AmountMinor
	}
}

// applyCardPayments repeats each unanswered authorization, as the partner would, and must get a decision.
func (v *verifier) applyCardPayments(client *client) {
	approvedPayments := client.approvedPayments
	for _, payment := range client.unansweredPayments {
		decision, err := v.system.partner.Cards.SendAuthorization(context.Background(), payment)
		if err != nil {
			v.addViolation("repeat payment id=%s: %w", payment.PaymentID, err)
		} else if decision.Status == apigen.CardPaymentDecisionStatusApproved {
			approvedPayments = append(approvedPayments, payment)
		}
	}
	for _, payment := range approvedPayments {
		v.expectedBalancesMinor[payment.UserID] -= payment.AmountMinor
	}
	v.counts["card payments approved"] += len(approvedPayments)
}

func (v *verifier) checkBalances() {
	for _, member := range v.system.members {
		account, err := ledger.GetAccount(v.system.db, member.UserID)
		if err != nil {
			v.addViolation("%w", err)
		} else if expectedMinor := openingBalanceMinor + v.expectedBalancesMinor[member.UserID]; account.BalanceMinor != expectedMinor {
			v.addViolation("account id=%s has balance_minor=%d, expected %d", account.ID, account.BalanceMinor, expectedMinor)
		}
	}
}
