import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../theme';
import { AppText, Icon, Touchable, useCopy } from '../../common';

interface ReferralCodeProps {
  code: string;
}

export function ReferralCode({ code }: ReferralCodeProps) {
  const { t } = useTranslation();
  const copyText = useCopy();
  return (
    <Touchable
      aria-label={t('invite.copyCode', { code: [...code].join(' ') })}
      onPress={() => copyText(code)}
      style={styles.box}
    >
      <AppText variant="subtitle" style={styles.code}>
        {code}
      </AppText>
      <Icon icon={Copy} color="accent" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingHorizontal: spacing.gutter,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textDisabled,
    borderRadius: radii.control,
  },
  code: { flex: 1, fontWeight: '700', letterSpacing: 4 },
});
