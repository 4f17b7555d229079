import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { ActionButton, AppText, useCopy } from '../../common';
import { useCardCommands } from '../hooks/useCardCommands';
import { type CardReveal, REVEAL_DURATION_SEC } from '../hooks/useCardReveal';

interface CardActionsProps {
  card: Schema<'Card'>;
  reveal: CardReveal;
}

export function CardActions({ card, reveal }: CardActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const copyText = useCopy();
  const { runningCommand, freezeCard, unfreezeCard } = useCardCommands(card.id);
  const isFrozen = card.status === 'frozen';
  const { details } = reveal;

  if (details) {
    return (
      <>
        <View style={styles.row}>
          <ActionButton
            icon={EyeOff}
            label={t('cards.actions.hideDetails')}
            onPress={reveal.hideDetails}
          />
          <ActionButton
            icon={Copy}
            label={t('cards.actions.copyNumber')}
            onPress={() => copyText(details.number)}
          />
          <ActionButton
            icon={Copy}
            label={t('cards.actions.copyCvv')}
            onPress={() => copyText(details.cvv)}
          />
        </View>
        <AppText variant="secondary" color="textMuted" align="center">
          {t('cards.details.hideNotice', { seconds: REVEAL_DURATION_SEC })}
        </AppText>
      </>
    );
  }

  return (
    <View style={styles.row}>
      <ActionButton
        icon={Eye}
        label={t('cards.actions.showDetails')}
        onPress={reveal.showDetails}
        busy={reveal.isLoading}
        disabled={isOffline}
      />
      <ActionButton
        icon={isFrozen ? Sun : Snowflake}
        color={isFrozen ? 'warning' : 'accent'}
        label={t(isFrozen ? 'cards.actions.unfreeze' : 'cards.actions.freeze')}
        onPress={isFrozen ? unfreezeCard : freezeCard}
        busy={runningCommand !== undefined}
        disabled={isOffline}
      />
      <ActionButton
        icon={Gauge}
        label={t('cards.actions.limits')}
        onPress={() => navigation.navigate('CardLimit', { cardId: card.id })}
        disabled={isOffline}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around' },
});
