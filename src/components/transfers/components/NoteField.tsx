import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '../../../api/errors';
import type { Schema } from '../../../api/types';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { TextField } from '../../common';

interface NoteFieldProps {
  /** Makes the field a payment reference with this beneficiary's length limit. */
  beneficiary?: Schema<'Beneficiary'>;
  value: string;
  onChangeText: (text: string) => void;
  /** The draft's error; only one about the note is shown. */
  draftError?: ApiError;
}

const MEMBER_NOTE_MAX_LENGTH = 140;

function getMaxLength(beneficiary?: Schema<'Beneficiary'>): number {
  return beneficiary?.referenceMaxLength ?? MEMBER_NOTE_MAX_LENGTH;
}

export function isNoteTooLong(
  note: string,
  beneficiary?: Schema<'Beneficiary'>
): boolean {
  return Array.from(note.trim()).length > getMaxLength(beneficiary);
}

/** The input has no `maxLength`, which would cut a pasted reference without notice. */
export function NoteField({
  beneficiary,
  value,
  onChangeText,
  draftError,
}: NoteFieldProps) {
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  const label = t(`transfers.amount.${beneficiary ? 'reference' : 'note'}`);
  const serverError =
    draftError?.field === 'note' ? describeError(draftError) : undefined;

  return (
    <TextField
      label={label}
      hideLabel
      placeholder={label}
      icon={MessageSquareText}
      value={value}
      onChangeText={onChangeText}
      error={
        isNoteTooLong(value, beneficiary)
          ? t('common.validation.tooLong', { max: getMaxLength(beneficiary) })
          : serverError
      }
      autoComplete="off"
      returnKeyType="done"
    />
  );
}
