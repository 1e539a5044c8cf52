import { createStore, del, get, keys, set } from 'idb-keyval';
import type { CopyFolder } from '@/services/files';

export function createCopyFolder(): CopyFolder {
  const store = createStore('rincho-dev-copies', 'files');
  return {
    list: () => keys<string>(store),
    read: async (name) => new TextEncoder().encode(await get<string>(name, store)),
    write: (name, text) => set(name, text, store),
    remove: (name) => del(name, store),
  };
}
