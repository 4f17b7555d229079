import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useSignOut } from '../../../hooks/useSignOut';
import { IconButton, ListRow, Panel, Sheet } from '../../common';

/** The ways out of onboarding for a user who has no Settings tab yet. */
export function ProspectMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const { user } = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);

  function openDeletion() {
    setIsOpen(false);
    navigation.navigate('RequestDeletion');
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('onboarding.menu.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('onboarding.menu.title')}
        description={user?.email}
      >
        <Panel>
          <ListRow
            icon={LogOut}
            title={t('onboarding.menu.signOut')}
            subtitle={t('onboarding.menu.signOutHint')}
            onPress={signOut}
          />
          {user?.kycStatus !== 'approved' && (
            <ListRow
              icon={Trash}
              destructive
              title={t('onboarding.menu.requestDeletion')}
              onPress={openDeletion}
            />
          )}
        </Panel>
      </Sheet>
    </>
  );
}
