import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useListCardsQuery,
  useRestrictCardMutation,
} from '../../api/endpoints/cards';
import type { Schema } from '../../api/types';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useEnteredAmount } from '../../hooks/useEnteredAmount';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormat } from '../../hooks/useFormat';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';
import {
  AmountEntry,
  AppText,
  Button,
  ErrorState,
  OfflineBanner,
  Pill,
  Screen,
  SkeletonRows,
  useToast,
} from '../common';

export function CardLimitScreen({ route }: ScreenProps<'CardLimit'>) {
  const { t } = useTranslation();
  const { data, error, refetch } = useListCardsQuery();
  const card = data?.cards.find(({ id }) => id === route.params.cardId);

  if (data && card) {
    return <CardLimitForm card={card} cardList={data} />;
  }
  return (
    <Screen title={t('cards.limit.title')}>
      {data || error ? (
        <ErrorState
          error={error ?? { code: 'card_status_conflict' }}
          onRetry={refetch}
        />
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}

interface CardLimitFormProps {
  card: Schema<'Card'>;
  cardList: Schema<'CardList'>;
}

function CardLimitForm({ card, cardList }: CardLimitFormProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const showToast = useToast();
  const describeError = useErrorMessage();
  const isOffline = useIsOffline();
  const { sendConfirmed } = useConfirmation();
  const [restrictCard] = useRestrictCardMutation();
  const { hasAmount, getAmountMinor, setAmountMinor } = useEnteredAmount();
  const [isBelowSpent, setIsBelowSpent] = useState(false);
  const [errorText, setErrorText] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);
  const { currency, minimumLimitMinor, maximumLimitMinor } = cardList;

  function formatAmount(amountMinor: number) {
    return format.money(amountMinor, currency, { trimZeroFraction: true });
  }

  /** Resolves to false when the member cancels the confirmation. */
  async function sendLimit(limitMinor: number) {
    const change = { limitMonthlyMinor: limitMinor };
    if (limitMinor <= card.limitMonthlyMinor) {
      await restrictCard({ cardId: card.id, change }).unwrap();
      return true;
    }
    const outcome = await sendConfirmed({
      request: { method: 'PATCH', path: `/cards/${card.id}`, body: change },
      reason: t('cards.prompts.raiseLimit', {
        limit: formatAmount(limitMinor),
      }),
      invalidates: ['Card'],
    });
    return outcome.status === 'sent';
  }

  async function handleSave() {
    const limitMinor = getAmountMinor();
    if (limitMinor < minimumLimitMinor || limitMinor > maximumLimitMinor) {
      setErrorText(
        t('cards.limit.range', {
          minimum: formatAmount(minimumLimitMinor),
          maximum: formatAmount(maximumLimitMinor),
        })
      );
      return;
    }
    setIsSaving(true);
    try {
      if (await sendLimit(limitMinor)) {
        showToast(t('cards.toasts.limit', { limit: formatAmount(limitMinor) }));
        navigation.goBack();
      }
    } catch (error) {
      setErrorText(describeError(error));
    } finally {
      setIsSaving(false);
    }
  }

  function handleChange(amountMinor: number) {
    setAmountMinor(amountMinor);
    setIsBelowSpent(amountMinor > 0 && amountMinor <= card.spentThisMonthMinor);
    setErrorText(undefined);
  }

  return (
    <Screen
      title={t('cards.limit.title')}
      footer={
        <Button
          label={t('cards.limit.save')}
          onPress={handleSave}
          busy={isSaving}
          disabled={isOffline || !hasAmount}
        />
      }
    >
      <OfflineBanner />
      <AmountEntry
        currency={currency}
        onChange={handleChange}
        error={errorText}
        caption={t('cards.limit.current', {
          limit: formatAmount(card.limitMonthlyMinor),
        })}
        badge={
          <Pill
            color={isBelowSpent ? 'warning' : 'accent'}
            label={t('cards.limit.spent', {
              spent: format.money(card.spentThisMonthMinor, currency),
            })}
          />
        }
        accessory={
          <AppText variant="secondary" color="textMuted" align="center">
            {t('cards.limit.explanation')}
          </AppText>
        }
      />
    </Screen>
  );
}
