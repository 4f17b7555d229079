import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useFindMemberMutation,
  useListRecentPayeesQuery,
} from '../../api/endpoints/transfers';
import { isApiError } from '../../api/errors';
import type { Schema } from '../../api/types';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';
import {
  Avatar,
  Button,
  ListRow,
  OfflineBanner,
  Panel,
  Screen,
  SectionHeader,
  TextField,
} from '../common';

const CONTACT_MAX_LENGTH = 320;

export function MemberSearchScreen({
  navigation,
}: ScreenProps<'MemberSearch'>) {
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  const isOffline = useIsOffline();
  const [contact, setContact] = useState('');
  const [findMember, { isLoading, error, reset }] = useFindMemberMutation();
  const { data: recentPayees } = useListRecentPayeesQuery();
  const recentMembers =
    recentPayees?.items.filter((payee) => payee.type === 'member') ?? [];
  const canSearch = contact.trim() !== '' && !isOffline;
  const isNotMember = isApiError(error) && error.code === 'member_not_found';

  const openAmount = (payee: Schema<'Payee'>) =>
    navigation.navigate('TransferAmount', { payee });

  const searchMember = async () => {
    const { data: payee } = await findMember({ contact });
    if (payee) {
      openAmount(payee);
    }
  };

  return (
    <Screen
      title={t('transfers.search.title')}
      footer={
        <>
          <Button
            label={t('transfers.search.submit')}
            disabled={!canSearch}
            busy={isLoading}
            onPress={searchMember}
          />
          {isNotMember && (
            <Button
              variant="text"
              label={t('transfers.search.invite')}
              onPress={() => navigation.navigate('Invite')}
            />
          )}
        </>
      }
    >
      <OfflineBanner />
      <TextField
        label={t('transfers.search.label')}
        hint={t('transfers.search.hint')}
        error={error && describeError(error)}
        icon={Search}
        value={contact}
        onChangeText={(text) => {
          setContact(text);
          reset();
        }}
        onSubmitEditing={canSearch ? searchMember : undefined}
        maxLength={CONTACT_MAX_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="email-address"
        returnKeyType="search"
      />
      {recentMembers.length > 0 && (
        <>
          <SectionHeader title={t('transfers.hub.recent')} />
          <Panel>
            {recentMembers.map((payee) => (
              <ListRow
                key={payee.recipientUserId}
                leading={<Avatar name={payee.name} />}
                title={payee.name}
                disabled={isOffline}
                onPress={() => openAmount(payee)}
              />
            ))}
          </Panel>
        </>
      )}
    </Screen>
  );
}
