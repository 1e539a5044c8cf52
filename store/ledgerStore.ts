import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Edit } from '@/domain/edits';
import { applyChange, EMPTY_LEDGER, type Ledger } from '@/domain/ledger';
import { createQueue } from '@/domain/queue';
import type { KeyValueStorage } from '@/services/storage';
import { createLedgerWriter, type LedgerWriter } from './disk/ledgerWriter';
import { readLedger, type Reading } from './disk/readLedger';
import type { Watch } from './runJob';

export interface LedgerState {
  status: 'opening' | 'ready' | 'damaged' | 'unknownFormat';
  /** Always what the disk holds. While damaged, what could still be read. */
  ledger: Ledger;
  open(): Promise<void>;
  /** Resolves once the edit is on disk. When it rejects, nothing has changed. */
  commit(edit: Edit, watch?: Watch): Promise<void>;
  /** Gives up what a damaged ledger has lost, and carries on from the rest. */
  acceptDamage(): Promise<void>;
}

export type LedgerStore = StoreApi<LedgerState>;

export function createLedgerStore(storage: KeyValueStorage, newId: () => string): LedgerStore {
  const enqueue = createQueue();
  let disk: { condition: Reading['condition']; write: LedgerWriter } | null = null;

  return createStore<LedgerState>((set, get) => {
    async function writeAfresh(from: Reading['condition']): Promise<void> {
      if (disk?.condition !== from) return;
      const { tickets, ...profile } = get().ledger;
      await disk.write({ remove: [], add: tickets }, profile);
      disk.condition = 'whole';
      set({ status: 'ready' });
    }

    async function open(): Promise<void> {
      const reading = await readLedger(storage);
      const { condition, ledger } = reading;
      disk = { condition, write: createLedgerWriter(storage, reading, newId) };
      set({ ledger, status: condition === 'whole' || condition === 'blank' ? 'ready' : condition });
    }

    async function commit(edit: Edit, watch?: Watch): Promise<void> {
      // An empty root goes first, so that pages without a root always mean damage.
      await writeAfresh('blank');
      if (disk?.condition !== 'whole') throw new Error('The ledger is not open for writing');

      const now = Date.now();
      const { remove = [], add = [], ...changes } = edit(get().ledger, { now, newId });
      const { tickets, ...before } = get().ledger;
      const profile = { ...before, ...changes };
      if (remove.length + add.length > 0) profile.ticketsChangedAt = now;
      await disk.write({ remove, add }, profile, watch);
      set({ ledger: { ...profile, tickets: applyChange(tickets, { remove, add }) } });
    }

    return {
      status: 'opening',
      ledger: EMPTY_LEDGER,
      open: () => enqueue(open),
      commit: (edit, watch) => enqueue(() => commit(edit, watch)),
      acceptDamage: () => enqueue(() => writeAfresh('damaged')),
    };
  });
}
