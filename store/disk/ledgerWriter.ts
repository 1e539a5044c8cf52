import type { Profile, TicketChange } from '@/domain/ledger';
import { sumOf } from '@/domain/lists';
import type { KeyValueStorage } from '@/services/storage';
import { throwIfCancelled, type Watch } from '../runJob';
import { packPages, pageKey, planPages, type Page } from './pages';
import type { Reading } from './readLedger';
import { formatRoot, ROOT_KEY } from './root';

const KEY_ID_LENGTH = 12;

export type LedgerWriter = (change: TicketChange, profile: Profile, watch?: Watch) => Promise<void>;

/**
 * Writes changed pages under new keys and then the root that names them, so the disk holds the
 * old ledger or the new one whenever the app dies. Calls must not overlap.
 */
export function createLedgerWriter(
  storage: KeyValueStorage,
  reading: Reading,
  newId: () => string,
): LedgerWriter {
  let { pages } = reading;
  const storedKeys = new Set(reading.storedPageKeys);

  async function discard(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    try {
      await storage.multiRemove(keys);
      keys.forEach((key) => storedKeys.delete(key));
    } catch {
      // Pages that no root names do no harm, and the next commit tries again.
    }
  }

  async function writePages(change: TicketChange, watch: Watch): Promise<Page[]> {
    const { kept, rewrites } = planPages(pages, change);
    const total = sumOf([...rewrites.values()], (tickets) => tickets.length);
    const written: Page[] = [];
    let done = 0;
    try {
      for (const [month, ticketsOfMonth] of rewrites) {
        for (const { tickets, text } of packPages(ticketsOfMonth)) {
          const key = pageKey(month, newId().slice(-KEY_ID_LENGTH));
          written.push({ key, month, tickets });
          storedKeys.add(key);
          await storage.setItem(key, text);
          watch.onProgress?.((done += tickets.length) / total);
          throwIfCancelled(watch);
        }
      }
    } catch (error) {
      await discard(written.map(({ key }) => key));
      throw error;
    }
    return [...kept, ...written];
  }

  return async (change, profile, watch = {}) => {
    const next = await writePages(change, watch);
    const pageKeys = next.map(({ key }) => key);
    // A root write that reports failure may still have landed, so its pages must stay.
    await storage.setItem(ROOT_KEY, formatRoot({ pageKeys, profile }));
    pages = next;
    const named = new Set(pageKeys);
    await discard([...storedKeys].filter((key) => !named.has(key)));
  };
}
