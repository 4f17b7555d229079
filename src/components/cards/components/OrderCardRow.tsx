import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { ListRow, Panel } from '../../common';

interface OrderCardRowProps {
  cardList: Schema<'CardList'>;
}

export function OrderCardRow({ cardList }: OrderCardRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  return (
    <Panel>
      <ListRow
        icon={CreditCard}
        color="outgoing"
        title={t('cards.order.action')}
        subtitle={t('cards.order.terms', {
          fee: format.money(cardList.physicalCardFeeMinor, cardList.currency, {
            trimZeroFraction: true,
          }),
          years: cardList.validityYears,
        })}
        onPress={() => navigation.navigate('OrderCardAddress')}
        disabled={isOffline}
      />
    </Panel>
  );
}
