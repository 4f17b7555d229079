import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type BiometryType, useServices } from '../../../services';
import { createUuid } from '../../../utils/createUuid';
import { Banner, Button, Hero, Screen, Spacer } from '../../common';
import { BIOMETRY_ICONS } from '../biometryIcons';

interface BiometricOfferProps {
  biometryType: BiometryType;
  /** Receives the public key, or undefined if the user declines. */
  onAnswer(biometricPublicKey: string | undefined): void;
}

export function BiometricOffer({
  biometryType,
  onAnswer,
}: BiometricOfferProps) {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const [status, setStatus] = useState<'ready' | 'busy' | 'failed'>('ready');

  async function enableBiometrics() {
    setStatus('busy');
    const publicKey = await biometrics.createKey().catch(() => undefined);
    // A first signature shows the system's permission prompt and proves that the key works.
    const signature =
      publicKey &&
      (await biometrics.signMessage(createUuid(), {
        title: t('lock.settings.enableBiometricsReason'),
        cancelLabel: t('common.cancel'),
      }));
    if (signature) {
      onAnswer(publicKey);
    } else {
      setStatus('failed');
    }
  }

  return (
    <Screen
      leading="none"
      footer={
        <>
          {status === 'failed' && (
            <Banner tone="warning" message={t('lock.biometricOffer.failed')} />
          )}
          <Button
            label={t('lock.biometricOffer.accept')}
            busy={status === 'busy'}
            onPress={enableBiometrics}
          />
          <Button
            variant="text"
            label={t('lock.biometricOffer.decline')}
            disabled={status === 'busy'}
            onPress={() => onAnswer(undefined)}
          />
        </>
      }
    >
      <Spacer />
      <Hero
        icon={BIOMETRY_ICONS[biometryType]}
        title={t(`lock.unlockWith.${biometryType}`)}
        description={t('lock.biometricOffer.description')}
      />
      <Spacer />
    </Screen>
  );
}
