import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { Banner, Button, DetailRow, Panel, Sheet } from '../../common';

export interface NameCheckSheetProps {
  visible: boolean;
  savedName: string;
  nameCheck: Schema<'NameCheck'>;
  isSaving: boolean;
  error: unknown;
  onAdoptName: (holderName: string) => void;
  onContinue: () => void;
  onClose: () => void;
}

export function NameCheckSheet({
  visible,
  savedName,
  nameCheck: { outcome, holderName },
  isSaving,
  error,
  onAdoptName,
  onContinue,
  onClose,
}: NameCheckSheetProps) {
  const { t } = useTranslation();
  const describeError = useErrorMessage();

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t(`transfers.nameCheck.${outcome}.title`)}
      description={t(`transfers.nameCheck.${outcome}.message`)}
      footer={
        <>
          {holderName ? (
            <Button
              label={t('transfers.nameCheck.adoptName')}
              busy={isSaving}
              onPress={() => onAdoptName(holderName)}
            />
          ) : (
            <Button label={t('transfers.nameCheck.goBack')} onPress={onClose} />
          )}
          <Button
            variant="text"
            label={t('transfers.nameCheck.continue')}
            disabled={isSaving}
            onPress={onContinue}
          />
        </>
      }
    >
      <Panel>
        <DetailRow label={t('transfers.nameCheck.saved')} value={savedName} />
        {holderName && (
          <DetailRow
            label={t('transfers.nameCheck.holder')}
            value={holderName}
            valueColor="warning"
          />
        )}
      </Panel>
      {error !== undefined && (
        <Banner tone="danger" message={describeError(error)} />
      )}
    </Sheet>
  );
}
