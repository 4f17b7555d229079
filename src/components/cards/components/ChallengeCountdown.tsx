import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useCountdown } from '../../../hooks/useCountdown';
import { COMPACT_WINDOW_HEIGHT, spacing } from '../../../theme';
import { formatCountdown } from '../../../utils/dates';
import { AppText, IconBadge, ProgressRing } from '../../common';

const WARNING_SEC = 60;

interface ChallengeCountdownProps {
  challenge: Schema<'Challenge'>;
  onElapsed: () => void;
}

export function ChallengeCountdown({
  challenge: { createdAt, expiresAt },
  onElapsed,
}: ChallengeCountdownProps) {
  const { t } = useTranslation();
  const hasRing = useWindowDimensions().height >= COMPACT_WINDOW_HEIGHT;
  const remainingSec = useCountdown(expiresAt);
  const totalSec = (Date.parse(expiresAt) - Date.parse(createdAt)) / 1000;
  const hasElapsed = remainingSec === 0;
  const isEnding = remainingSec <= WARNING_SEC;
  const color = isEnding ? 'warning' : 'accent';

  useEffect(() => {
    if (hasElapsed) {
      onElapsed();
    }
  }, [hasElapsed, onElapsed]);

  return (
    <View style={[styles.countdown, hasRing && styles.withRing]}>
      {hasRing && (
        <ProgressRing
          progress={remainingSec / totalSec}
          size={112}
          color={color}
        >
          <IconBadge icon={ShieldCheck} color={color} size={88} />
        </ProgressRing>
      )}
      <AppText
        role="timer"
        variant="secondary"
        color={isEnding ? 'warning' : 'textMuted'}
        tabular
      >
        {t('cards.challenge.expiresIn', {
          time: formatCountdown(remainingSec),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'center', gap: spacing.md },
  withRing: { paddingTop: spacing.lg },
});
