import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useRemoveBudgetLimitMutation,
  useSetBudgetLimitMutation,
} from '../../api/endpoints/budget';
import { useEnteredAmount } from '../../hooks/useEnteredAmount';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormat } from '../../hooks/useFormat';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLanguage } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/types';
import { formatAmountInput } from '../../utils/amountInput';
import {
  AmountEntry,
  Button,
  ConfirmSheet,
  IconButton,
  OfflineBanner,
  Screen,
  useToast,
} from '../common';

export function BudgetLimitScreen({
  navigation,
  route,
}: ScreenProps<'BudgetLimit'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const describeError = useErrorMessage();
  const { scope, currency, spentMinor, limitMinor } = route.params;
  const [setLimit, saving] = useSetBudgetLimitMutation();
  const [removeLimit, removal] = useRemoveBudgetLimitMutation();
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const { hasAmount, getAmountMinor, setAmountMinor } = useEnteredAmount();

  function changeAmount(amountMinor: number) {
    setAmountMinor(amountMinor);
    if (saving.isError) {
      saving.reset();
    }
  }

  async function saveBudget() {
    const { error } = await setLimit({
      scope,
      amountMinor: getAmountMinor(),
    });
    if (!error) {
      showToast(t('budget.saved'));
      navigation.goBack();
    }
  }

  async function removeBudget() {
    const { error } = await removeLimit(scope);
    if (!error) {
      showToast(t('budget.removed'));
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={
        scope === 'overall'
          ? t('budget.overallTitle')
          : t('budget.categoryTitle', {
              category: t(`common.categories.${scope}`),
            })
      }
      headerRight={
        limitMinor !== undefined && (
          <IconButton
            icon={Trash}
            size={22}
            label={t('budget.remove')}
            disabled={isOffline}
            onPress={() => setIsRemovalOpen(true)}
          />
        )
      }
      footer={
        <Button
          label={t('budget.save')}
          disabled={!hasAmount || isOffline}
          busy={saving.isLoading}
          onPress={saveBudget}
        />
      }
    >
      <OfflineBanner />
      <AmountEntry
        currency={currency}
        initialText={limitMinor ? formatAmountInput(limitMinor, language) : ''}
        onChange={changeAmount}
        caption={t('budget.limitCaption', {
          amount: format.money(spentMinor, currency),
        })}
        error={saving.error && describeError(saving.error)}
      />
      <ConfirmSheet
        visible={isRemovalOpen}
        onClose={() => setIsRemovalOpen(false)}
        icon={Trash}
        title={t('budget.removeTitle')}
        message={t('budget.removeMessage')}
        confirmLabel={t('budget.remove')}
        onConfirm={removeBudget}
        destructive
        busy={removal.isLoading}
        error={removal.error && describeError(removal.error)}
      />
    </Screen>
  );
}
