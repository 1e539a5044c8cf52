import {
  blankDraft,
  draftOf,
  ticketDraftSchema,
  totalWager,
  type TicketDraft,
} from '../entry/ticketDraft';
import { isProblem, spreadStake, type Line } from '../lines';
import { isStake, STAKE_UNIT } from '../money';
import type { TicketEntry } from '../ticket';
import { SCANNED_FIELDS, type ScannedField, type ScannedRow } from './scannedRow';

/** A row of the review list. */
export interface ImportRow {
  /** Which of the batch's images it came from. */
  image: number;
  draft: TicketDraft;
  /** Null while the draft is not a valid ticket. Some field is then flagged. */
  entry: TicketEntry | null;
  /** The picks as read, kept for the editor even when they did not fit the ticket. */
  readLines: readonly Line[];
  flagged: readonly ScannedField[];
  /** The bettor's own tick, and null until there is one. */
  ticked: boolean | null;
}

const FIELD_OF_DRAFT: Record<string, ScannedField> = {
  date: 'date',
  lines: 'combinations',
  stake: 'stakeYen',
  payout: 'payoutYen',
};

/** The row's lines, provided that they come to its stake. */
function soundLines(row: ScannedRow, readLines: Line[]): Line[] | null {
  const { betType, fieldSize, stakeYen } = row;
  if (row.lines.length === 0) return [];
  if (!betType || !stakeYen) return null;
  if (row.lines.some((line) => line.stakeYen === null)) {
    return spreadStake(
      row.lines.map(({ picks }) => picks),
      { betType, fieldSize },
      stakeYen,
    );
  }
  const totals = totalWager({ betType, fieldSize, lines: readLines });
  const areStakes = readLines.every((line) => isStake(line.stakeYen));
  return areStakes && totals && !isProblem(totals) && totals.stakeYen === stakeYen
    ? readLines
    : null;
}

export function importRowOf(row: ScannedRow, image: number): ImportRow {
  const { venueId, raceNo, betType, fieldSize, refunded } = row;
  const readLines = row.lines.map(({ picks, stakeYen }) => ({
    picks,
    stakeYen: stakeYen ?? STAKE_UNIT,
  }));
  const lines = soundLines(row, readLines);
  const draft: TicketDraft = {
    ...blankDraft(row.date ?? ''),
    ...{ venueId, raceNo, betType, fieldSize, refunded },
    lines: lines ?? [],
    stake: String(row.stakeYen ?? ''),
    payout: refunded ? '' : String(row.payoutYen ?? ''),
  };
  const checked = ticketDraftSchema.safeParse(draft);
  const invalid = checked.error?.issues.map(({ path }) => FIELD_OF_DRAFT[String(path[0])]) ?? [];
  const flagged = SCANNED_FIELDS.filter(
    (field) =>
      row.flagged.includes(field) ||
      invalid.includes(field) ||
      (field === 'combinations' && !lines),
  );
  return { image, draft, entry: checked.data ?? null, readLines, flagged, ticked: null };
}

/** The row once the bettor has confirmed or corrected it. */
export const confirmedRow = (row: ImportRow, entry: TicketEntry): ImportRow => ({
  ...row,
  draft: draftOf(entry),
  entry,
  readLines: [],
  flagged: [],
});
