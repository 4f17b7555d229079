import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Landmark from 'lucide-react-native/icons/landmark';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { Button, Hero, ListRow, Panel, Screen } from '../../common';
import { ClosureNotices } from './ClosureNotices';
import { FinalConfirmationSheet } from './FinalConfirmationSheet';

interface ClosingExplanationProps {
  closure: Schema<'Closure'>;
}

export function ClosingExplanation({ closure }: ClosingExplanationProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasRemainder = closure.balanceMinor > 0;
  const amount = format.money(closure.balanceMinor, closure.currency);

  return (
    <Screen
      title={t('accountClosure.close.title')}
      footer={
        hasRemainder ? (
          <Button
            label={t('accountClosure.close.chooseBank')}
            disabled={isOffline}
            onPress={() => navigation.navigate('ClosingPayout')}
          />
        ) : (
          <Button
            variant="danger"
            label={t('accountClosure.close.action')}
            disabled={isOffline || closure.owedMinor > 0}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <ClosureNotices closure={closure} />
      <Hero
        icon={DoorOpen}
        color="warning"
        title={t('accountClosure.close.headline')}
        description={t('accountClosure.close.description')}
      />
      <Panel>
        <ListRow
          icon={Landmark}
          color="positive"
          title={t(
            hasRemainder
              ? 'accountClosure.close.remainder'
              : 'accountClosure.close.empty',
            { amount }
          )}
          subtitle={t(
            hasRemainder
              ? 'accountClosure.close.remainderHint'
              : 'accountClosure.close.emptyHint',
            { amount }
          )}
        />
        <ListRow
          icon={CreditCard}
          color="violet"
          title={t('accountClosure.close.cards')}
          subtitle={t('accountClosure.close.cardsHint')}
        />
        <ListRow
          icon={Undo2}
          title={t('accountClosure.close.incoming')}
          subtitle={t('accountClosure.close.incomingHint')}
        />
      </Panel>
      <FinalConfirmationSheet
        visible={isConfirming}
        title={t('accountClosure.close.confirmTitle')}
        message={t('accountClosure.close.confirmMessage')}
        confirmLabel={t('accountClosure.close.confirm')}
        request={{ method: 'POST', path: '/closure', body: {} }}
        onClose={() => setIsConfirming(false)}
        onSuccess={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
