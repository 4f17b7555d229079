import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { StoredItem } from './useStoredItem';

/** Returns the value that `item` held when the screen last gained focus. */
export function useStoredValue<Value>(
  item: StoredItem<Value>
): Value | undefined {
  const [value, setValue] = useState<Value>();

  useFocusEffect(
    useCallback(() => {
      item.load().then((storedValue) => setValue(storedValue ?? undefined));
    }, [item])
  );
  return value;
}
