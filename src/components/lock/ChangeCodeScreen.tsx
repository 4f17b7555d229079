import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ApiError, convertToApiError } from '../../api/errors';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeCode } from '../../store/keyThunks';
import { useToast } from '../common';
import { CodeCheck } from './components/CodeCheck';
import { NewCodeScreen } from './components/NewCodeScreen';
import { SavingCodeScreen } from './components/SavingCodeScreen';

function ChangeCodeSteps({ onDone }: { onDone(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [currentCodeKey, setCurrentCodeKey] = useState<string>();
  const [newCode, setNewCode] = useState<string>();
  const [error, setError] = useState<ApiError>();

  function saveCode(codeKey: string, code: string) {
    setNewCode(code);
    setError(undefined);
    dispatch(changeCode(codeKey, code)).then(onDone, (cause) =>
      setError(convertToApiError(cause))
    );
  }

  if (currentCodeKey === undefined) {
    return (
      <CodeCheck
        title={t('lock.changeCode.currentTitle')}
        onVerified={setCurrentCodeKey}
      />
    );
  }
  if (newCode === undefined) {
    return (
      <NewCodeScreen onChosen={(code) => saveCode(currentCodeKey, code)} />
    );
  }
  return (
    <SavingCodeScreen
      error={error}
      onRetry={() => saveCode(currentCodeKey, newCode)}
    />
  );
}

export function ChangeCodeScreen({ navigation }: ScreenProps<'ChangeCode'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isUnlocked = useAppSelector(({ lock }) => lock.status === 'unlocked');

  function finishChange() {
    showToast(t('lock.changeCode.done'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  // Locking unmounts the steps, which discards the verified code.
  return isUnlocked ? <ChangeCodeSteps onDone={finishChange} /> : null;
}
