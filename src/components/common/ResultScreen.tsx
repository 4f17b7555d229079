import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ResultView, type ResultViewProps } from './ResultView';
import { Screen } from './Screen';

interface ResultScreenProps extends ResultViewProps {
  /** Defaults to going back. */
  onDone?: () => void;
}

/** A result whose only action is Done. */
export function ResultScreen({ onDone, ...resultProps }: ResultScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      leading="none"
      footer={
        <Button
          label={t('common.done')}
          onPress={onDone ?? navigation.goBack}
        />
      }
    >
      <ResultView {...resultProps} />
    </Screen>
  );
}
