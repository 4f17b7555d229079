import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToApiError } from '../../../api/errors';
import type { Schema } from '../../../api/types';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormat } from '../../../hooks/useFormat';
import { ConfirmSheet, useToast } from '../../common';

interface SignOutDeviceSheetProps {
  device: Schema<'Device'>;
  visible: boolean;
  onClose(): void;
}

export function SignOutDeviceSheet({
  device,
  visible,
  onClose,
}: SignOutDeviceSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const describeError = useErrorMessage();
  const showToast = useToast();
  const { sendConfirmed, biometricIcon } = useConfirmation();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const name = device.name ?? t('profile.devices.unnamed');

  function closeSheet() {
    setErrorMessage(undefined);
    onClose();
  }

  function reportSignedOut() {
    showToast(t('profile.devices.signedOut', { name }));
    closeSheet();
  }

  async function signOutDevice() {
    setIsBusy(true);
    try {
      const outcome = await sendConfirmed({
        request: { method: 'DELETE', path: `/devices/${device.id}` },
        reason: t('profile.devices.reason', { name }),
        invalidates: ['Device'],
      });
      if (outcome.status === 'sent') {
        reportSignedOut();
      }
    } catch (error) {
      // The device may have signed out since the list was loaded.
      if (convertToApiError(error).code === 'not_found') {
        reportSignedOut();
      } else {
        setErrorMessage(describeError(error));
      }
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={closeSheet}
      title={t('profile.devices.confirmTitle', { name })}
      message={t('profile.devices.confirmMessage', {
        date: format.date(device.signedInAt),
      })}
      confirmLabel={t('profile.devices.signOut')}
      icon={biometricIcon}
      onConfirm={signOutDevice}
      destructive
      busy={isBusy}
      error={errorMessage}
    />
  );
}
