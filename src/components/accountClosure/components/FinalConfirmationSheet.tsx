import type { ApiRequest } from '../../../api/types';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { ConfirmSheet } from '../../common';
import { useConfirmedAction } from '../hooks/useConfirmedAction';

interface FinalConfirmationSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  request: ApiRequest;
  onClose: () => void;
  onSuccess: () => void;
}

/** Asks before an irreversible request, then sends it with the member's confirmation. */
export function FinalConfirmationSheet({
  request,
  onSuccess,
  ...sheetProps
}: FinalConfirmationSheetProps) {
  const isOffline = useIsOffline();
  const { runAction, isBusy, errorMessage, biometricIcon } =
    useConfirmedAction();

  function sendRequest() {
    runAction(
      {
        request,
        reason: sheetProps.confirmLabel,
        invalidates: ['Closure', 'Account', 'Card', 'User'],
      },
      onSuccess
    );
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      destructive
      icon={biometricIcon}
      busy={isBusy}
      disabled={isOffline}
      error={errorMessage}
      onConfirm={sendRequest}
    />
  );
}
