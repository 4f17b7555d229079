import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateTransactionCategoryMutation } from '../../../api/endpoints/transaction';
import type { Schema } from '../../../api/types';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useIsOffline } from '../../../hooks/useIsOffline';
import {
  Banner,
  Button,
  OfflineBanner,
  Panel,
  Sheet,
  SPENDING_CATEGORIES,
  SwitchRow,
  useToast,
} from '../../common';
import { CategoryGrid } from './CategoryGrid';

const INCOMING_CATEGORIES = ['income', 'transfers', 'other'] as const;
const INCOMING_KINDS: Schema<'Transaction'>['kind'][] = [
  'topup',
  'p2p_in',
  'bank_in',
];

interface CategorySheetProps {
  transaction: Schema<'Transaction'>;
  onClose: () => void;
}

/** Open while it is mounted, so each opening starts from the saved category. */
export function CategorySheet({ transaction, onClose }: CategorySheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const describeError = useErrorMessage();
  const isOffline = useIsOffline();
  const [category, setCategory] = useState(transaction.category);
  const [alwaysForMerchant, setAlwaysForMerchant] = useState(false);
  const [updateCategory, { error, isLoading }] =
    useUpdateTransactionCategoryMutation();
  const hasChanges = category !== transaction.category || alwaysForMerchant;

  async function saveCategory() {
    const result = await updateCategory({
      transactionId: transaction.id,
      category,
      alwaysForMerchant,
    });
    if (result.data) {
      onClose();
      showToast(t('transaction.categorySheet.saved'));
    }
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('transaction.categorySheet.title')}
      footer={
        <>
          <OfflineBanner />
          {error && !isOffline ? (
            <Banner tone="danger" message={describeError(error)} />
          ) : null}
          <Button
            label={t('common.save')}
            disabled={!hasChanges || isOffline}
            busy={isLoading}
            onPress={saveCategory}
          />
        </>
      }
    >
      <CategoryGrid
        categories={
          INCOMING_KINDS.includes(transaction.kind)
            ? INCOMING_CATEGORIES
            : SPENDING_CATEGORIES
        }
        value={category}
        onChange={setCategory}
      />
      {transaction.kind === 'card' && (
        <Panel>
          <SwitchRow
            title={t('transaction.categorySheet.always')}
            subtitle={t('transaction.categorySheet.alwaysDetail', {
              merchant: transaction.counterparty,
            })}
            value={alwaysForMerchant}
            onValueChange={setAlwaysForMerchant}
          />
        </Panel>
      )}
    </Sheet>
  );
}
