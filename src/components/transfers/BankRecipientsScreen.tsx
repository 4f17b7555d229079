import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useAccountCurrency } from '../../hooks/useAccountCurrency';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';
import {
  Button,
  EmptyState,
  OfflineBanner,
  Screen,
  SectionHeader,
} from '../common';
import { BeneficiaryList } from './components/BeneficiaryList';
import { createBankPayee } from './payees';
import { TRANSFER_TYPE_STYLES } from './transferTypes';

export function BankRecipientsScreen({
  navigation,
}: ScreenProps<'BankRecipients'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const currency = useAccountCurrency();

  return (
    <Screen
      title={t('transfers.bank.title')}
      footer={
        <Button
          icon={Plus}
          label={t('transfers.beneficiaries.add')}
          disabled={isOffline}
          onPress={() => navigation.navigate('AddBeneficiary')}
        />
      }
    >
      <OfflineBanner />
      <BeneficiaryList
        isListed={(beneficiary) => beneficiary.transferType === 'bank'}
        onSelect={(beneficiary) =>
          navigation.navigate('TransferAmount', {
            payee: createBankPayee(beneficiary, currency),
          })
        }
        header={<SectionHeader title={t('transfers.beneficiaries.saved')} />}
        emptyState={
          <EmptyState
            {...TRANSFER_TYPE_STYLES.bank}
            title={t('transfers.beneficiaries.emptyTitle')}
            message={t(`transfers.bank.empty.${currency}`)}
          />
        }
      />
    </Screen>
  );
}
