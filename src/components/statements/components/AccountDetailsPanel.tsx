import Landmark from 'lucide-react-native/icons/landmark';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { colors } from '../../../theme';
import { Banner, Icon, ListRow, Panel } from '../../common';
import { useDocumentSharing } from '../hooks/useDocumentSharing';

export function AccountDetailsPanel() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const describeError = useErrorMessage();
  const { shareDocument, busyFormat, error } = useDocumentSharing();
  const isBusy = busyFormat !== undefined;

  return (
    <>
      <Panel>
        <ListRow
          icon={Landmark}
          color="teal"
          title={t('statements.accountDetails')}
          subtitle={t('statements.accountDetailsHint')}
          disabled={isOffline || isBusy}
          trailing={
            isBusy ? (
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={colors.accent}
              />
            ) : (
              <Icon icon={Share} color="accent" />
            )
          }
          onPress={() =>
            shareDocument({
              path: '/account-details',
              name: t('statements.accountDetailsFileName'),
              format: 'pdf',
            })
          }
        />
      </Panel>
      {error !== undefined && (
        <Banner tone="danger" message={describeError(error)} />
      )}
    </>
  );
}
