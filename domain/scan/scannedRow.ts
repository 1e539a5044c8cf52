import type { BetType } from '../betTypes';
import type { IsoDate } from '../dates';
import type { Yen } from '../money';
import type { FieldSize } from '../race';

export const MAX_IMAGE_PIXELS = 40_000_000;

export const SCANNED_FIELDS = [
  'date',
  'venueId',
  'raceNo',
  'betType',
  'combinations',
  'stakeYen',
  'payoutYen',
] as const;
export type ScannedField = (typeof SCANNED_FIELDS)[number];

export interface ScannedLine {
  /** In the notation that `formatPicks` writes. */
  picks: string;
  /** For each combination. Null when the lines share the ticket's stake evenly. */
  stakeYen: Yen | null;
}

/** A ticket as it was read from a screenshot. */
export interface ScannedRow {
  date: IsoDate | null;
  venueId: string | null;
  raceNo: number | null;
  betType: BetType | null;
  /** Set only when the picks hold 全 and the screen shows what it stands for. */
  fieldSize: FieldSize | null;
  lines: ScannedLine[];
  stakeYen: Yen | null;
  /** Null while the ticket awaits its result, and the stake when it was refunded. */
  payoutYen: Yen | null;
  refunded: boolean;
  /** The fields that failed or are doubtful. */
  flagged: ScannedField[];
}
