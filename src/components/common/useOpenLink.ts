import { useTranslation } from 'react-i18next';

import { useServices } from '../../services';
import { useToast } from './useToast';

/** Returns a function that opens a URL in another app, and says so when none can. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();
  return (url) => {
    links.openUrl(url).catch(() => showToast(t('common.openFailed'), 'danger'));
  };
}
