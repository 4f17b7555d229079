import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { useGetLimitsQuery } from '../../../api/endpoints/settings';
import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { Pill } from '../../common';

interface FeePillProps {
  payee: Schema<'Payee'>;
}

/** Says what a transfer to a member or bank payee costs, before its draft gives the exact fee. */
export function FeePill({ payee }: FeePillProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: limits } = useGetLimitsQuery();
  if (payee.type === 'bank') {
    return <Pill color="positive" icon={Check} label={t('common.noFee')} />;
  }
  if (!limits) {
    return null;
  }

  const { currency, fees, usage } = limits;
  if (payee.receiveCurrency !== currency) {
    const label = t('transfers.amount.converted', {
      currency: payee.receiveCurrency,
      fee: format.money(fees.worldMinimumMinor, currency, {
        trimZeroFraction: true,
      }),
    });
    return <Pill color="accent" icon={ArrowLeftRight} label={label} />;
  }
  const freeCount = usage.freeTransfersLimit - usage.freeTransfersUsed;
  if (freeCount > 0) {
    const label = t('transfers.amount.free', { count: freeCount });
    return <Pill color="positive" icon={Check} label={label} />;
  }
  const label = t('transfers.amount.fee', {
    fee: format.money(fees.memberTransferMinor, currency),
  });
  return <Pill color="warning" icon={Info} label={label} />;
}
