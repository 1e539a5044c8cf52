import { createStore, type StoreApi } from 'zustand/vanilla';
import { writeCsv } from '@/domain/csv/write';
import type { Edit } from '@/domain/edits';
import {
  copiesNamed,
  copyName,
  isDailyCopyDue,
  surplusCopies,
  type CopyReason,
  type SafetyCopy,
} from '@/domain/safetyCopies';
import type { CopyFolder } from '@/services/files';
import type { LedgerStore } from './ledgerStore';
import { runJob, stretchOf, throwIfCancelled, type Pace, type Watch } from './runJob';

export interface BackupState {
  /** Newest first. */
  copies: readonly SafetyCopy[];
  refresh(): Promise<void>;
  /** Does nothing unless a copy is due. One that is under way gives way to this one. */
  saveDailyCopy(pace: Pace): Promise<void>;
  /** Commits an edit that throws tickets away, but only once they are in a safety copy. */
  commitWithCopy(reason: CopyReason, edit: Edit, watch?: Watch): Promise<void>;
  read(copy: SafetyCopy): Promise<Uint8Array>;
  erase(copy: SafetyCopy): Promise<void>;
}

export function createBackupStore(
  folder: CopyFolder,
  ledgerStore: LedgerStore,
): StoreApi<BackupState> {
  let dailyCopy = new AbortController();

  return createStore<BackupState>((set, get) => {
    const refresh = async (): Promise<void> => set({ copies: copiesNamed(await folder.list()) });

    async function erase(copy: SafetyCopy): Promise<void> {
      await folder.remove(copyName(copy));
      await refresh();
    }

    async function saveCopy(reason: CopyReason, watch: Watch): Promise<void> {
      throwIfCancelled(watch);
      const { tickets, sites } = ledgerStore.getState().ledger;
      if (tickets.length === 0) return;
      const name = copyName({ savedAt: Date.now(), reason, ticketCount: tickets.length });
      await folder.write(name, await runJob(writeCsv(tickets, sites, 'ja'), watch));
      await refresh();
      await Promise.allSettled(surplusCopies(get().copies).map(erase));
    }

    return {
      copies: [],
      refresh,
      erase,
      read: (copy) => folder.read(copyName(copy)),

      async saveDailyCopy(pace) {
        dailyCopy.abort();
        const { signal } = (dailyCopy = new AbortController());
        await refresh();
        const { status, ledger } = ledgerStore.getState();
        const isDue = status === 'ready' && isDailyCopyDue(ledger, get().copies, Date.now());
        if (isDue) await saveCopy('daily', { pace, signal });
      },

      async commitWithCopy(reason, edit, watch = {}) {
        await saveCopy(reason, stretchOf(watch, 0, 0.5));
        throwIfCancelled(watch);
        await ledgerStore.getState().commit(edit, stretchOf(watch, 0.5, 1));
      },
    };
  });
}
