import type { Timestamp } from '@/domain/dates';
import type { Line } from '@/domain/lines';
import type { Yen } from '@/domain/money';
import type { Finish } from '@/domain/race';
import type { Odds, RaceResult, Ticket } from '@/domain/ticket';

// A value is stored as its place in its list, so these lists may only grow at the end.
const SESSION = [null, 'morning', 'day', 'night', 'midnight'] as const;
const GRADE = [null, 'GP', 'G1', 'G2', 'G3', 'F1', 'F2'] as const;
const RACE_CLASS = [null, 'S', 'A', 'Achallenge', 'Girls', 'other'] as const;
const BET_TYPE = [
  null,
  'trifecta',
  'trio',
  'exacta',
  'quinella',
  'wide',
  'twoFrameExacta',
  'twoFrameQ',
] as const;
const ANCHOR = [null, 'leader', 'second', 'third', 'solo'] as const;
const STATUS = ['pending', 'settled', 'refunded'] as const;
const SOURCE = ['manual', 'import'] as const;

const NONE: readonly never[] = [];
const NO_ODDS: Odds = {};

type LineRow = [picks: string, stakeYen: Yen];

type ResultRow = [
  places: Finish['places'],
  enteredAfter: number,
  odds?: Odds,
  scratched?: Finish['scratched'],
];

export type TicketRow = [
  id: string,
  day: number,
  createdAt: Timestamp,
  updatedAfter: number,
  source: number,
  venueId: string | null,
  raceNo: number | null,
  session: number,
  grade: number,
  raceClass: number,
  fieldSize: Ticket['fieldSize'],
  meetDay: number | null,
  betType: number,
  anchorPosition: number,
  siteId: string | null,
  isAir: number,
  memo: string,
  stakeYen: Yen,
  status: number,
  payoutYen: Yen | null,
  hit: number,
  combinationCount: number,
  lines: LineRow[],
  result: ResultRow | null,
];

export const ROW_LENGTH: TicketRow['length'] = 24;

function encodeResult(
  { places, scratched, odds, enteredAt }: RaceResult,
  createdAt: Timestamp,
): ResultRow {
  const isPlain = scratched.length === 0 && Object.keys(odds).length === 0;
  return isPlain
    ? [places, enteredAt - createdAt]
    : [places, enteredAt - createdAt, odds, scratched];
}

export const encodeTicket = (ticket: Ticket): TicketRow => [
  ticket.id,
  Number(ticket.date.slice(-2)),
  ticket.createdAt,
  ticket.updatedAt - ticket.createdAt,
  SOURCE.indexOf(ticket.source),
  ticket.venueId,
  ticket.raceNo,
  SESSION.indexOf(ticket.session),
  GRADE.indexOf(ticket.grade),
  RACE_CLASS.indexOf(ticket.raceClass),
  ticket.fieldSize,
  ticket.meetDay,
  BET_TYPE.indexOf(ticket.betType),
  ANCHOR.indexOf(ticket.anchorPosition),
  ticket.siteId,
  Number(ticket.isAir),
  ticket.memo,
  ticket.stakeYen,
  STATUS.indexOf(ticket.status),
  ticket.payoutYen,
  Number(ticket.hit),
  ticket.combinationCount,
  ticket.lines.map((line) => [line.picks, line.stakeYen]),
  ticket.result && encodeResult(ticket.result, ticket.createdAt),
];

// Rows are read by index because destructuring an array is several times slower without a JIT.
const decodeLine = (row: LineRow): Line => ({ picks: row[0], stakeYen: row[1] });

const decodeResult = (row: ResultRow, createdAt: Timestamp): RaceResult => ({
  places: row[0],
  enteredAt: createdAt + row[1],
  odds: row[2] ?? NO_ODDS,
  scratched: row[3] ?? NONE,
});

export const decodeTicket = (row: TicketRow, dateByDay: readonly string[]): Ticket => ({
  id: row[0],
  date: dateByDay[row[1]],
  createdAt: row[2],
  updatedAt: row[2] + row[3],
  source: SOURCE[row[4]],
  venueId: row[5],
  raceNo: row[6],
  session: SESSION[row[7]],
  grade: GRADE[row[8]],
  raceClass: RACE_CLASS[row[9]],
  fieldSize: row[10],
  meetDay: row[11],
  betType: BET_TYPE[row[12]],
  anchorPosition: ANCHOR[row[13]],
  siteId: row[14],
  isAir: row[15] === 1,
  memo: row[16],
  stakeYen: row[17],
  status: STATUS[row[18]],
  payoutYen: row[19],
  hit: row[20] === 1,
  combinationCount: row[21],
  lines: row[22].length === 0 ? NONE : row[22].map(decodeLine),
  result: row[23] && decodeResult(row[23], row[2]),
});
