import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportCardLostMutation } from '../../../api/endpoints/cards';
import type { Schema } from '../../../api/types';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { ConfirmSheet, ListRow } from '../../common';

interface ReportLostRowProps {
  card: Schema<'Card'>;
  cardList: Schema<'CardList'>;
}

export function ReportLostRow({ card, cardList }: ReportLostRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const describeError = useErrorMessage();
  const isOffline = useIsOffline();
  const [reportLost, { isLoading, isSuccess, error }] =
    useReportCardLostMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const message = t('cards.lost.message', {
    fee: format.money(cardList.physicalCardFeeMinor, cardList.currency, {
      trimZeroFraction: true,
    }),
  });

  return (
    <>
      <ListRow
        icon={ShieldAlert}
        title={t('cards.lost.action')}
        subtitle={t('cards.lost.subtitle')}
        onPress={() => setIsSheetVisible(true)}
        disabled={isOffline}
        destructive
      />
      <ConfirmSheet
        visible={isSheetVisible && !isSuccess}
        onClose={() => setIsSheetVisible(false)}
        icon={ShieldAlert}
        title={t('cards.lost.title')}
        message={
          card.status === 'active'
            ? `${message} ${t('cards.lost.freezeHint')}`
            : message
        }
        confirmLabel={t('cards.lost.confirm')}
        onConfirm={() => reportLost(card.id)}
        busy={isLoading}
        error={error && describeError(error)}
        destructive
      />
    </>
  );
}
