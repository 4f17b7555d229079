import DoorClosed from 'lucide-react-native/icons/door-closed';
import Eraser from 'lucide-react-native/icons/eraser';
import IdCard from 'lucide-react-native/icons/id-card';
import Mail from 'lucide-react-native/icons/mail';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { ListRow, Panel } from '../../common';

interface DeletionScopeProps {
  closure: Schema<'Closure'>;
}

const ROW_STYLES = {
  contacts: { icon: Mail, color: 'teal' },
  documents: { icon: IdCard, color: 'violet' },
  closes: { icon: DoorClosed, color: 'warning' },
  erased: { icon: Eraser, color: 'teal' },
  kept: { icon: Scale, color: 'accent' },
} as const;

function listRows(
  step: Schema<'Closure'>['step']
): (keyof typeof ROW_STYLES)[] {
  if (step === 'no_account') {
    return ['contacts', 'documents'];
  }
  return step === 'not_started'
    ? ['closes', 'erased', 'kept']
    : ['erased', 'kept'];
}

/** What a deletion removes and what it keeps. */
export function DeletionScope({ closure }: DeletionScopeProps) {
  const { t } = useTranslation();
  const date = useFormat().date(closure.retainedUntil);
  return (
    <Panel>
      {listRows(closure.step).map((row) => (
        <ListRow
          key={row}
          {...ROW_STYLES[row]}
          title={t(`accountClosure.deletion.${row}`)}
          subtitle={t(`accountClosure.deletion.${row}Hint`, { date })}
        />
      ))}
    </Panel>
  );
}
