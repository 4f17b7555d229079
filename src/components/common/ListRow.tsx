import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { IconBadge } from './IconBadge';
import { Row, type RowProps } from './Row';

export interface ListRowProps extends Omit<RowProps, 'children'> {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconComponent;
  /** The colour of the icon badge. */
  color?: ColorName;
  iconSize?: number;
  /** Replaces the icon badge. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  trailing?: ReactNode;
  destructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textMuted',
  icon,
  color,
  iconSize,
  leading,
  value,
  trailing,
  destructive,
  ...rowProps
}: ListRowProps) {
  const hasChevron = trailing === undefined && rowProps.onPress !== undefined;
  return (
    <Row {...rowProps}>
      {leading ??
        (icon && (
          <IconBadge
            icon={icon}
            size={iconSize}
            color={destructive ? 'danger' : color}
          />
        ))}
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={destructive ? 'danger' : 'textPrimary'}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color={subtitleColor}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText color="textMuted" align="right" tabular style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {hasChevron ? (
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      ) : (
        trailing
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  value: { maxWidth: '45%' },
});
