import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../theme';
import { formatCountdown } from '../../../utils/dates';
import { AppText, Hero } from '../../common';
import { useLockoutCountdown } from '../hooks/useLockout';

function LockoutCountdown() {
  const secondsLeft = useLockoutCountdown();
  return (
    <AppText variant="amount" align="center" role="timer">
      {formatCountdown(secondsLeft)}
    </AppText>
  );
}

export function LockoutNotice() {
  const { t } = useTranslation();
  useAnnouncement(t('lock.lockout.message'));

  return (
    <View style={styles.container}>
      <Hero
        icon={LockKeyhole}
        color="danger"
        title={t('lock.lockout.title')}
        description={t('lock.lockout.message')}
      />
      <View>
        <AppText variant="secondary" color="textMuted" align="center">
          {t('lock.lockout.countdown')}
        </AppText>
        <LockoutCountdown />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
});
