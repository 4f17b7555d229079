import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useListCardsQuery } from '../../../api/endpoints/cards';
import type { Schema } from '../../../api/types';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { Banner } from '../../common';
import { type CardSwitch, isCardInUse } from '../cardRules';
import { useCardCommands } from '../hooks/useCardCommands';

interface Remedy {
  label: string;
  onPress: () => void;
}

interface DeclineNoticeProps {
  reason: Schema<'CardDeclineReason'>;
  cardId: string;
}

/** Explains a declined payment, with the action that lifts its cause while that cause lasts. */
export function DeclineNotice({ reason, cardId }: DeclineNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const commands = useCardCommands(cardId);
  const card = useListCardsQuery().data?.cards.find(
    (candidate) => candidate.id === cardId && isCardInUse(candidate)
  );

  function findSwitchRemedy(name: CardSwitch): Remedy | undefined {
    return card && !card[name]
      ? {
          label: t(`cards.switches.${name}.enable`),
          onPress: () => commands.enableSwitch(name),
        }
      : undefined;
  }

  function findRemedy(): Remedy | undefined {
    switch (reason) {
      case 'insufficient_funds':
        return {
          label: t('cards.remedies.topUp'),
          onPress: () => navigation.navigate('TopUp'),
        };
      case 'card_limit_exceeded':
        return (
          card && {
            label: t('cards.remedies.changeLimit'),
            onPress: () => navigation.navigate('CardLimit', { cardId }),
          }
        );
      case 'card_frozen':
        return card?.status === 'frozen'
          ? {
              label: t('cards.remedies.unfreeze'),
              onPress: commands.unfreezeCard,
            }
          : undefined;
      case 'challenge_declined':
      case 'challenge_expired':
        return card?.status === 'active'
          ? { label: t('cards.remedies.freeze'), onPress: commands.freezeCard }
          : undefined;
      case 'online_disabled':
        return findSwitchRemedy('onlineEnabled');
      case 'contactless_disabled':
        return findSwitchRemedy('contactlessEnabled');
      case 'atm_disabled':
        return findSwitchRemedy('atmEnabled');
      case 'card_inactive':
      case 'card_lost':
      case 'card_expired':
      case 'card_cancelled':
        return {
          label: t('cards.remedies.openCards'),
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Cards' }, { pop: true }),
        };
      case 'account_frozen':
      case 'account_closed':
      case 'merchant_cancelled':
        return undefined;
    }
  }

  return (
    <Banner
      tone="danger"
      title={t('cards.payment.nothingTaken')}
      message={t(`cards.declineReasons.${reason}`)}
      action={isOffline || commands.runningCommand ? undefined : findRemedy()}
    />
  );
}
