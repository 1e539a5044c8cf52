import { BET_TYPES } from '../betTypes';
import type { Period } from '../dates';
import type { Ledger, Tickets } from '../ledger';
import { ascending } from '../lists';
import { STAKE_UNIT } from '../money';
import { ANCHOR_POSITIONS, FIELD_SIZES, GRADES, MEET_DAYS, RACE_CLASSES, SESSIONS } from '../race';
import type { Ticket } from '../ticket';
import { TRACK_LENGTHS, VENUE_BY_ID, VENUES } from '../venues';
import { lossCounter } from './streak';
import type { Scope } from './totals';

export type ReportSource = Pick<Ledger, 'tickets' | 'sites'>;

/** A row of a breakdown. Null is "not entered". */
export type Key = string | number | null;

type KeyReader = (ticket: Ticket) => Key;

export interface Dimension {
  /** In their natural order. A band's key is its lowest value. */
  keys: (source: ReportSource) => readonly Key[];
  /** Makes the reader for one pass over a period's tickets. */
  reader: (tickets: Tickets, period: Period) => KeyReader;
  /** Every ticket has a value, so there is no "not entered" row. */
  alwaysKnown?: boolean;
  realOnly?: boolean;
}

export const BANDS = {
  streak: [0, 1, 3, 6],
  combinationCount: [1, 2, 4, 7, 13, 25, 61],
  stakeSize: [100, 500, 1000, 2000, 5000, 10_000],
} as const;

/** The band of each whole number of steps up to the top band, so that a report only looks it up. */
function bandTable(floors: readonly number[], step: number = 1): [table: Key[], top: number] {
  const top = floors[floors.length - 1];
  const bandAt = (steps: number): Key => floors.findLast((floor) => floor <= steps * step) ?? null;
  return [Array.from({ length: top / step }, (_, steps) => bandAt(steps)), top];
}

const [STREAK_BANDS, TOP_STREAK] = bandTable(BANDS.streak);
const [COUNT_BANDS, TOP_COUNT] = bandTable(BANDS.combinationCount);
const [STAKE_BANDS, TOP_STAKE] = bandTable(BANDS.stakeSize, STAKE_UNIT);

const by = (keys: readonly Key[], keyOf: KeyReader): Dimension => ({
  keys: () => keys,
  reader: () => keyOf,
});

const TABLE = {
  venue: by(
    VENUES.map(({ id }) => id),
    (ticket) => ticket.venueId,
  ),
  betType: by(BET_TYPES, (ticket) => ticket.betType),
  trackLength: by(TRACK_LENGTHS, ({ venueId }) => venueId && VENUE_BY_ID[venueId].trackLengthM),
  session: by(SESSIONS, (ticket) => ticket.session),
  grade: by(GRADES, (ticket) => ticket.grade),
  raceClass: by(RACE_CLASSES, (ticket) => ticket.raceClass),
  fieldSize: by(ascending(FIELD_SIZES), (ticket) => ticket.fieldSize),
  meetDay: by(MEET_DAYS, (ticket) => ticket.meetDay),
  site: { keys: ({ sites }) => sites.map(({ id }) => id), reader: () => (ticket) => ticket.siteId },
  streak: {
    keys: () => BANDS.streak,
    reader: (tickets, period) => {
      const lossesBefore = lossCounter(tickets, period);
      return (ticket) => {
        const losses = lossesBefore(ticket);
        return losses < TOP_STREAK ? STREAK_BANDS[losses] : TOP_STREAK;
      };
    },
    alwaysKnown: true,
    realOnly: true,
  },
  combinationCount: by(BANDS.combinationCount, ({ combinationCount }) =>
    combinationCount < TOP_COUNT ? COUNT_BANDS[combinationCount] : TOP_COUNT,
  ),
  stakeSize: {
    ...by(BANDS.stakeSize, ({ stakeYen }) =>
      stakeYen < TOP_STAKE ? STAKE_BANDS[stakeYen / STAKE_UNIT] : TOP_STAKE,
    ),
    alwaysKnown: true,
  },
  anchorPosition: by(ANCHOR_POSITIONS, (ticket) => ticket.anchorPosition),
} satisfies Record<string, Dimension>;

export type DimensionId = keyof typeof TABLE;

/** Drives the breakdowns, the matrix, History's filters and the lists behind a row. */
export const DIMENSIONS: Record<DimensionId, Dimension> = TABLE;
export const DIMENSION_IDS = Object.keys(TABLE) as DimensionId[];

export function keysOf(id: DimensionId, source: ReportSource): Key[] {
  const { keys, alwaysKnown } = DIMENSIONS[id];
  return alwaysKnown ? [...keys(source)] : [...keys(source), null];
}

/** Streaks are about real money, so a report on them counts real tickets in either view. */
export const scopeFor = (ids: readonly DimensionId[], { period, isAir }: Scope): Scope => ({
  period,
  isAir: isAir && !ids.some((id) => DIMENSIONS[id].realOnly),
});
