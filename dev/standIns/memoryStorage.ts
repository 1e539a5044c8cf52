import type { KeyValueStorage } from '@/services/storage';

export const memoryStorage = (values: Map<string, string> = new Map()): KeyValueStorage => ({
  getAllKeys: async () => [...values.keys()],
  getItem: async (key) => values.get(key) ?? null,
  setItem: async (key, value) => void values.set(key, value),
  multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
});
