import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { EmptyState, Panel } from '../../common';

/** Replaces the chart and the list until the first transaction. */
export function FirstUsePanel({ account }: { account: Schema<'Account'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (account.status !== 'active') {
    return null;
  }
  return (
    <Panel>
      <EmptyState
        icon={Wallet}
        color="positive"
        title={t('home.firstUse.title')}
        message={t('home.firstUse.message')}
        action={{
          label: t('home.firstUse.action'),
          onPress: () => navigation.navigate('TopUp'),
        }}
      />
    </Panel>
  );
}
