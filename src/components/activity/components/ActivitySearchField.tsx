import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../../common';

const MAX_QUERY_LENGTH = 100;
const TYPING_PAUSE_MS = 250;

interface ActivitySearchFieldProps {
  /** Receives the trimmed text after a pause in typing. Must be stable. */
  onSearch: (query: string) => void;
}

/** Holds the typed text itself, so that a key press does not render the list. */
export function ActivitySearchField({ onSearch }: ActivitySearchFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = text.trim();

  useEffect(() => {
    const timer = setTimeout(() => onSearch(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query, onSearch]);

  return (
    <SearchField
      label={t('activity.search')}
      value={text}
      onChangeText={setText}
      maxLength={MAX_QUERY_LENGTH}
    />
  );
}
