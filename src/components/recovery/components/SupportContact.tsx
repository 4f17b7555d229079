import { useTranslation } from 'react-i18next';

import { useGetServiceInfoQuery } from '../../../api/endpoints/account';
import { CopyRow, Panel } from '../../common';

/** The way out for a user who cannot receive a code. It appears once the address has loaded. */
export function SupportContact() {
  const { t } = useTranslation();
  const { data: serviceInfo } = useGetServiceInfoQuery();

  return serviceInfo ? (
    <Panel>
      <CopyRow label={t('recovery.support')} value={serviceInfo.supportEmail} />
    </Panel>
  ) : null;
}
