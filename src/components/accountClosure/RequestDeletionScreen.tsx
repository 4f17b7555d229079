import { useTranslation } from 'react-i18next';

import { ClosureLoader } from './components/ClosureLoader';
import { DeletionExplanation } from './components/DeletionExplanation';
import { DeletionRequested } from './components/DeletionRequested';

export function RequestDeletionScreen() {
  const { t } = useTranslation();
  return (
    <ClosureLoader title={t('accountClosure.deletion.title')}>
      {(closure) =>
        closure.deletion ? (
          <DeletionRequested closure={closure} deletion={closure.deletion} />
        ) : (
          <DeletionExplanation closure={closure} />
        )
      }
    </ClosureLoader>
  );
}
