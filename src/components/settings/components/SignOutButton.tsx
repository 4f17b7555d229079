import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../../hooks/useSignOut';
import { Button, ConfirmSheet } from '../../common';

export function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [step, setStep] = useState<'idle' | 'asking' | 'signingOut'>('idle');

  function confirmSignOut() {
    setStep('signingOut');
    signOut().finally(() => setStep('idle'));
  }

  return (
    <>
      <Button
        label={t('settings.signOut.action')}
        variant="secondary"
        icon={LogOut}
        onPress={() => setStep('asking')}
      />
      <ConfirmSheet
        visible={step !== 'idle'}
        onClose={() => setStep('idle')}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.action')}
        destructive
        busy={step === 'signingOut'}
        onConfirm={confirmSignOut}
      />
    </>
  );
}
