package httpapi

import (
	"context"

	openapitypes "github.com/oapi-codegen/runtime/types"

	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/offboarding"
	"florin/server/internal/transfer"
)

var closurePayoutStatuses = map[transfer.Status]apigen.ClosurePayoutStatus{
	transfer.StatusSubmitted: apigen.ClosurePayoutStatusPending,
	transfer.StatusCompleted: apigen.ClosurePayoutStatusCompleted,
	transfer.StatusFailed:    apigen.ClosurePayoutStatusFailed,
}

// ExportUserData implements GET /data-export.
func (h *Handlers) ExportUserData(ctx context.Context, _ apigen.ExportUserDataRequestObject) (apigen.ExportUserDataResponseObject, error) {
	sections, err := h.Offboarding.ExportData(ctx, getPrincipal(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return apigen.ExportUserData200JSONResponse{ExportedAt: h.Clock.Now(), Data: sections}, nil
}

// GetClosure implements GET /closure.
func (h *Handlers) GetClosure(ctx context.Context, _ apigen.GetClosureRequestObject) (apigen.GetClosureResponseObject, error) {
	closure, err := h.loadClosure(ctx)
	if err != nil {
		return nil, err
	}
	return apigen.GetClosure200JSONResponse(closure), nil
}

// CloseAccount implements POST /closure.
func (h *Handlers) CloseAccount(ctx context.Context, request apigen.CloseAccountRequestObject) (apigen.CloseAccountResponseObject, error) {
	if err := h.Offboarding.CloseAccount(ctx, getPrincipal(ctx).UserID, request.Body.BeneficiaryID); err != nil {
		return nil, err
	}
	closure, err := h.loadClosure(ctx)
	if err != nil {
		return nil, err
	}
	return apigen.CloseAccount200JSONResponse(closure), nil
}

// RequestDeletion implements POST /deletion.
func (h *Handlers) RequestDeletion(ctx context.Context, _ apigen.RequestDeletionRequestObject) (apigen.RequestDeletionResponseObject, error) {
	principal := getPrincipal(ctx)
	state, err := h.Offboarding.RequestDeletion(ctx, principal.UserID, principal.IsConfirmed)
	if err != nil {
		return nil, err
	}
	return apigen.RequestDeletion200JSONResponse(toDeletion(state)), nil
}

func (h *Handlers) loadClosure(ctx context.Context) (apigen.Closure, error) {
	state, err := offboarding.GetState(h.DB.WithContext(ctx), getPrincipal(ctx).UserID)
	if err != nil {
		return apigen.Closure{}, err
	}
	account := valueOrZero(state.Account)
	closure := apigen.Closure{
		Step:            apigen.ClosureStep(state.GetStep()),
		Currency:        apigen.Currency(state.User.Currency),
		BalanceMinor:    account.BalanceMinor,
		OwedMinor:       account.OwedMinor,
		PayableMinor:    account.PayableMinor,
		HasPendingItems: state.HasPendingItems,
		ClosedAt:        state.Closure.ClosedAt,
		RetainedUntil:   openapitypes.Date{Time: state.GetRetentionEnd(h.Clock.Now())},
	}
	if payout := state.Payout; payout != nil {
		closure.Payout = &apigen.ClosurePayout{AmountMinor: payout.AmountMinor, BeneficiaryName: payout.Payee.Name, Status: closurePayoutStatuses[payout.Status]}
	}
	if state.User.DeletionRequestedAt != nil {
		closure.Deletion = new(toDeletion(state))
	}
	return closure, nil
}

func toDeletion(state *offboarding.State) apigen.Deletion {
	return apigen.Deletion{
		DeletionRequestedAt: *state.User.DeletionRequestedAt,
		ErasureDate:         openapitypes.Date{Time: valueOrZero(state.Closure.ErasureDueAt)},
		RetainedUntil:       omitZero(openapitypes.Date{Time: valueOrZero(state.Closure.PurgeDueAt)}),
	}
}
