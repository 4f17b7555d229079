import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type TagType } from '../api/api';
import type { ApiRequest } from '../api/types';
import { usePromptForCode } from '../components/lock/components/ConfirmationProvider';
import { useEnabledBiometrics } from '../components/lock/hooks/useEnabledBiometrics';
import { buildConfirmationMessage, signWithCodeKey } from '../security/signing';
import { useAppStore } from '../store/hooks';
import { rollBackCodeChange } from '../store/keyThunks';
import { signWithBiometrics } from '../store/lockThunks';
import { createUuid } from '../utils/createUuid';
import { useApiClient } from './useApiClient';

export interface ConfirmedRequest {
  request: ApiRequest;
  /** What the member is confirming, shown on the prompt. */
  reason: string;
  /** Skips biometrics, for "Use my code instead". */
  useCode?: boolean;
  /** Runs after the member confirms. The request is sent only if it resolves. */
  beforeSend?: () => Promise<void>;
  /** Tags to refetch once the request has ended, whatever its result. */
  invalidates?: TagType[];
}

export type ConfirmationOutcome<Data> =
  { status: 'cancelled' } | { status: 'sent'; data: Data };

/**
 * Sends protected requests. `sendConfirmed` asks for biometrics or the code,
 * signs the request and sends it once, outside Redux. It throws an `ApiError`.
 * `biometricType` and `biometricIcon` are set when biometrics come first.
 */
export function useConfirmation() {
  const { t } = useTranslation();
  const client = useApiClient();
  const store = useAppStore();
  const promptForCode = usePromptForCode();
  const biometrics = useEnabledBiometrics();
  const isRunningRef = useRef(false);

  /** Resolves to the X-Confirmation header, or to null if the member cancels. */
  const signRequest = useCallback(
    async ({ request, reason, useCode }: ConfirmedRequest) => {
      const nonce = createUuid();
      if (!useCode) {
        const signature = await store.dispatch(
          signWithBiometrics(buildConfirmationMessage(request, nonce), {
            title: reason,
            cancelLabel: t('lock.useCode'),
          })
        );
        if (store.getState().lock.status !== 'unlocked') {
          return null;
        }
        if (signature !== null) {
          return `biometric:${nonce}:${signature}`;
        }
      }
      const codeKey = await promptForCode(reason);
      if (codeKey === null) {
        return null;
      }
      // A failure here says nothing about `request`, which reports its own outcome.
      await store.dispatch(rollBackCodeChange(codeKey)).catch(() => {});
      return signWithCodeKey(request, nonce, codeKey);
    },
    [promptForCode, store, t]
  );

  const sendConfirmed = useCallback(
    async <Data = void>(
      options: ConfirmedRequest
    ): Promise<ConfirmationOutcome<Data>> => {
      // A second tap arrives before React has disabled the button.
      if (isRunningRef.current) {
        return { status: 'cancelled' };
      }
      isRunningRef.current = true;
      try {
        // A prospect has no code yet. The server decides whether it requires one.
        const hasCode = store.getState().lock.status !== 'noCode';
        const confirmation = hasCode ? await signRequest(options) : undefined;
        if (confirmation === null) {
          return { status: 'cancelled' };
        }
        await options.beforeSend?.();
        const data = await client
          .send<Data>(options.request, confirmation)
          .finally(() =>
            store.dispatch(api.util.invalidateTags(options.invalidates ?? []))
          );
        return { status: 'sent', data };
      } finally {
        isRunningRef.current = false;
      }
    },
    [client, signRequest, store]
  );

  return {
    sendConfirmed,
    biometricType: biometrics?.type,
    biometricIcon: biometrics?.icon,
  };
}
