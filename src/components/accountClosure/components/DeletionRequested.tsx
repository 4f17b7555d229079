import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { useSignOut } from '../../../hooks/useSignOut';
import { Button, DetailRow, Panel, ResultView, Screen } from '../../common';
import { ClosureNotices } from './ClosureNotices';

interface DeletionRequestedProps {
  closure: Schema<'Closure'>;
  deletion: Schema<'Deletion'>;
}

export function DeletionRequested({
  closure,
  deletion,
}: DeletionRequestedProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const signOut = useSignOut();
  const { deletionRequestedAt, erasureDate, retainedUntil } = deletion;

  return (
    <Screen
      footer={
        <Button label={t('accountClosure.signOut')} onPress={() => signOut()} />
      }
    >
      <ClosureNotices closure={closure} />
      <ResultView
        status="success"
        title={t('accountClosure.deletion.doneTitle')}
        description={t(
          retainedUntil
            ? 'accountClosure.deletion.doneDescription'
            : 'accountClosure.deletion.prospectDoneDescription'
        )}
      >
        {retainedUntil && (
          <Panel>
            <DetailRow
              label={t('accountClosure.deletion.requestedOn')}
              value={format.date(deletionRequestedAt)}
            />
            {closure.payableMinor === 0 && (
              <DetailRow
                label={t('accountClosure.deletion.erasedOn')}
                value={format.date(erasureDate)}
              />
            )}
            <DetailRow
              label={t('accountClosure.deletion.keptUntil')}
              value={format.date(retainedUntil)}
            />
          </Panel>
        )}
      </ResultView>
    </Screen>
  );
}
