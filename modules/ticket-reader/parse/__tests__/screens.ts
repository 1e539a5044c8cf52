import type { ScannedRow } from '@/domain/scan/scannedRow';
import { venueName } from '@/domain/venues';
import type { PlacedText } from '../../placedText';
import { parseTickets } from '../parseTickets';

const TODAY = '2027-01-08';
const COLUMN_WIDTH = 20;
const LINE_HEIGHT = 60;
const TEXT_HEIGHT = 28;

const widthOf = (text: string) => text.replace(/[^ -~¥]/g, '..').length * COLUMN_WIDTH;

/** Lays a screen out as a fixed-width font would. `~` after a word says its readings disagreed. */
function layOut(screen: string): PlacedText[] {
  return screen.split('\n').flatMap((line, row) =>
    [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const text = word.replace('~', '');
      const [left, top] = [widthOf(line.slice(0, index)), row * LINE_HEIGHT];
      const box = { left, top, right: left + widthOf(text), bottom: top + TEXT_HEIGHT };
      return { ...box, text, isDoubtful: text !== word };
    }),
  );
}

export const rowsOn = (screen: string): ScannedRow[] => parseTickets(layOut(screen), TODAY);

function summary(row: ScannedRow): string {
  const venue = row.venueId && venueName(row.venueId, 'ja');
  const lines = row.lines.map(({ picks, stakeYen }) => (stakeYen ? `${picks}@${stakeYen}` : picks));
  const payout = row.refunded ? `refund ${row.payoutYen}` : (row.payoutYen ?? 'pending');
  const flags = row.flagged.map((field) => `?${field}`);
  const race = `${row.date} ${venue} ${row.raceNo}R ${row.betType}`;
  return [race, ...lines, `${row.stakeYen} → ${payout}`, ...flags].join(' ');
}

export const ticketsOn = (screen: string): string[] => rowsOn(screen).map(summary);

/** The one ticket under a heading that names its race. */
export function ticket(body: string): ScannedRow {
  const rows = rowsOn(`2026/12/05 玉野 9R\n${body}`);
  expect(rows).toHaveLength(1);
  return rows[0];
}
