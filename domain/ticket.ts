import type { BetType } from './betTypes';
import type { IsoDate, Timestamp } from './dates';
import type { Line } from './lines';
import { sumOf } from './lists';
import type { Yen } from './money';
import {
  RACE_NUMBERS,
  SESSIONS,
  type AnchorPosition,
  type FieldSize,
  type Finish,
  type Grade,
  type RaceClass,
  type Session,
} from './race';

export const MAX_MEMO_LENGTH = 500;

export type Status = 'pending' | 'settled' | 'refunded';

export const SOURCES = ['manual', 'import'] as const;
export type Source = (typeof SOURCES)[number];

/** The payout per 100 yen, by combination id. */
export type Odds = Readonly<Record<string, Yen>>;

export interface RaceResult extends Finish {
  /** Holds the combinations that this ticket hit, and no others. */
  odds: Odds;
  enteredAt: Timestamp;
}

/** What was bought. Whatever the bettor did not enter is null. */
export interface Purchase {
  date: IsoDate;
  venueId: string | null;
  raceNo: number | null;
  session: Session | null;
  grade: Grade | null;
  raceClass: RaceClass | null;
  fieldSize: FieldSize | null;
  meetDay: number | null;
  betType: BetType | null;
  anchorPosition: AnchorPosition | null;
  siteId: string | null;
  isAir: boolean;
  memo: string;
  /** With lines, the bet type is set, and the count and the stake are their sums. */
  lines: readonly Line[];
  combinationCount: number;
  stakeYen: Yen;
}

/** The part of a purchase that is judged. */
export type Wager = Pick<Purchase, 'betType' | 'fieldSize' | 'lines'>;

/** What came back. */
export interface Settlement {
  status: Status;
  /** Null while pending, and the stake when refunded. */
  payoutYen: Yen | null;
  hit: boolean;
  /** Only a ticket with lines has one. */
  result: RaceResult | null;
}

export interface Ticket extends Purchase, Settlement {
  id: string;
  source: Source;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** A ticket before the ledger has given it an id and its times. */
export type TicketEntry = Purchase & Settlement;

export const BLANK_PURCHASE: Omit<Purchase, 'date' | 'stakeYen'> = {
  venueId: null,
  raceNo: null,
  session: null,
  grade: null,
  raceClass: null,
  fieldSize: null,
  meetDay: null,
  betType: null,
  anchorPosition: null,
  siteId: null,
  isAir: false,
  memo: '',
  lines: [],
  combinationCount: 0,
};

export type Outcome = 'pending' | 'refunded' | 'hit' | 'hitAtLoss' | 'miss';

export function outcomeOf({ status, hit, payoutYen, stakeYen }: TicketEntry): Outcome {
  if (status !== 'settled') return status;
  if (!hit) return 'miss';
  return (payoutYen ?? 0) < stakeYen ? 'hitAtLoss' : 'hit';
}

export const profitOf = ({ payoutYen, stakeYen }: TicketEntry): Yen | null =>
  payoutYen === null ? null : payoutYen - stakeYen;

export const settledProfitOf = (entries: readonly TicketEntry[]): Yen =>
  sumOf(entries, (entry) => profitOf(entry) ?? 0);

const placeIn = <T>(order: readonly T[], value: T | null): number =>
  value === null ? order.length : order.indexOf(value);

/** By day, session and race number. A ticket that lacks one comes after those that have it. */
export function inRaceOrder(a: Purchase, b: Purchase): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return (
    placeIn(SESSIONS, a.session) - placeIn(SESSIONS, b.session) ||
    placeIn(RACE_NUMBERS, a.raceNo) - placeIn(RACE_NUMBERS, b.raceNo)
  );
}

export const knownFieldSize = (ofRace: readonly Wager[]): FieldSize | null =>
  ofRace.find(({ fieldSize }) => fieldSize)?.fieldSize ?? null;
