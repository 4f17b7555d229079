import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, ResultView, Screen } from '../../common';

interface ChangeResultProps {
  title: string;
  description: string;
}

export function ChangeResult({ title, description }: ChangeResultProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      leading="none"
      footer={
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      }
    >
      <ResultView status="success" title={title} description={description} />
    </Screen>
  );
}
