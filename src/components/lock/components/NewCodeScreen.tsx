import { usePreventRemove } from '@react-navigation/native';
import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { isGuessableCode } from '../../../security/lockPolicy';
import { Screen } from '../../common';
import { CodeEntry } from './CodeEntry';

interface NewCodeScreenProps extends Pick<
  ComponentProps<typeof Screen>,
  'leading' | 'headerRight'
> {
  onChosen(code: string): void;
}

/** Asks for a new code twice. */
export function NewCodeScreen({
  leading,
  headerRight,
  onChosen,
}: NewCodeScreenProps) {
  const { t } = useTranslation();
  const [firstCode, setFirstCode] = useState<string>();
  const [problem, setProblem] = useState<'guessable' | 'mismatch'>();
  const isRepeating = firstCode !== undefined;
  useAnnouncement(isRepeating ? t('lock.newCode.repeatTitle') : undefined);

  const startOver = () => setFirstCode(undefined);
  usePreventRemove(isRepeating, startOver);

  function submitFirstCode(code: string) {
    const isGuessable = isGuessableCode(code);
    setProblem(isGuessable ? 'guessable' : undefined);
    setFirstCode(isGuessable ? undefined : code);
    return !isGuessable;
  }

  function submitRepeatedCode(code: string) {
    if (code !== firstCode) {
      setProblem('mismatch');
      startOver();
      return false;
    }
    onChosen(code);
    return true;
  }

  return (
    <Screen
      leading={isRepeating ? 'back' : leading}
      onLeadingPress={isRepeating ? startOver : undefined}
      headerRight={headerRight}
    >
      <CodeEntry
        title={t(
          isRepeating ? 'lock.newCode.repeatTitle' : 'lock.newCode.title'
        )}
        description={t(
          isRepeating
            ? 'lock.newCode.repeatDescription'
            : 'lock.newCode.description'
        )}
        error={problem && t(`lock.newCode.${problem}`)}
        onSubmit={isRepeating ? submitRepeatedCode : submitFirstCode}
      />
    </Screen>
  );
}
