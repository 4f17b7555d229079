import { useNavigation } from '@react-navigation/native';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { Banner } from '../../common';

export function AccountNotices({
  account: { status, owedMinor, currency },
}: {
  account: Schema<'Account'>;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <>
      {status === 'frozen' && (
        <Banner
          tone="danger"
          icon={Snowflake}
          title={t('home.notices.frozen.title')}
          message={t('home.notices.frozen.message')}
          action={{
            label: t('home.notices.frozen.action'),
            onPress: () => navigation.navigate('Help'),
          }}
        />
      )}
      {(status === 'closing' || status === 'closed') && (
        <Banner
          title={t(`home.notices.${status}.title`)}
          message={t(`home.notices.${status}.message`)}
          action={{
            label: t('home.notices.view'),
            onPress: () => navigation.navigate('CloseAccount'),
          }}
        />
      )}
      {owedMinor > 0 && (
        <Banner
          tone="warning"
          title={t('home.notices.owed.title', {
            amount: format.money(owedMinor, currency),
          })}
          message={t('home.notices.owed.message')}
        />
      )}
    </>
  );
}
