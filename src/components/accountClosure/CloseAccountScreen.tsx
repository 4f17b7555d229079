import { useTranslation } from 'react-i18next';

import type { Schema } from '../../api/types';
import { AccountClosed } from './components/AccountClosed';
import { ClosingExplanation } from './components/ClosingExplanation';
import { ClosingProgress } from './components/ClosingProgress';
import { ClosureLoader } from './components/ClosureLoader';
import { DeletionRequested } from './components/DeletionRequested';

function renderStep(closure: Schema<'Closure'>) {
  if (closure.deletion) {
    return <DeletionRequested closure={closure} deletion={closure.deletion} />;
  }
  switch (closure.step) {
    case 'no_account':
    case 'not_started':
      return <ClosingExplanation closure={closure} />;
    case 'closed':
      return <AccountClosed closure={closure} />;
    default:
      return <ClosingProgress closure={closure} />;
  }
}

export function CloseAccountScreen() {
  const { t } = useTranslation();
  return (
    <ClosureLoader title={t('accountClosure.close.title')}>
      {renderStep}
    </ClosureLoader>
  );
}
