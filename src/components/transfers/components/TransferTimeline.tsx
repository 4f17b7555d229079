import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { colors, spacing } from '../../../theme';
import { AppText, IconBadge, Panel } from '../../common';

interface TransferTimelineProps {
  transfer: Schema<'Transfer'>;
}

const STEP_STYLES = {
  sent: { icon: Check, color: 'positive' },
  processing: { icon: Clock, color: 'warning' },
  delivered: { icon: Check, color: 'positive' },
  rejected: { icon: X, color: 'danger' },
  returned: { icon: Undo2, color: 'danger' },
  refunded: { icon: Check, color: 'accent' },
} as const;

interface Step {
  name: keyof typeof STEP_STYLES;
  /** Undefined for the step in progress. */
  time?: string;
}

function listSteps(transfer: Schema<'Transfer'>): Step[] {
  const steps: Step[] = [{ name: 'sent', time: transfer.submittedAt }];
  if (transfer.status === 'submitted') {
    steps.push({ name: 'processing' });
  }
  if (transfer.completedAt) {
    steps.push({ name: 'delivered', time: transfer.completedAt });
  }
  if (transfer.failedAt) {
    const name =
      transfer.failureReason === 'returned' ? 'returned' : 'rejected';
    steps.push(
      { name, time: transfer.failedAt },
      { name: 'refunded', time: transfer.failedAt }
    );
  }
  return steps;
}

export function TransferTimeline({ transfer }: TransferTimelineProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const steps = listSteps(transfer);
  const total = format.money(transfer.totalMinor, transfer.sendCurrency);

  return (
    <Panel padded>
      <View role="list" aria-label={t('transfers.timeline.title')}>
        {steps.map(({ name, time }, index) => {
          const isLast = index === steps.length - 1;
          return (
            <View key={name} role="listitem" style={styles.step}>
              <View style={styles.track}>
                <IconBadge {...STEP_STYLES[name]} size={28} />
                {!isLast && <View style={styles.connector} />}
              </View>
              <View style={[styles.text, !isLast && styles.textWithGap]}>
                <AppText variant="bodyStrong">
                  {t(`transfers.timeline.${transfer.type}.${name}`, { total })}
                </AppText>
                <AppText variant="secondary" color="textMuted">
                  {time
                    ? format.dayTime(time)
                    : t(`transfers.arrivals.${transfer.type}`)}
                </AppText>
              </View>
            </View>
          );
        })}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: spacing.xs,
    borderRadius: 1,
    backgroundColor: colors.border,
  },
  text: { flex: 1, paddingTop: 2 },
  textWithGap: { paddingBottom: spacing.lg },
});
