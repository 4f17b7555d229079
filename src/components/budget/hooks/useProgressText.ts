import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';

type Progress = Schema<'BudgetProgress'>;

export function useProgressText(currency: Schema<'Currency'>) {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    /** "€57.60 left" or "€12.00 over". */
    describeRemaining: ({ remainingMinor }: Progress) =>
      t(remainingMinor < 0 ? 'budget.over' : 'budget.left', {
        amount: format.money(Math.abs(remainingMinor), currency),
      }),
    /** "of €500". */
    describeLimit: ({ limitMinor }: Progress) =>
      t('budget.ofLimit', {
        amount: format.money(limitMinor, currency, { trimZeroFraction: true }),
      }),
  };
}
