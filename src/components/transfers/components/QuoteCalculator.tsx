import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { colors, radii, sizes, spacing, typography } from '../../../theme';
import {
  AppText,
  DetailRow,
  FieldError,
  Icon,
  Panel,
  Skeleton,
  Touchable,
} from '../../common';
import { formatRate } from '../rates';

interface QuoteCalculatorProps {
  amountText: string;
  onChangeAmountText: (text: string) => void;
  amountError?: string;
  account?: Schema<'Account'>;
  recipientName: string;
  receiveCurrency?: string;
  onCurrencyPress: () => void;
  quote?: Schema<'Quote'>;
  isLoading: boolean;
  isExpired: boolean;
}

const AMOUNT_MAX_LENGTH = 20;
const NO_VALUE = '–';

export function QuoteCalculator({
  amountText,
  onChangeAmountText,
  amountError,
  account,
  recipientName,
  receiveCurrency,
  onCurrencyPress,
  quote,
  isLoading,
  isExpired,
}: QuoteCalculatorProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const formatSent = (amountMinor: number) =>
    quote ? format.money(amountMinor, quote.sendCurrency) : NO_VALUE;

  return (
    <>
      <Panel padded>
        <View style={styles.row}>
          <AppText variant="secondary" color="textMuted" style={styles.fill}>
            {t('transfers.world.youSend')}
          </AppText>
          {account && (
            <AppText variant="secondary" color="textMuted">
              {t('transfers.amount.balance', {
                balance: format.money(account.balanceMinor, account.currency),
              })}
            </AppText>
          )}
        </View>
        <View style={styles.row}>
          <TextInput
            aria-label={t('transfers.world.youSend')}
            value={amountText}
            onChangeText={onChangeAmountText}
            placeholder={format.decimal('0.00')}
            placeholderTextColor={colors.textDisabled}
            selectionColor={colors.accent}
            keyboardType="decimal-pad"
            keyboardAppearance="dark"
            returnKeyType="done"
            maxFontSizeMultiplier={1.5}
            maxLength={AMOUNT_MAX_LENGTH}
            autoFocus={amountText === ''}
            style={styles.input}
          />
          <AppText variant="bodyStrong">{account?.currency}</AppText>
        </View>
        {amountError && <FieldError message={amountError} />}
      </Panel>
      <View>
        <DetailRow
          label={t('transfers.rows.fee')}
          value={formatSent(-(quote?.feeMinor ?? 0))}
        />
        <DetailRow
          label={t('transfers.rows.converted')}
          value={formatSent(quote ? quote.amountMinor - quote.feeMinor : 0)}
        />
        <DetailRow
          label={t('transfers.rows.rate')}
          value={quote ? formatRate(quote, format) : NO_VALUE}
        />
      </View>
      <Panel padded>
        <AppText variant="secondary" color="textMuted">
          {t('transfers.world.receives', { name: recipientName })}
        </AppText>
        <View style={styles.row}>
          <View style={styles.fill}>
            {isLoading ? (
              <Skeleton width={140} height={typography.display.lineHeight} />
            ) : (
              <AppText
                variant="display"
                color={quote && !isExpired ? 'positive' : 'textMuted'}
                tabular
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {quote
                  ? format.money(
                      quote.receiveAmountMinor,
                      quote.receiveCurrency,
                      { exponent: quote.receiveExponent }
                    )
                  : NO_VALUE}
              </AppText>
            )}
          </View>
          {receiveCurrency && (
            <Touchable
              aria-label={t('transfers.world.changeCurrency', {
                currency: receiveCurrency,
              })}
              onPress={onCurrencyPress}
              style={styles.currency}
            >
              <AppText variant="bodyStrong">{receiveCurrency}</AppText>
              <Icon icon={ChevronDown} size={16} />
            </Touchable>
          )}
        </View>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.textPrimary,
    fontSize: typography.display.fontSize,
    fontWeight: typography.display.fontWeight,
    fontVariant: ['tabular-nums'],
  },
  currency: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
});
