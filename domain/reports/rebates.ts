import { sumOf } from '../lists';
import { rateOf, type Permille, type Yen } from '../money';
import { breakdown, type BreakdownRow } from './breakdown';
import type { ReportSource } from './dimensions';
import { ticketCount, type Scope } from './totals';

const BASIS_POINTS = 10_000n;

export interface RebateFigures {
  /** Rounded down for show. The effective rate uses the exact amount. */
  rebateYen: Yen;
  plainRate: Permille | null;
  effectiveRate: Permille | null;
}

interface SiteRow extends BreakdownRow {
  rebatePct: number;
}

export interface RebateReport {
  overall: RebateFigures;
  sites: (SiteRow & RebateFigures)[];
}

function figuresOf(rows: readonly SiteRow[]): RebateFigures {
  const stake = BigInt(sumOf(rows, ({ totals }) => totals.stakeYen));
  const payout = BigInt(sumOf(rows, ({ totals }) => totals.payoutYen));
  const rebate = rows.reduce(
    (sum, { totals, rebatePct }) =>
      sum + BigInt(totals.stakeYen) * BigInt(Math.round(rebatePct * 100)),
    0n,
  );
  return {
    rebateYen: Number(rebate / BASIS_POINTS),
    plainRate: rateOf(payout, stake),
    effectiveRate: rateOf(payout * BASIS_POINTS + rebate, stake * BASIS_POINTS),
  };
}

export function rebateReport(source: ReportSource, scope: Scope): RebateReport {
  const rows = breakdown(source, scope, 'site')
    .filter(({ totals }) => ticketCount(totals) > 0)
    .map((row) => ({
      ...row,
      rebatePct: source.sites.find(({ id }) => id === row.key)?.rebatePct ?? 0,
    }));
  return { overall: figuresOf(rows), sites: rows.map((row) => ({ ...row, ...figuresOf([row]) })) };
}
