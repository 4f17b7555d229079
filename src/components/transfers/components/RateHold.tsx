import Lock from 'lucide-react-native/icons/lock';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCountdown } from '../../../hooks/useCountdown';
import { spacing } from '../../../theme';
import { AppText, Icon, ProgressBar } from '../../common';

interface RateHoldProps {
  expiresAt: string;
  /** Set once the deadline has passed here or on the server. */
  isExpired: boolean;
}

const FULL_BAR_SEC = 60;
const WARNING_SEC = 10;

/** Counts down a held rate. Only this component renders on each tick. */
export function RateHold({ expiresAt, isExpired }: RateHoldProps) {
  const { t } = useTranslation();
  const countdownSec = useCountdown(expiresAt);
  const remainingSec = isExpired ? 0 : Math.min(countdownSec, FULL_BAR_SEC);
  const label = isExpired
    ? t('transfers.world.expired')
    : t('transfers.world.held', { seconds: remainingSec });
  const textColor = isExpired ? 'warning' : 'textMuted';

  useAnnouncement(isExpired ? label : undefined);

  return (
    <View style={styles.container}>
      <View style={styles.label}>
        <Icon icon={isExpired ? TimerOff : Lock} size={16} color={textColor} />
        <AppText
          variant="secondary"
          color={textColor}
          tabular
          style={styles.text}
        >
          {label}
        </AppText>
      </View>
      <ProgressBar
        label={label}
        progress={remainingSec / FULL_BAR_SEC}
        color={remainingSec > WARNING_SEC ? 'accent' : 'warning'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.xs },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
