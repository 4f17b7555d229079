import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { Banner } from '../../common';
import { getPayeeLabel } from '../payees';

interface UnresolvedTransferBannerProps {
  draft: Schema<'Transfer'>;
}

export function UnresolvedTransferBanner({
  draft,
}: UnresolvedTransferBannerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <Banner
      tone="warning"
      message={t('transfers.unresolved.message', {
        amount: format.money(draft.amountMinor, draft.sendCurrency),
        name: getPayeeLabel(draft.payee),
      })}
      action={{
        label: t('transfers.unresolved.action'),
        onPress: () =>
          navigation.navigate('TransferResult', { transfer: draft }),
      }}
    />
  );
}
