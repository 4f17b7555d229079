import KeyRound from 'lucide-react-native/icons/key-round';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '../../../api/errors';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { Button, ResultView, Screen } from '../../common';

interface SavingCodeScreenProps extends Pick<
  ComponentProps<typeof Screen>,
  'leading' | 'headerRight'
> {
  /** Undefined while the request runs. */
  error: ApiError | undefined;
  onRetry(): void;
}

export function SavingCodeScreen({
  error,
  onRetry,
  ...headerProps
}: SavingCodeScreenProps) {
  const { t } = useTranslation();
  const describeError = useErrorMessage();

  return (
    <Screen
      {...headerProps}
      footer={
        <Button
          label={t(error ? 'common.retry' : 'lock.newCode.saving')}
          busy={!error}
          onPress={onRetry}
        />
      }
    >
      <ResultView
        status={error ? 'failure' : 'neutral'}
        icon={KeyRound}
        title={t(error ? 'lock.newCode.failed' : 'lock.newCode.saving')}
        description={error && describeError(error)}
      />
    </Screen>
  );
}
