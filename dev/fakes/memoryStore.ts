import type { KeyValueStore } from '../../src/services';

export interface MemoryStore extends KeyValueStore {
  items: Map<string, string>;
}

export function createMemoryStore(
  initialItems: Record<string, string> = {}
): MemoryStore {
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    async getItem(key) {
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
    async clear() {
      items.clear();
    },
  };
}
