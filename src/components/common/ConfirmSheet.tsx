import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { Button } from './Button';
import type { IconComponent } from './Icon';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open until the parent hides it. */
  onConfirm: () => void;
  /** Shown on the confirm button. */
  icon?: IconComponent;
  destructive?: boolean;
  disabled?: boolean;
  busy?: boolean;
  error?: string;
}

export function ConfirmSheet({
  visible,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  icon,
  destructive,
  disabled,
  busy,
  error,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={title}
      description={message}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            icon={icon}
            disabled={disabled}
            busy={busy}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="text"
            disabled={busy}
            onPress={onClose}
          />
        </>
      }
    >
      {error ? <Banner tone="danger" message={error} /> : null}
    </Sheet>
  );
}
