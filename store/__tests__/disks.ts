import { randomUUID } from 'node:crypto';
import { writeSampleLedger } from '@/dev/sample/ledger';
import { memoryStorage } from '@/dev/standIns/memoryStorage';
import { createLedgerStore } from '../ledgerStore';

export async function openOn(storage) {
  const store = createLedgerStore(storage, randomUUID);
  await store.getState().open();
  return store;
}

export const reopened = async (values) => (await openOn(memoryStorage(values))).getState();

export async function sampleDisk(count, perDay = 3) {
  const values = new Map();
  await writeSampleLedger(memoryStorage(values), { count, perDay, lastDay: '2027-01-15' });
  return values;
}

/**
 * Goes wrong at its `nth` write, counting each key. `fails` refuses that one, `lands` makes it but
 * reports failure, and `dies` makes neither that one nor any later.
 */
export function faultyStorage(values, fault, nth) {
  let writes = 0;
  function write(apply) {
    const isStruck = fault === 'dies' ? ++writes >= nth : ++writes === nth;
    if (!isStruck || fault === 'lands') apply();
    if (isStruck) throw new Error('The disk failed');
  }
  return {
    ...memoryStorage(values),
    setItem: async (key, value) => write(() => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => write(() => values.delete(key))),
    wasStruck: () => writes >= nth,
  };
}
