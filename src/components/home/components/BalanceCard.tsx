import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useFittedTextStyle } from '../../../hooks/useFittedTextStyle';
import { useLanguage } from '../../../hooks/useLanguage';
import { colors, getTint, sizes, spacing } from '../../../theme';
import { formatMoneyParts } from '../../../utils/money';
import { AppText, Glow, Icon, Panel, Touchable } from '../../common';

const FRACTION_SCALE = 0.66;

interface BalanceCardProps {
  account: Schema<'Account'>;
  usage: Schema<'Usage'>;
}

export function BalanceCard({ account, usage }: BalanceCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { prefix, integer, fraction, suffix } = formatMoneyParts(
    account.balanceMinor,
    account.currency,
    useLanguage()
  );
  const fittedStyle = useFittedTextStyle(
    prefix + integer + fraction + suffix,
    'balance'
  );

  return (
    <Panel style={styles.card}>
      <Glow color="accent" />
      <View accessible style={styles.balance}>
        <AppText color="textMuted">{t('home.balance')}</AppText>
        <AppText variant="balance" allowFontScaling={false} style={fittedStyle}>
          {prefix + integer}
          <Text
            style={[
              styles.fraction,
              { fontSize: fittedStyle.fontSize * FRACTION_SCALE },
            ]}
          >
            {fraction + suffix}
          </Text>
        </AppText>
      </View>
      <Touchable
        feedback="highlight"
        accessibilityHint={t('home.usageHint')}
        onPress={() => navigation.navigate('Plan')}
        style={styles.usage}
      >
        <AppText
          variant="secondary"
          color="textMuted"
          align="center"
          style={styles.usageText}
        >
          {t('home.usage', { ...usage })}
        </AppText>
        <Icon icon={ChevronRight} size={14} color="textMuted" />
      </Touchable>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  balance: {
    alignItems: 'center',
    paddingTop: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  fraction: { color: getTint('textPrimary', 0.8), letterSpacing: 0 },
  usage: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.pressedOverlay,
  },
  usageText: { flexShrink: 1 },
});
