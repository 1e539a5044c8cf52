import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '@/services/storage';

/** The browser's AsyncStorage holds 5 MB, which the larger sample ledgers pass. */
export function createLargeStorage(): KeyValueStorage {
  const store = createStore('rincho-dev-ledger', 'values');
  return {
    getAllKeys: () => keys<string>(store),
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    multiRemove: (doomed) => delMany([...doomed], store),
  };
}
