import { EMPTY_LEDGER, inLedgerOrder, type Ledger } from '@/domain/ledger';
import type { Ticket } from '@/domain/ticket';
import type { KeyValueStorage } from '@/services/storage';
import { isPageKey, parsePage, type Page } from './pages';
import { parseRoot, ROOT_KEY } from './root';

export interface Reading {
  /** `blank` is a new install. A `damaged` ledger holds what could still be read. */
  condition: 'whole' | 'blank' | 'damaged' | 'unknownFormat';
  ledger: Ledger;
  pages: readonly Page[];
  /** Every page on disk, also those that an interrupted commit left behind. */
  storedPageKeys: readonly string[];
}

const ticketsOf = (pages: readonly Page[]): Ticket[] =>
  ([] as Ticket[]).concat(...pages.map((page) => page.tickets));

/** Without the root, old pages may repeat a ticket, and sites that the bettor added are unknown. */
function salvage(pages: readonly Page[]): Ticket[] {
  const byEdit = ticketsOf(pages).sort((a, b) => a.updatedAt - b.updatedAt);
  const latest = new Map(byEdit.map((ticket) => [ticket.id, ticket]));
  const siteIds = new Set<string | null>(EMPTY_LEDGER.sites.map(({ id }) => id));
  return [...latest.values()].map((ticket) =>
    siteIds.has(ticket.siteId) ? ticket : { ...ticket, siteId: null },
  );
}

/** Never writes and never rejects. */
export async function readLedger(storage: KeyValueStorage): Promise<Reading> {
  const readOrNull = <T>(key: string, parse: (text: string) => T): Promise<T | null> =>
    storage
      .getItem(key)
      .then((text) => (text === null ? null : parse(text)))
      .catch(() => null);

  const keys = await storage.getAllKeys().catch(() => null);
  const storedPageKeys = keys?.filter(isPageKey) ?? [];
  const nothing = { ledger: EMPTY_LEDGER, pages: [], storedPageKeys };
  if (keys && !keys.includes(ROOT_KEY) && storedPageKeys.length === 0)
    return { condition: 'blank', ...nothing };

  const root = await readOrNull(ROOT_KEY, parseRoot);
  if (root === 'unknownFormat') return { condition: root, ...nothing };

  const wanted = [...(root?.pageKeys ?? storedPageKeys)].sort();
  const read = await Promise.all(
    wanted.map((key) => readOrNull(key, (text) => parsePage(key, text))),
  );
  const pages = read.filter((page) => page !== null);
  const tickets = (root ? ticketsOf(pages) : salvage(pages)).sort(inLedgerOrder);
  const isWhole = keys && root && pages.length === wanted.length;
  return {
    condition: isWhole ? 'whole' : 'damaged',
    ledger: { ...EMPTY_LEDGER, ...root?.profile, tickets },
    pages: isWhole ? pages : [],
    storedPageKeys,
  };
}
