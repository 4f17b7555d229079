import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { spacing } from '../../../theme';
import { Button } from '../../common';
import { canSend, canTopUp } from '../accountActions';

export function QuickActions({ account }: { account: Schema<'Account'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const hasIcons = !useIsNarrow();
  const offlineHint = isOffline ? t('common.offline') : undefined;

  return (
    <View style={styles.actions}>
      <Button
        label={t('home.topUp')}
        variant="positive"
        icon={hasIcons ? Plus : undefined}
        disabled={isOffline || !canTopUp(account)}
        accessibilityHint={offlineHint}
        onPress={() => navigation.navigate('TopUp')}
        style={styles.button}
      />
      <Button
        label={t('home.send')}
        variant="outgoing"
        icon={hasIcons ? ArrowUpRight : undefined}
        disabled={isOffline || !canSend(account)}
        accessibilityHint={offlineHint}
        onPress={() => navigation.navigate('SendHub')}
        style={styles.button}
      />
      <Button
        label={t('home.cards')}
        variant="secondary"
        icon={hasIcons ? CreditCard : undefined}
        onPress={() => navigation.navigate('Tabs', { screen: 'Cards' })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: {
    minWidth: '30%',
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
});
