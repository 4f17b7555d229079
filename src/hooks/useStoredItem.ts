import { useMemo } from 'react';

import { useStoreDependencies } from '../store/hooks';

export interface StoredItem<Value> {
  load(): Promise<Value | null>;
  /** Resolves once the value is on disk. */
  save(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** A small JSON value that survives a restart. It is encrypted, and erased on sign-out. */
export function useStoredItem<Value>(name: string): StoredItem<Value> {
  const { encryptedStorage } = useStoreDependencies();
  return useMemo(
    () => ({
      async load() {
        const json = await encryptedStorage.getItem(name);
        return json === null ? null : JSON.parse(json);
      },
      save: (value) => encryptedStorage.setItem(name, JSON.stringify(value)),
      remove: () => encryptedStorage.removeItem(name),
    }),
    [encryptedStorage, name]
  );
}
