import * as fc from 'fast-check';
import { SAMPLE_SITES, sampleTickets } from '@/dev/sample/tickets';
import { ticket } from '../../__tests__/bets';
import { sumOf } from '../../lists';
import { settleAsRefund } from '../../settle';
import { breakdown, sortRows } from '../breakdown';
import { DIMENSION_IDS } from '../dimensions';
import { matrix } from '../matrix';
import { rebateReport } from '../rebates';
import { pendingTickets, selectTickets } from '../selection';
import { cumulativeProfit, dailyTotals, monthlyProfit } from '../timeline';
import {
  hitRate,
  profit,
  returnRate,
  returnRateWithoutBiggestHit,
  spending,
  ticketCount,
  totalsOf,
} from '../totals';

const REAL = { period: '', isAir: false };
const sourceOf = (tickets) => ({ tickets, sites: SAMPLE_SITES });
const countsBy = (dimension, tickets, scope = REAL) =>
  Object.fromEntries(
    breakdown(sourceOf(tickets), scope, dimension)
      .filter(({ totals }) => ticketCount(totals) > 0)
      .map(({ key, totals }) => [key, ticketCount(totals)]),
  );

const KINDS = {
  L: { payoutYen: 0 },
  G: { payoutYen: 400 },
  E: { payoutYen: 1000 },
  W: { payoutYen: 9000 },
  P: {},
  R: settleAsRefund(1000),
  A: { payoutYen: 5000, isAir: true },
};
/** Tickets of 1,000: Lost, ガミ, Even, Won, Pending, Refunded, Air. */
const run = (kinds, details = {}) =>
  [...kinds].map((kind) => ticket({ ...KINDS[kind], ...details }));

it('adds every table, the calendar and the graphs up to the same totals', () => {
  const dimension = fc.constantFrom(...DIMENSION_IDS);
  const period = fc.constantFrom('', '2026', '2027-01');
  fc.assert(
    fc.property(
      fc.nat(1e6),
      fc.nat(150),
      period,
      dimension,
      dimension,
      (seed, count, period, down, across) => {
        const tickets = sampleTickets({ seed, count, perDay: 2, lastDay: '2027-01-15' });
        const scope = { period, isAir: false };
        const real = tickets.filter(({ isAir, date }) => !isAir && date.startsWith(period));
        const expected = [
          real.length,
          sumOf(real, (t) => t.stakeYen),
          sumOf(real, (t) => (t.payoutYen ?? t.stakeYen) - t.stakeYen),
        ];
        const added = (groups) =>
          [ticketCount, spending, profit].map((figure) => sumOf(groups, figure));
        const days = dailyTotals(tickets, scope);

        expect(added([totalsOf(tickets, scope)])).toEqual(expected);
        expect(added([...days.values()])).toEqual(expected);
        expect(cumulativeProfit(days).at(-1)?.profitYen ?? 0).toBe(expected[2]);
        expect(sumOf(monthlyProfit(days), (month) => month.profitYen)).toBe(expected[2]);
        expect(
          added(
            matrix(sourceOf(tickets), scope, down, across).rows.flatMap(({ cells }) =>
              cells.filter(Boolean),
            ),
          ),
        ).toEqual(expected);
        for (const id of DIMENSION_IDS) {
          expect(
            added(breakdown(sourceOf(tickets), scope, id).map(({ totals }) => totals)),
          ).toEqual(expected);
        }
        for (const { key, totals } of breakdown(sourceOf(tickets), scope, down)) {
          expect(
            totalsOf(selectTickets(tickets, scope, [{ dimension: down, key }]), scope),
          ).toEqual(totals);
        }
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

describe('totals', () => {
  const totals = totalsOf(run('LGWPRA'), REAL);

  it('counts pending tickets as spending only, and a refund as its stake back', () => {
    expect([spending(totals), profit(totals), returnRate(totals)]).toEqual([5000, 6400, 2600]);
  });

  it('counts a hit at a loss as a hit, and leaves refunds out of the hit rate', () => {
    expect([hitRate(totals), totals.hitAtLossCount]).toEqual([667, 1]);
  });

  it('leaves the biggest hit out, stake and payout', () => {
    expect(returnRateWithoutBiggestHit(totals)).toBe(467);
  });
});

describe('streaks', () => {
  it('bands tickets by the losses just before them', () => {
    expect(countsBy('streak', run('LLGLLLLWL'))).toEqual({ 0: 2, 1: 2, 3: 3, 6: 2 });
  });

  it('runs through pending, refunded and air tickets, and ends at an even one', () => {
    expect(countsBy('streak', run('LLLPRAEL'))).toEqual({ 0: 2, 1: 2, 3: 3 });
  });

  it('carries into a period from before it', () => {
    const tickets = [...run('WLLAL', { date: '2026-12-31' }), ...run('L')];
    expect(countsBy('streak', tickets, { period: '2027', isAir: false })).toEqual({ 3: 1 });
  });

  it('counts losses at other venues when crossed with one venue', () => {
    const tickets = [...run('LLL', { venueId: '11' }), ...run('W', { venueId: '31' })];
    const conditions = [
      { dimension: 'venue', key: '31' },
      { dimension: 'streak', key: 3 },
    ];
    expect(selectTickets(tickets, REAL, conditions)).toEqual([tickets[3]]);
  });
});

it('bands stakes and combinations at their edges, and finds tracks by venue', () => {
  expect(
    countsBy(
      'stakeSize',
      [400, 500, 9900, 10_000].map((stakeYen) => ticket({ stakeYen })),
    ),
  ).toEqual({ 100: 1, 500: 1, 5000: 1, 10000: 1 });
  expect(
    countsBy(
      'combinationCount',
      [0, 1, 24, 25].map((combinationCount) => ticket({ combinationCount })),
    ),
  ).toEqual({ null: 1, 1: 1, 13: 1, 25: 1 });
  expect(
    countsBy(
      'trackLength',
      ['32', '22', '24', null].map((venueId) => ticket({ venueId })),
    ),
  ).toEqual({ 250: 1, 335: 1, 500: 1, null: 1 });
});

it("adds each site's rebate to the effective rate", () => {
  const tickets = [
    ticket({ siteId: '1', stakeYen: 10_000, payoutYen: 7500 }),
    ticket({ stakeYen: 10_000, payoutYen: 7500 }),
  ];
  const { overall, sites } = rebateReport(sourceOf(tickets), REAL);
  expect(sites).toMatchObject([
    { rebatePct: 3, plainRate: 750, effectiveRate: 780 },
    { key: null, effectiveRate: 750 },
  ]);
  expect(overall).toEqual({ rebateYen: 300, plainRate: 750, effectiveRate: 765 });
});

it('sorts rows either way and keeps empty ones last', () => {
  const rows = breakdown(
    sourceOf([...run('W', { session: 'night' }), ...run('L', { session: 'midnight' })]),
    REAL,
    'session',
  );
  const firstTwo = (descending) =>
    sortRows(rows, { by: 'returnRate', descending })
      .slice(0, 2)
      .map(({ key }) => key);
  expect([firstTwo(true), firstTwo(false)]).toEqual([
    ['night', 'midnight'],
    ['midnight', 'night'],
  ]);
});

it('gives idle months a bar of their own', () => {
  const days = dailyTotals([...run('L', { date: '2026-11-30' }), ...run('W')], REAL);
  expect(monthlyProfit(days)).toEqual([
    { period: '2026-11', profitYen: -1000 },
    { period: '2026-12', profitYen: 0 },
    { period: '2027-01', profitYen: 8000 },
  ]);
});

it('lists pending tickets in the order that their races are run', () => {
  const yesterday = ticket({ date: '2027-01-14', raceNo: 12 });
  const [night2, day9, day3] = [
    ['night', 2],
    ['day', 9],
    ['day', 3],
  ].map(([session, raceNo]) => ticket({ session, raceNo }));
  expect(pendingTickets([yesterday, night2, day9, day3, ...run('LA')], false)).toEqual([
    yesterday,
    day3,
    day9,
    night2,
  ]);
});
