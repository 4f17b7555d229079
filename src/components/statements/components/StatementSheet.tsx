import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { Banner, Button, OfflineBanner, Sheet } from '../../common';
import { useDocumentSharing } from '../hooks/useDocumentSharing';

const FORMAT_BUTTONS = [
  { format: 'pdf', icon: FileText, variant: 'primary' },
  { format: 'csv', icon: FileSpreadsheet, variant: 'secondary' },
] as const;

interface StatementSheetProps {
  statement: Schema<'StatementSummary'>;
  visible: boolean;
  onClose: () => void;
}

export function StatementSheet({
  statement: { month, isFinal },
  visible,
  onClose,
}: StatementSheetProps) {
  const { t } = useTranslation();
  const { monthYear } = useFormat();
  const isOffline = useIsOffline();
  const describeError = useErrorMessage();
  const { shareDocument, busyFormat, error, clearError } = useDocumentSharing();

  function closeSheet() {
    clearError();
    onClose();
  }

  async function shareStatement(format: Schema<'StatementFormat'>) {
    const isShared = await shareDocument({
      path: `/statements/${month}`,
      params: { format },
      name: t('statements.fileName', { month }),
      format,
    });
    if (isShared) {
      closeSheet();
    }
  }

  return (
    <Sheet
      visible={visible}
      onClose={closeSheet}
      title={monthYear(month)}
      description={t(
        isFinal ? 'statements.finalHint' : 'statements.interimHint'
      )}
      footer={
        <>
          <OfflineBanner />
          {error !== undefined && (
            <Banner tone="danger" message={describeError(error)} />
          )}
          {FORMAT_BUTTONS.map(({ format, icon, variant }) => (
            <Button
              key={format}
              icon={icon}
              variant={variant}
              label={t(`statements.share.${format}`)}
              busy={busyFormat === format}
              disabled={isOffline || (busyFormat ?? format) !== format}
              onPress={() => shareStatement(format)}
            />
          ))}
        </>
      }
    />
  );
}
