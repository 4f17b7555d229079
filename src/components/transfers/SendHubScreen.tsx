import { useTranslation } from 'react-i18next';

import { useGetLimitsQuery } from '../../api/endpoints/settings';
import type { Schema } from '../../api/types';
import { useAccountCurrency } from '../../hooks/useAccountCurrency';
import { useFormat } from '../../hooks/useFormat';
import { useHome } from '../../hooks/useHome';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { ScreenProps } from '../../navigation/types';
import { Banner, ListRow, OfflineBanner, Panel, Screen } from '../common';
import { RecentPayees } from './components/RecentPayees';
import { UnresolvedTransferBanner } from './components/UnresolvedTransferBanner';
import { useUnresolvedTransferStore } from './hooks/useUnresolvedTransferStore';
import { TRANSFER_TYPE_STYLES } from './transferTypes';

const CHOICES = [
  { type: 'member', route: 'MemberSearch' },
  { type: 'bank', route: 'BankRecipients' },
  { type: 'phone', route: 'PhoneNumber' },
  { type: 'world', route: 'WorldDestination' },
] as const;

export function SendHubScreen({ navigation }: ScreenProps<'SendHub'>) {
  const { t } = useTranslation();
  const { home } = useHome();
  const isOffline = useIsOffline();
  const unresolvedDraft = useStoredValue(useUnresolvedTransferStore());
  const subtitles = useChoiceSubtitles();
  const isFrozen = home?.account.status === 'frozen';
  const isDisabled = isOffline || isFrozen;

  return (
    <Screen title={t('transfers.hub.title')} leading="close">
      <OfflineBanner />
      {isFrozen && (
        <Banner tone="warning" message={t('errors.account_frozen')} />
      )}
      {unresolvedDraft && <UnresolvedTransferBanner draft={unresolvedDraft} />}
      <RecentPayees disabled={isDisabled} />
      {CHOICES.map(({ type, route }) => (
        <Panel key={type}>
          <ListRow
            {...TRANSFER_TYPE_STYLES[type]}
            title={t(`transfers.types.${type}`)}
            subtitle={subtitles[type]}
            disabled={isDisabled}
            onPress={() => navigation.navigate(route)}
          />
        </Panel>
      ))}
    </Screen>
  );
}

function useChoiceSubtitles(): Record<Schema<'TransferType'>, string> {
  const { t } = useTranslation();
  const format = useFormat();
  const currency = useAccountCurrency();
  const { data: limits } = useGetLimitsQuery();
  const subtitles = {
    member: t('transfers.hub.member'),
    bank: t(`transfers.hub.bank.${currency}`),
    phone: t('transfers.hub.phone'),
    world: t('transfers.hub.world'),
  };
  if (!limits) {
    return subtitles;
  }

  const { fees, usage } = limits;
  const formatFee = (feeMinor: number) =>
    format.money(feeMinor, currency, { trimZeroFraction: true });
  const freeCount = usage.freeTransfersLimit - usage.freeTransfersUsed;
  return {
    ...subtitles,
    member:
      freeCount > 0
        ? t('transfers.hub.memberFree', { count: freeCount })
        : t('transfers.hub.memberFee', {
            fee: formatFee(fees.memberTransferMinor),
          }),
    world: t('transfers.hub.worldFee', {
      fee: formatFee(fees.worldMinimumMinor),
    }),
  };
}
