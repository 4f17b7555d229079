import { utf8ToBytes } from '@noble/hashes/utils.js';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileDown from 'lucide-react-native/icons/file-down';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../api/types';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServices } from '../../services';
import {
  Banner,
  Button,
  Hero,
  ListRow,
  OfflineBanner,
  Panel,
  Screen,
  useToast,
} from '../common';
import { useConfirmedAction } from './hooks/useConfirmedAction';

const EXPORT_TIMEOUT_MS = 60_000;

export function ExportDataScreen() {
  const { t } = useTranslation();
  const { share } = useServices();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const { runAction, isBusy, errorMessage, biometricIcon } =
    useConfirmedAction<Schema<'DataExport'>>();

  async function shareExport(dataExport: Schema<'DataExport'>) {
    const result = await share.shareFile({
      fileName: `florin-data-${dataExport.exportedAt.slice(0, 10)}.json`,
      mimeType: 'application/json',
      content: utf8ToBytes(JSON.stringify(dataExport, null, 2)),
    });
    if (result === 'shared') {
      showToast(t('accountClosure.export.done'));
    }
  }

  function exportData() {
    runAction(
      {
        request: { path: '/data-export', timeoutMs: EXPORT_TIMEOUT_MS },
        reason: t('accountClosure.export.action'),
      },
      shareExport
    );
  }

  return (
    <Screen
      title={t('accountClosure.export.title')}
      footer={
        <>
          {errorMessage && <Banner tone="danger" message={errorMessage} />}
          <Button
            label={t('accountClosure.export.action')}
            icon={biometricIcon}
            busy={isBusy}
            disabled={isOffline}
            onPress={exportData}
          />
        </>
      }
    >
      <OfflineBanner />
      <Hero
        icon={FileDown}
        title={t('accountClosure.export.headline')}
        description={t('accountClosure.export.description')}
      />
      <Panel>
        <ListRow
          icon={UserRound}
          color="teal"
          title={t('accountClosure.export.profile')}
          subtitle={t('accountClosure.export.profileHint')}
        />
        <ListRow
          icon={Wallet}
          color="positive"
          title={t('accountClosure.export.money')}
          subtitle={t('accountClosure.export.moneyHint')}
        />
        <ListRow
          icon={CreditCard}
          color="violet"
          title={t('accountClosure.export.cards')}
          subtitle={t('accountClosure.export.cardsHint')}
        />
      </Panel>
      <Banner message={t('accountClosure.export.warning')} />
    </Screen>
  );
}
