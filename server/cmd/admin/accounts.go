package main

import (
	"context"
	"fmt"
	"strconv"

	"gorm.io/gorm"

	"florin/server/internal/audit"
	"florin/server/internal/ledger"
	"florin/server/internal/notification"
)

func (t *tool) freezeAccount(ctx context.Context, args []string) error {
	return t.changeAccount(ctx, args[0], audit.ActionFreezeAccount, args[1], func(tx *gorm.DB, account *ledger.Account) error {
		return changeStatus(tx, account, ledger.AccountActive, ledger.AccountFrozen)
	})
}

func (t *tool) unfreezeAccount(ctx context.Context, args []string) error {
	return t.changeAccount(ctx, args[0], audit.ActionUnfreezeAccount, args[1], func(tx *gorm.DB, account *ledger.Account) error {
		return changeStatus(tx, account, ledger.AccountFrozen, ledger.AccountActive)
	})
}

func (t *tool) listPayables(context.Context, []string) error {
	accounts, err := ledger.ListPayableAccounts(t.db, maxListedCount)
	if err != nil {
		return err
	}
	rows := [][]any{{"USER ID", "AMOUNT MINOR", "CURRENCY", "NAME"}}
	for _, account := range accounts {
		rows = append(rows, []any{account.ID, account.PayableMinor, account.Currency, account.HolderName})
	}
	return writeTable(t.output, rows)
}

// settlePayable takes the amount that the operator paid, because another refund may have arrived since list-payables.
func (t *tool) settlePayable(ctx context.Context, args []string) error {
	amountMinor, err := strconv.ParseInt(args[1], 10, 64)
	if err != nil || amountMinor <= 0 {
		return fmt.Errorf("amount-minor=%q is not a positive integer", args[1])
	}
	detail := fmt.Sprintf("amount_minor=%d reference=%s", amountMinor, args[2])
	return t.changeAccount(ctx, args[0], audit.ActionSettlePayable, detail, func(tx *gorm.DB, account *ledger.Account) error {
		if account.PayableMinor != amountMinor {
			return fmt.Errorf("account has payable_minor=%d, expected %d", account.PayableMinor, amountMinor)
		}
		return ledger.SettlePayable(tx, account, t.clock.Now())
	})
}

// changeAccount runs change on the locked account, records it in the same transaction, and refreshes the member's app.
func (t *tool) changeAccount(ctx context.Context, userIDText string, action audit.Action, detail string, change func(*gorm.DB, *ledger.Account) error) error {
	userID, err := parseUserID(userIDText)
	if err != nil {
		return err
	}
	return t.runWithNotifications(ctx, func(notifications *notification.Service) error {
		err := t.db.Transaction(func(tx *gorm.DB) error {
			account, err := ledger.LockAccount(tx, userID)
			if err != nil {
				return err
			}
			if err := change(tx, account); err != nil {
				return err
			}
			return t.addAuditRecord(tx, action, &userID, detail)
		})
		if err != nil {
			return err
		}
		notifications.Publish(ctx, userID, notification.Event{Type: notification.EventAccountChanged})
		return t.printLine("completed action=%s user_id=%s", action, userID)
	})
}

func changeStatus(tx *gorm.DB, account *ledger.Account, expectedStatus, newStatus ledger.AccountStatus) error {
	if account.Status != expectedStatus {
		return fmt.Errorf("account has status=%s, expected %s", account.Status, expectedStatus)
	}
	return ledger.SetAccountStatus(tx, account, newStatus)
}
