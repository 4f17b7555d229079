import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../hooks/useConfirmation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';
import { OfflineBanner, Screen, useToast } from '../common';
import { PinEntry } from './components/PinEntry';

export function ChangeCardPinScreen({
  navigation,
  route,
}: ScreenProps<'ChangeCardPin'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const describeError = useErrorMessage();
  const isOffline = useIsOffline();
  const { sendConfirmed } = useConfirmation();

  async function submitPin(pin: string) {
    try {
      const outcome = await sendConfirmed({
        request: {
          method: 'PUT',
          path: `/cards/${route.params.cardId}/pin`,
          body: { pin },
        },
        reason: t('cards.prompts.changePin'),
      });
      if (outcome.status === 'sent') {
        showToast(t('cards.toasts.pinChanged'));
        navigation.goBack();
      }
    } catch (error) {
      return describeError(error);
    }
    return undefined;
  }

  return (
    <Screen title={t('cards.pin.change')}>
      <OfflineBanner />
      <PinEntry onSubmit={submitPin} disabled={isOffline} />
    </Screen>
  );
}
