import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetClosureQuery } from '../../../api/endpoints/accountClosure';
import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { Banner, Button, Hero, ListRow, Panel, Screen } from '../../common';
import { ClosureNotices } from './ClosureNotices';

interface ClosingProgressProps {
  closure: Schema<'Closure'>;
}

const POLL_INTERVAL_MS = 10_000;

const STAGE_STYLES = {
  done: { icon: Check, color: 'positive' },
  current: { icon: Clock, color: 'warning' },
  upcoming: { icon: Minus, color: 'textMuted' },
} as const;

function StageRow({
  title,
  hint,
  state,
}: {
  title: string;
  hint?: string;
  state: keyof typeof STAGE_STYLES;
}) {
  const { t } = useTranslation();
  const label = [title, t(`accountClosure.progress.states.${state}`), hint]
    .filter(Boolean)
    .join(', ');
  return (
    <View accessible role="listitem" aria-label={label}>
      <ListRow
        {...STAGE_STYLES[state]}
        iconSize={32}
        title={title}
        subtitle={hint}
      />
    </View>
  );
}

export function ClosingProgress({ closure }: ClosingProgressProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  // Covers networks that block the WebSocket.
  useGetClosureQuery(undefined, {
    pollingInterval: isOffline ? 0 : POLL_INTERVAL_MS,
  });

  const { step, payout, currency, balanceMinor } = closure;
  const needsBeneficiary = step === 'awaiting_beneficiary';
  const needsAction = needsBeneficiary || step === 'awaiting_repayment';
  const isAtPayout = needsBeneficiary || step === 'paying_out';
  const payoutHint =
    payout?.status === 'pending'
      ? t('accountClosure.progress.payoutHint', {
          amount: format.money(payout.amountMinor, currency),
          name: payout.beneficiaryName,
        })
      : undefined;

  return (
    <Screen
      title={t('accountClosure.close.title')}
      footer={
        needsBeneficiary ? (
          <Button
            label={t('accountClosure.close.chooseBank')}
            disabled={isOffline}
            onPress={() => navigation.navigate('ClosingPayout')}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        )
      }
    >
      <Hero
        icon={Hourglass}
        color={needsAction ? 'warning' : 'accent'}
        title={t(
          needsAction
            ? 'accountClosure.progress.actionHeadline'
            : 'accountClosure.progress.headline'
        )}
        description={
          needsAction ? undefined : t('accountClosure.progress.description')
        }
      />
      {needsBeneficiary && (
        <Banner
          tone="warning"
          message={t(
            payout?.status === 'failed'
              ? 'accountClosure.progress.payoutFailed'
              : 'accountClosure.progress.beneficiaryNeeded',
            {
              amount: format.money(balanceMinor, currency),
              name: payout?.beneficiaryName,
            }
          )}
        />
      )}
      <ClosureNotices closure={closure} />
      <Panel>
        <View role="list">
          <StageRow title={t('accountClosure.progress.cards')} state="done" />
          <StageRow
            title={t('accountClosure.progress.pending')}
            hint={
              step === 'awaiting_pending_items'
                ? t('accountClosure.progress.pendingHint')
                : undefined
            }
            state={isAtPayout ? 'done' : 'current'}
          />
          <StageRow
            title={t('accountClosure.progress.payout')}
            hint={payoutHint}
            state={isAtPayout ? 'current' : 'upcoming'}
          />
          <StageRow
            title={t('accountClosure.progress.closed')}
            state="upcoming"
          />
        </View>
      </Panel>
    </Screen>
  );
}
