import LogIn from 'lucide-react-native/icons/log-in';
import { type ComponentProps, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  LOCKOUT_ATTEMPT_COUNT,
  SIGN_OUT_ATTEMPT_COUNT,
} from '../../../security/lockPolicy';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { verifyCode } from '../../../store/lockThunks';
import { signOut } from '../../../store/sessionThunks';
import { Button, ConfirmSheet, Screen } from '../../common';
import { useIsLockedOut } from '../hooks/useLockout';
import { CodeEntry, type CodeEntryProps } from './CodeEntry';
import { LockoutNotice } from './LockoutNotice';

interface CodeCheckProps
  extends
    Pick<CodeEntryProps, 'title' | 'description' | 'leftKey'>,
    Pick<ComponentProps<typeof Screen>, 'leading' | 'onLeadingPress'> {
  onVerified(codeKey: string): void;
}

function useAttemptWarning(): string | undefined {
  const { t } = useTranslation();
  const failedAttempts = useAppSelector(({ lock }) => lock.failedAttempts);
  if (failedAttempts === 0) {
    return undefined;
  }
  return failedAttempts < LOCKOUT_ATTEMPT_COUNT
    ? t('lock.wrongCode', { count: LOCKOUT_ATTEMPT_COUNT - failedAttempts })
    : t('lock.signOutWarning', {
        count: SIGN_OUT_ATTEMPT_COUNT - failedAttempts,
      });
}

/** The screen of every prompt for the current code, with its attempt count and lockout. */
export function CodeCheck({
  leading,
  onLeadingPress,
  onVerified,
  ...entryProps
}: CodeCheckProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLockedOut = useIsLockedOut();
  const attemptWarning = useAttemptWarning();
  const [isForgotSheetOpen, setIsForgotSheetOpen] = useState(false);

  // A field of the covered screen can still have the keyboard open.
  useEffect(() => Keyboard.dismiss(), []);

  async function submitCode(code: string) {
    const codeKey = await dispatch(verifyCode(code));
    if (codeKey !== null) {
      onVerified(codeKey);
    }
    return codeKey !== null;
  }

  return (
    <Screen
      leading={leading}
      onLeadingPress={onLeadingPress}
      footer={
        <Button
          variant="text"
          label={t('lock.forgot.link')}
          onPress={() => setIsForgotSheetOpen(true)}
        />
      }
    >
      {isLockedOut ? (
        <LockoutNotice />
      ) : (
        <CodeEntry
          {...entryProps}
          error={attemptWarning}
          onSubmit={submitCode}
        />
      )}
      <ConfirmSheet
        visible={isForgotSheetOpen}
        onClose={() => setIsForgotSheetOpen(false)}
        icon={LogIn}
        title={t('lock.forgot.title')}
        message={t('lock.forgot.message')}
        confirmLabel={t('lock.forgot.confirm')}
        onConfirm={() => dispatch(signOut('forgotCode'))}
      />
    </Screen>
  );
}
