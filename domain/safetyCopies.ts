import { localDate, type Timestamp } from './dates';
import type { Ledger } from './ledger';
import { groupBy } from './lists';

const KEPT_COPIES = { daily: 3, replace: 2, deleteAll: 2 };
const COPY_NAME = /^rincho-(\d+)-(daily|replace|deleteAll)-(\d+)\.csv$/;

export type CopyReason = keyof typeof KEPT_COPIES;

export interface SafetyCopy {
  savedAt: Timestamp;
  reason: CopyReason;
  ticketCount: number;
}

/** The name says all that a list needs, so listing opens no file. */
export const copyName = ({ savedAt, reason, ticketCount }: SafetyCopy): string =>
  `rincho-${savedAt}-${reason}-${ticketCount}.csv`;

/** The copies among a folder's files, newest first. */
export const copiesNamed = (names: readonly string[]): SafetyCopy[] =>
  names
    .map((name) => COPY_NAME.exec(name))
    .filter((match) => match !== null)
    .map(([, savedAt, reason, count]) => ({
      savedAt: Number(savedAt),
      reason: reason as CopyReason,
      ticketCount: Number(count),
    }))
    .sort((a, b) => b.savedAt - a.savedAt);

/** The fullest copy always stays, so the first days after a wipe cannot push out years of tickets. */
export function surplusCopies(copies: readonly SafetyCopy[]): SafetyCopy[] {
  const most = Math.max(...copies.map(({ ticketCount }) => ticketCount));
  const fullest = copies.find(({ ticketCount }) => ticketCount === most);
  return [...groupBy(copies, ({ reason }) => reason)]
    .flatMap(([reason, alike]) => alike.slice(KEPT_COPIES[reason]))
    .filter((copy) => copy !== fullest);
}

export function isDailyCopyDue(
  { ticketsChangedAt }: Ledger,
  copies: readonly SafetyCopy[],
  now: Timestamp,
): boolean {
  const last = copies.find(({ reason }) => reason === 'daily');
  if (ticketsChangedAt === null) return false;
  return !last || (ticketsChangedAt > last.savedAt && localDate(last.savedAt) !== localDate(now));
}

/** A ledger that never held a ticket beside a copy that does: the storage was wiped. */
export const copyToOffer = (
  { ticketsChangedAt }: Ledger,
  copies: readonly SafetyCopy[],
): SafetyCopy | null => (ticketsChangedAt === null ? (copies[0] ?? null) : null);
