import type { KeyValueStorage } from '@/services/keyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  /** The stored texts by key, unaffected by `failures`. */
  entries: Map<string, string>;
  /** While a flag is true, every operation of that kind rejects. */
  failures: { read: boolean; write: boolean };
}

export const createMemoryStorage = (initialEntries: Record<string, string> = {}): MemoryStorage => {
  const entries = new Map(Object.entries(initialEntries));
  const failures = { read: false, write: false };

  const throwIfFailing = (operation: keyof typeof failures, key: string): void => {
    if (failures[operation]) throw new Error(`Injected ${operation} failure for key "${key}"`);
  };

  return {
    entries,
    failures,
    getItem: async (key) => {
      throwIfFailing('read', key);
      return entries.get(key) ?? null;
    },
    setItem: async (key, value) => {
      throwIfFailing('write', key);
      entries.set(key, value);
    },
    removeItem: async (key) => {
      throwIfFailing('write', key);
      entries.delete(key);
    },
  };
};
