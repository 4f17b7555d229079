import { Switch } from 'react-native';

import { useServices } from '../../services';
import { colors } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'color' | 'iconSize'
> {
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onValueChange,
  disabled,
  ...rowProps
}: SwitchRowProps) {
  const { haptics } = useServices();
  const changeValue = (nextValue: boolean) => {
    haptics.trigger('selection');
    onValueChange(nextValue);
  };
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={disabled}
          onValueChange={changeValue}
          hitSlop={12}
          trackColor={{ false: colors.border, true: colors.accent }}
          ios_backgroundColor={colors.border}
          thumbColor={disabled ? colors.textDisabled : colors.white}
        />
      }
    />
  );
}
