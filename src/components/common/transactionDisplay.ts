import type { TFunction } from 'i18next';

import type { Schema } from '../../api/types';
import { common } from '../../locales/en/common';
import type { ColorName } from '../../theme';

type Transaction = Schema<'Transaction'>;

function isKnownFailureReason(
  reason: string
): reason is keyof typeof common.failureReasons {
  return reason in common.failureReasons;
}

/** The counterparty of a top-up is only a masked card number, so its title is its kind. */
export function translateTitle(
  t: TFunction,
  { kind, counterparty }: Transaction
): string {
  return kind === 'topup' ? t('common.topUp') : counterparty;
}

/** A failed card operation is "Declined"; any other failure is "Failed". */
export function translateStatus(
  t: TFunction,
  { status, kind }: Transaction
): string {
  const isDeclined =
    status === 'failed' && ['card', 'atm', 'topup'].includes(kind);
  return t(`common.statuses.${isDeclined ? 'declined' : status}`);
}

/** Returns undefined for a reason that this version of the app does not know. */
export function translateFailureReason(
  t: TFunction,
  { failureReason = '' }: Transaction
): string | undefined {
  return isKnownFailureReason(failureReason)
    ? t(`common.failureReasons.${failureReason}`)
    : undefined;
}

/** Money that did not move is shown without a sign and struck through. */
export function getAmountDisplay({ amountMinor, status }: Transaction): {
  amountMinor: number;
  showPlus: boolean;
  color: ColorName;
  struckThrough: boolean;
} {
  if (status === 'failed' || status === 'reversed') {
    return {
      amountMinor: Math.abs(amountMinor),
      showPlus: false,
      color: 'textMuted',
      struckThrough: true,
    };
  }
  const settledColor = amountMinor > 0 ? 'positive' : 'textPrimary';
  return {
    amountMinor,
    showPlus: true,
    color: status === 'pending' ? 'textMuted' : settledColor,
    struckThrough: false,
  };
}
