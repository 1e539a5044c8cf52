import * as fc from 'fast-check';
import { BET_RULES, BET_TYPES } from '../../betTypes';
import { shiftDate } from '../../dates';
import { inLedgerOrder } from '../../ledger';
import { isProblem, totalLines } from '../../lines';
import { oneTo } from '../../lists';
import { ALL, formatPicks } from '../../notation';
import * as race from '../../race';
import {
  judgeTicket,
  needsFieldSizeToJudge,
  settleAsRefund,
  settleByResult,
  settleByTotal,
} from '../../settle';
import { DEFAULT_SITES, findSite, newSite } from '../../sites';
import { SOURCES } from '../../ticket';
import { VENUES } from '../../venues';

const AWKWARD_TEXTS = [
  '=1+1',
  '＝A1',
  '+81',
  '-500',
  '@SUM(A1)',
  "'quoted",
  '"a", b',
  '1-2-3',
  '1/2',
  '007',
  '1e5',
  '12345678901234567890',
  '50%',
  '(100)',
  '12:30',
  '1月2日',
  'Jan 5',
  'true',
  '#N/A',
  '[1]',
  '[]',
  '{U+0041}',
  'a\r\nb\rc\nd',
  '合計',
  '-',
  'なし',
];

const oneOf = (values) => fc.constantFrom(...values);
const oneOrNone = (values) => oneOf([null, ...values]);
const anyCodeUnit = fc.oneof(fc.nat(0x7f), fc.nat(0xffff)).map((code) => String.fromCharCode(code));
const text = fc.oneof(
  oneOf(AWKWARD_TEXTS),
  fc.string({ unit: oneOf([...' \t\n,;"\'[]=-1裏目ｱ']) }),
  fc.string({ unit: 'grapheme', maxLength: 3 }),
  fc.string({ unit: anyCodeUnit }),
);
const time = fc.integer({ min: 0, max: 4_000_000_000_000 });
const stake = fc.integer({ min: 1, max: 1000 }).map((units) => units * 100);

function lineOf(betType, fieldSize) {
  const { size, byFrame } = BET_RULES[betType ?? 'wide'];
  const numbers = oneTo(Math.min(fieldSize ?? 9, byFrame ? 6 : 9));
  const column = fc.oneof(
    { arbitrary: fc.subarray(numbers, { minLength: 1 }), weight: 5 },
    oneOf([ALL]),
  );
  const times = (arbitrary, count) => fc.array(arbitrary, { minLength: count, maxLength: count });
  const selection = (width) =>
    fc.record({
      isBox: oneOf([width === 1]),
      columns: times(column, width),
      joints: times(oneOf('-='), width - 1),
    });
  return fc.record({
    picks: fc.oneof(selection(1), selection(size)).map(formatPicks),
    stakeYen: stake,
  });
}

function settlementOf(purchase, { way, order, ties, scratches, pays, total, enteredAt }) {
  if (way === 'refund') return settleAsRefund(purchase.stakeYen);
  if (way === 'total' || purchase.lines.length === 0 || needsFieldSizeToJudge(purchase)) {
    return settleByTotal(total);
  }
  const bikes = [...order];
  const finish = {
    places: ties.map((count) => bikes.splice(0, count)),
    scratched: bikes.slice(0, scratches),
  };
  const odds = Object.fromEntries(judgeTicket(purchase, finish).map(({ id }, i) => [id, pays + i]));
  const isOverwritten = way === 'overwritten' && total !== null;
  return settleByResult(purchase, { ...finish, odds: isOverwritten ? {} : odds, enteredAt }, total);
}

const ticket = fc
  .tuple(oneOrNone(BET_TYPES), oneOrNone(race.FIELD_SIZES))
  .chain(([betType, fieldSize]) =>
    fc
      .record({
        id: fc.oneof(fc.uuid(), oneOf(AWKWARD_TEXTS)),
        source: oneOf(SOURCES),
        createdAt: time,
        updatedAt: time,
        date: fc.nat(4000).map((days) => shiftDate('2017-01-01', days)),
        venueId: oneOrNone(VENUES.map(({ id }) => id)),
        raceNo: oneOrNone(race.RACE_NUMBERS),
        session: oneOrNone(race.SESSIONS),
        grade: oneOrNone(race.GRADES),
        raceClass: oneOrNone(race.RACE_CLASSES),
        meetDay: oneOrNone(race.MEET_DAYS),
        anchorPosition: oneOrNone(race.ANCHOR_POSITIONS),
        siteId: oneOrNone(['1', '7', '8', '9']),
        isAir: fc.boolean(),
        memo: text,
        stakeYen: stake,
        lines: fc.array(lineOf(betType, fieldSize), { maxLength: betType ? 3 : 0 }),
        ending: fc.record({
          way: oneOf(['judged', 'judged', 'overwritten', 'total', 'refund']),
          order: fc.shuffledSubarray(oneTo(fieldSize ?? 9), { minLength: 5 }),
          ties: oneOf([[1, 1, 1], [2, 1], [1, 2], [1, 1, 2], [3], [1, 1], []]),
          scratches: oneOf([0, 0, 1, 2]),
          pays: fc.integer({ min: 100, max: 100_000 }),
          total: fc.oneof(oneOf([null, 0]), fc.nat()),
          enteredAt: time,
        }),
      })
      .map(({ ending, lines, ...details }) => {
        const totals = lines.length > 0 && totalLines(lines, { betType, fieldSize });
        const picks =
          totals && !isProblem(totals) ? { lines, ...totals } : { lines: [], combinationCount: 0 };
        const purchase = { ...details, betType, fieldSize, ...picks };
        return { ...purchase, ...settlementOf(purchase, ending) };
      }),
  );

const addSite = (sites, [name, hundredths]) =>
  name && !findSite(sites, name) ? [...sites, newSite(sites, name, hundredths / 100)] : sites;

export const arbitraryLedger = fc
  .tuple(
    fc.uniqueArray(ticket, { minLength: 1, maxLength: 6, selector: ({ id }) => id }),
    fc.array(
      fc.tuple(
        text.map((name) => name.trim()),
        fc.nat(2000),
      ),
      { maxLength: 3 },
    ),
  )
  .map(([tickets, ownSites]) => {
    const sites = ownSites.reduce(addSite, DEFAULT_SITES);
    const onKnownSite = (one) => (sites[one.siteId - 1] ? one : { ...one, siteId: null });
    return { sites, tickets: tickets.map(onKnownSite).sort(inLedgerOrder) };
  });
