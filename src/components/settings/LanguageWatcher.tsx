import { useEffect, useEffectEvent } from 'react';

import { useChangeLanguageMutation } from '../../api/endpoints/settings';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLanguage } from '../../hooks/useLanguage';

/** Tells the server the app's language, which it uses for e-mail, SMS and push texts. */
export function LanguageWatcher() {
  const language = useLanguage();
  const isOffline = useIsOffline();
  const { user } = useCurrentUser();
  const [changeLanguage] = useChangeLanguageMutation();

  // A change on the server is not a trigger: two devices in different languages would overwrite each other forever.
  const sendLanguage = useEffectEvent(() => {
    if (user?.language !== language) {
      changeLanguage({ language });
    }
  });

  useEffect(() => {
    if (!isOffline) {
      sendLanguage();
    }
  }, [language, isOffline]);

  return null;
}
