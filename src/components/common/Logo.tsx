import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { type ColorName, colors, spacing } from '../../theme';
import { AppText } from './AppText';

/** The mark in a 48 × 48 box, for use inside an `Svg`. */
export function LogoPetals({ fill }: { fill: string }) {
  return (
    <G fill={fill}>
      <Path d="M24 22C17 17 17 8 24 2c7 6 7 15 0 20z" />
      <Path d="M26 24c5-7 14-7 20 0-6 7-15 7-20 0z" opacity={0.8} />
      <Path d="M24 26c7 5 7 14 0 20-7-6-7-15 0-20z" opacity={0.6} />
      <Path d="M22 24c-5 7-14 7-20 0 6-7 15-7 20 0z" opacity={0.8} />
    </G>
  );
}

interface LogoProps {
  size?: number;
  color?: ColorName;
  withName?: boolean;
}

export function Logo({ size = 48, color = 'accent', withName }: LogoProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.appName')}
      style={styles.logo}
    >
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <LogoPetals fill={colors[color]} />
      </Svg>
      {withName && (
        <AppText
          variant="title"
          allowFontScaling={false}
          style={{ fontSize: size * 0.78, lineHeight: size }}
        >
          {t('common.appName')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
