import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../../hooks/useIsOffline';
import { ConfirmSheet, ListRow } from '../../common';
import { useCardCommands } from '../hooks/useCardCommands';

interface ReplaceCardRowProps {
  cardId: string;
}

export function ReplaceCardRow({ cardId }: ReplaceCardRowProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { runningCommand, replaceCard } = useCardCommands(cardId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function handleConfirm() {
    await replaceCard();
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon={RefreshCw}
        color="violet"
        title={t('cards.replace.action')}
        subtitle={t('cards.replace.subtitle')}
        onPress={() => setIsSheetVisible(true)}
        disabled={isOffline}
      />
      <ConfirmSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        icon={RefreshCw}
        title={t('cards.replace.title')}
        message={t('cards.replace.message')}
        confirmLabel={t('cards.replace.confirm')}
        onConfirm={handleConfirm}
        busy={runningCommand === 'replace'}
      />
    </>
  );
}
