import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useDeleteBeneficiaryMutation,
  useListBeneficiariesQuery,
} from '../../../api/endpoints/transfers';
import type { Schema } from '../../../api/types';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { spacing } from '../../../theme';
import { foldText } from '../../../utils/text';
import {
  AppText,
  Avatar,
  ConfirmSheet,
  ErrorState,
  IconButton,
  ListRow,
  Panel,
  SearchField,
  SkeletonRows,
} from '../../common';

interface BeneficiaryListProps {
  isListed: (beneficiary: Schema<'Beneficiary'>) => boolean;
  onSelect: (beneficiary: Schema<'Beneficiary'>) => void;
  /** Shown above a list that has rows. */
  header?: ReactNode;
  emptyState?: ReactNode;
}

const SEARCH_THRESHOLD = 8;

/** A whole IBAN does not fit on one line of the list. Review shows all of it. */
function formatShortAccount({
  iban,
  formattedAccount,
}: Schema<'Beneficiary'>): string {
  return iban ? `${iban.slice(0, 4)} •••• ${iban.slice(-4)}` : formattedAccount;
}

export function BeneficiaryList({
  isListed,
  onSelect,
  header,
  emptyState,
}: BeneficiaryListProps) {
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  const isOffline = useIsOffline();
  const { data, error, refetch } = useListBeneficiariesQuery();
  const [deleteBeneficiary, deletion] = useDeleteBeneficiaryMutation();
  const [query, setQuery] = useState('');
  const [deletionTarget, setDeletionTarget] = useState<Schema<'Beneficiary'>>();
  const [isConfirming, setIsConfirming] = useState(false);

  if (!data) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <SkeletonRows count={3} />
    );
  }
  const beneficiaries = data.items.filter(isListed);
  if (beneficiaries.length === 0) {
    return emptyState;
  }
  const matches = beneficiaries.filter(({ name }) =>
    foldText(name).includes(foldText(query.trim()))
  );

  const askToDelete = (beneficiary: Schema<'Beneficiary'>) => {
    deletion.reset();
    setDeletionTarget(beneficiary);
    setIsConfirming(true);
  };

  const confirmDeletion = async (id: string) => {
    const result = await deleteBeneficiary(id);
    if (!result.error) {
      setIsConfirming(false);
    }
  };

  return (
    <>
      {header}
      {(beneficiaries.length > SEARCH_THRESHOLD || query !== '') && (
        <SearchField
          label={t('transfers.beneficiaries.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matches.length === 0 ? (
        <AppText color="textMuted" align="center">
          {t('transfers.beneficiaries.noMatch')}
        </AppText>
      ) : (
        <Panel>
          {matches.map((beneficiary) => (
            <View key={beneficiary.id} style={styles.row}>
              <View style={styles.payee}>
                <ListRow
                  leading={<Avatar name={beneficiary.name} />}
                  title={beneficiary.name}
                  subtitle={formatShortAccount(beneficiary)}
                  trailing={null}
                  disabled={isOffline}
                  onPress={() => onSelect(beneficiary)}
                />
              </View>
              <IconButton
                icon={Trash2}
                color="textMuted"
                label={t('transfers.beneficiaries.delete', {
                  name: beneficiary.name,
                })}
                disabled={isOffline}
                onPress={() => askToDelete(beneficiary)}
              />
            </View>
          ))}
        </Panel>
      )}
      {deletionTarget && (
        <ConfirmSheet
          visible={isConfirming}
          onClose={() => setIsConfirming(false)}
          icon={Trash2}
          title={t('transfers.beneficiaries.deleteTitle', {
            name: deletionTarget.name,
          })}
          message={t('transfers.beneficiaries.deleteMessage')}
          confirmLabel={t('common.delete')}
          destructive
          busy={deletion.isLoading}
          error={deletion.error && describeError(deletion.error)}
          onConfirm={() => confirmDeletion(deletionTarget.id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  payee: { flex: 1 },
});
