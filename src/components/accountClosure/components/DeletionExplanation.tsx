import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { Banner, Button, Hero, Screen } from '../../common';
import { ClosureNotices } from './ClosureNotices';
import { DeletionScope } from './DeletionScope';
import { FinalConfirmationSheet } from './FinalConfirmationSheet';

interface DeletionExplanationProps {
  closure: Schema<'Closure'>;
}

/** Returns the reason that the server would refuse a deletion, and the label of the way forward. */
function findBlocker({
  step,
  balanceMinor,
  hasPendingItems,
}: Schema<'Closure'>) {
  if (step === 'no_account' || step === 'closed') {
    return undefined;
  }
  if (step !== 'not_started') {
    return { reason: 'closing', remedy: 'viewProgress' } as const;
  }
  if (balanceMinor > 0) {
    return { reason: 'balance', remedy: 'payOut' } as const;
  }
  return hasPendingItems
    ? ({ reason: 'pending', remedy: undefined } as const)
    : undefined;
}

export function DeletionExplanation({ closure }: DeletionExplanationProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const isProspect = closure.step === 'no_account';
  const blocker = findBlocker(closure);

  return (
    <Screen
      title={t('accountClosure.deletion.title')}
      footer={
        <>
          {blocker && (
            <Banner
              tone="warning"
              message={t(`accountClosure.deletion.${blocker.reason}`, {
                amount: format.money(closure.balanceMinor, closure.currency),
              })}
            />
          )}
          {blocker?.remedy ? (
            <Button
              label={t(`accountClosure.deletion.${blocker.remedy}`)}
              onPress={() => navigation.navigate('CloseAccount')}
            />
          ) : (
            <Button
              variant="danger"
              label={t('accountClosure.deletion.action')}
              disabled={
                isOffline || blocker !== undefined || closure.owedMinor > 0
              }
              onPress={() => setIsConfirming(true)}
            />
          )}
        </>
      }
    >
      <ClosureNotices closure={closure} />
      <Hero
        icon={Trash}
        color="danger"
        title={t('accountClosure.deletion.headline')}
        description={t(
          isProspect
            ? 'accountClosure.deletion.prospectDescription'
            : 'accountClosure.deletion.description'
        )}
      />
      <DeletionScope closure={closure} />
      {!isProspect && (
        <Button
          variant="text"
          label={t('accountClosure.deletion.exportFirst')}
          onPress={() => navigation.navigate('ExportData')}
        />
      )}
      <FinalConfirmationSheet
        visible={isConfirming}
        title={t('accountClosure.deletion.confirmTitle')}
        message={t('accountClosure.deletion.confirmMessage')}
        confirmLabel={t('accountClosure.deletion.confirm')}
        request={{ method: 'POST', path: '/deletion', body: {} }}
        onClose={() => setIsConfirming(false)}
        onSuccess={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
