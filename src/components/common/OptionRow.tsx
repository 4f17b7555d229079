import Check from 'lucide-react-native/icons/check';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface OptionRowProps extends Omit<
  ListRowProps,
  'trailing' | 'destructive'
> {
  selected: boolean;
  onPress: () => void;
}

/** One choice of several. */
export function OptionRow({ selected, ...rowProps }: OptionRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={selected}
      trailing={
        selected ? <Icon icon={Check} color="accent" strokeWidth={2.5} /> : null
      }
    />
  );
}
