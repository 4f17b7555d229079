import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../../hooks/useLanguage';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../locales/language';
import { saveLanguage } from '../../../locales/LanguageProvider';
import { useServices } from '../../../services';
import { OptionSheet } from '../../common';
import { SettingsRow } from './SettingsGroup';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function LanguageRow() {
  const { t } = useTranslation();
  const services = useServices();
  const language = useLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SettingsRow
        name="language"
        icon={Languages}
        color="violet"
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('settings.rows.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onSelect={(selectedLanguage) =>
          saveLanguage(services, selectedLanguage)
        }
      />
    </>
  );
}
