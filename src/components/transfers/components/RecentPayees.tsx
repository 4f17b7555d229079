import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useListRecentPayeesQuery } from '../../../api/endpoints/transfers';
import type { Schema } from '../../../api/types';
import { colors, radii, spacing } from '../../../theme';
import { AppText, Icon, SectionHeader, Touchable } from '../../common';
import { usePayeeNavigation } from '../hooks/usePayeeNavigation';
import { getPayeeKey, getPayeeLabel } from '../payees';
import { TRANSFER_TYPE_STYLES } from '../transferTypes';
import { PayeeAvatar } from './PayeeAvatar';

interface RecentPayeesProps {
  disabled: boolean;
}

const AVATAR_SIZE = 58;
const PHONE_SUFFIX_LENGTH = 4;

/** A shortcut that the hub works without, so it is absent until there are payees to show. */
export function RecentPayees({ disabled }: RecentPayeesProps) {
  const { t } = useTranslation();
  const { data } = useListRecentPayeesQuery();
  const openPayee = usePayeeNavigation();
  if (!data?.items.length) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('transfers.hub.recent')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      >
        {data.items.map((payee) => (
          <Touchable
            key={getPayeeKey(payee)}
            aria-label={t('transfers.amount.title', {
              name: getPayeeLabel(payee),
            })}
            disabled={disabled}
            onPress={() => openPayee(payee)}
            style={[styles.payee, disabled && styles.disabled]}
          >
            <View>
              <PayeeAvatar payee={payee} size={AVATAR_SIZE} />
              {payee.beneficiary && (
                <View style={styles.typeBadge}>
                  <Icon {...TRANSFER_TYPE_STYLES[payee.type]} size={12} />
                </View>
              )}
            </View>
            <AppText variant="secondary" numberOfLines={1}>
              {getShortLabel(payee)}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </>
  );
}

function getShortLabel({ name, phoneNumber }: Schema<'Payee'>): string {
  if (phoneNumber) {
    return `•• ${phoneNumber.slice(-PHONE_SUFFIX_LENGTH)}`;
  }
  const [firstWord, ...otherWords] = name.split(' ');
  const [lastInitial] = otherWords.at(-1) ?? '';
  return lastInitial ? `${firstWord} ${lastInitial}.` : name;
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  listContent: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  payee: { width: 78, alignItems: 'center', gap: spacing.sm },
  disabled: { opacity: 0.4 },
  typeBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.surfaceRaised,
  },
});
