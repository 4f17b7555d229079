import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { COMPACT_WINDOW_HEIGHT, spacing } from '../../../theme';
import { AmountText, AppText, DetailRow, Divider, Panel } from '../../common';
import { useTransferRows } from '../hooks/useTransferRows';
import { getPayeeLabel } from '../payees';
import { PayeeAvatar } from './PayeeAvatar';

interface ReviewSummaryProps {
  draft: Schema<'Transfer'>;
  nameCheckOutcome?: Schema<'NameCheck'>['outcome'];
}

export function ReviewSummary({ draft, nameCheckOutcome }: ReviewSummaryProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { phoneRows, noteRows, conversionRows } = useTransferRows(draft);
  const hasAvatar = useWindowDimensions().height >= COMPACT_WINDOW_HEIGHT;
  const { review, sendCurrency, feeMinor } = draft;
  const isFeeIncluded = feeMinor > 0 && draft.totalMinor === draft.amountMinor;
  const arrival = draft.isInstant ? 'member' : draft.type;

  return (
    <>
      <View style={styles.header}>
        {hasAvatar && <PayeeAvatar payee={draft.payee} size={64} />}
        <AmountText amountMinor={draft.amountMinor} currency={sendCurrency} />
        <AppText color="textMuted" align="center">
          {t('transfers.review.to', { name: getPayeeLabel(draft.payee) })}
        </AppText>
        {draft.payeeAccount && (
          <AppText variant="secondaryStrong" align="center" tabular>
            {draft.payeeAccount}
          </AppText>
        )}
      </View>
      <Panel>
        {[...phoneRows, ...noteRows].map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
        {nameCheckOutcome && (
          <DetailRow
            label={t('transfers.rows.nameCheck')}
            value={t(`transfers.nameCheck.${nameCheckOutcome}.summary`)}
            valueColor={nameCheckOutcome === 'match' ? 'positive' : 'warning'}
          />
        )}
        <DetailRow
          label={t('transfers.rows.arrives')}
          value={t(`transfers.arrivals.${arrival}`)}
        />
        {review?.usage && (
          <DetailRow
            label={t('transfers.rows.freeTransfers')}
            value={t('transfers.review.freeTransfersUsed', {
              used: review.usage.freeTransfersUsed,
              limit: review.usage.freeTransfersLimit,
            })}
          />
        )}
        <DetailRow
          label={t(`transfers.rows.${isFeeIncluded ? 'includedFee' : 'fee'}`)}
          value={
            feeMinor > 0
              ? format.money(feeMinor, sendCurrency)
              : t('common.noFee')
          }
        />
        {conversionRows.map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
        <Divider />
        <DetailRow
          label={t('transfers.rows.total')}
          value={format.money(draft.totalMinor, sendCurrency)}
        />
        {review && (
          <DetailRow
            label={t('transfers.rows.balanceAfter')}
            value={format.money(review.balanceAfterMinor, sendCurrency)}
          />
        )}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
});
