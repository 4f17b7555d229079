import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { AppText, ListRow, Panel, SectionHeader } from '../../common';

const BASIS_POINTS_PER_PERCENT = 100;

interface FeeRowProps {
  title: string;
  subtitle?: string;
  /** Omitted when the service is free. */
  price?: string;
}

function FeeRow({ title, subtitle, price }: FeeRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <AppText
          variant="bodyStrong"
          color={price ? 'textPrimary' : 'positive'}
          tabular
        >
          {price ?? t('settings.limits.free')}
        </AppText>
      }
    />
  );
}

export function FeeList({
  limits: { currency, fees, usage },
}: {
  limits: Schema<'Limits'>;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const formatFee = (feeMinor: number) =>
    format.money(feeMinor, currency, { trimZeroFraction: true });
  const describeAllowance = (count: number) =>
    count > 0 ? t('settings.limits.afterFree', { count }) : undefined;
  const worldPercent = format.decimal(
    String(fees.worldBasisPoints / BASIS_POINTS_PER_PERCENT)
  );

  return (
    <>
      <SectionHeader title={t('settings.limits.fees')} />
      <Panel>
        <FeeRow title={t('settings.limits.accountAndCard')} />
        <FeeRow title={t('settings.limits.addingMoney')} />
        <FeeRow title={t('settings.limits.bankTransfer')} />
        <FeeRow
          title={t('settings.limits.memberTransfer')}
          subtitle={describeAllowance(usage.freeTransfersLimit)}
          price={formatFee(fees.memberTransferMinor)}
        />
        <FeeRow
          title={t('settings.limits.atmWithdrawal')}
          subtitle={describeAllowance(usage.freeAtmWithdrawalsLimit)}
          price={formatFee(fees.atmWithdrawalMinor)}
        />
        <FeeRow
          title={t('settings.limits.worldTransfer')}
          subtitle={t('settings.limits.worldMinimum', {
            amount: formatFee(fees.worldMinimumMinor),
          })}
          price={t('settings.limits.percent', { value: worldPercent })}
        />
        <FeeRow
          title={t('settings.limits.physicalCard')}
          subtitle={t('settings.limits.physicalCardDetail')}
          price={formatFee(fees.physicalCardMinor)}
        />
      </Panel>
    </>
  );
}
