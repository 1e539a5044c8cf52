import type { IsoDate } from '@/domain/dates';
import { STAKE_UNIT } from '@/domain/money';
import { parseBetType } from '@/domain/parse/betType';
import { parseDate } from '@/domain/parse/date';
import { parseRaceNo } from '@/domain/parse/raceNo';
import { parseVenueId } from '@/domain/parse/venue';
import { SCANNED_FIELDS, type ScannedRow } from '@/domain/scan/scannedRow';
import type { PlacedText } from '../placedText';
import { applyConventions } from './conventions';
import { groupTokens } from './groups';
import { headingsOf, type Headings } from './headings';
import { applyLabels } from './labels';
import { readPayout } from './payout';
import { findingOf, hasKind, type Token } from './token';
import { tokenize } from './tokenize';
import { readWager } from './wager';

function dateOf(text: string, today: IsoDate): IsoDate | null {
  const parsed = parseDate(text, today);
  return 'date' in parsed ? parsed.date : null;
}

function rowOf(group: readonly Token[], headings: Headings, today: IsoDate): ScannedRow {
  const date = findingOf(headings.date, (text) => dateOf(text, today));
  const venueId = findingOf(headings.venue, parseVenueId);
  const raceNo = findingOf(headings.race, parseRaceNo);
  const betType = findingOf(headings.betType, parseBetType);
  const { lines, fieldSize, stake, fitsBetType } = readWager(group, betType.value);
  const payout = readPayout(group, stake);
  const isDoubtful = {
    date: date.isDoubtful,
    venueId: venueId.isDoubtful,
    raceNo: raceNo.isDoubtful,
    betType: betType.isDoubtful || !fitsBetType,
    combinations: lines.isDoubtful || betType.isDoubtful,
    stakeYen: stake.isDoubtful,
    payoutYen: payout.isDoubtful,
  };
  return {
    date: date.value,
    venueId: venueId.value,
    raceNo: raceNo.value,
    betType: betType.value,
    fieldSize,
    lines: lines.value,
    stakeYen: stake.value,
    payoutYen: payout.value,
    refunded: payout.refunded,
    flagged: SCANNED_FIELDS.filter((field) => isDoubtful[field]),
  };
}

/** Totals and notices lack picks, and a ticket that the screen's edge cuts lacks picks or money. */
function isTicket(group: readonly Token[], { race }: Headings, isAtEdge: boolean): boolean {
  const showsMoney = hasKind(group, 'stake', 'stakeTotal', 'amount');
  if (hasKind(group, 'picks')) return showsMoney || hasKind(group, 'payout') || !isAtEdge;
  return hasKind(group, 'betType') && hasKind(group, 'stake') && race !== undefined;
}

/** The tickets in a screen's text, from the top down. */
export function parseTickets(texts: readonly PlacedText[], today: IsoDate): ScannedRow[] {
  const screen = applyConventions(applyLabels(tokenize(texts)));
  const groups = groupTokens(screen);
  const headings = headingsOf(groups, screen);
  const rows = groups.flatMap((group, i) =>
    isTicket(group, headings[i], i === 0 || i === groups.length - 1)
      ? rowOf(group, headings[i], today)
      : [],
  );
  // Odds and race results list picks too, but never a stake.
  return rows.some(({ stakeYen }) => (stakeYen ?? 0) >= STAKE_UNIT) ? rows : [];
}
