import { DIMENSIONS, keysOf, type DimensionId, type Key, type ReportSource } from './dimensions';
import {
  noTotals,
  profit,
  returnRate,
  ticketCount,
  totalsBy,
  type Scope,
  type Totals,
} from './totals';

export interface BreakdownRow {
  key: Key;
  totals: Totals;
}

/** One row for each key of the dimension, used or not. */
export function breakdown(source: ReportSource, scope: Scope, id: DimensionId): BreakdownRow[] {
  const groups = totalsBy(
    source.tickets,
    scope,
    DIMENSIONS[id].reader(source.tickets, scope.period),
  );
  return keysOf(id, source).map((key) => ({ key, totals: groups.get(key) ?? noTotals() }));
}

const MEASURES = { count: ticketCount, returnRate, profit };

export interface Sorting {
  by: keyof typeof MEASURES;
  descending: boolean;
}

/** Rows with nothing to measure stay at the bottom either way. */
export function sortRows(
  rows: readonly BreakdownRow[],
  { by, descending }: Sorting,
): BreakdownRow[] {
  const measure = ({ totals }: BreakdownRow): number => MEASURES[by](totals) ?? 0;
  const emptiness = ({ totals }: BreakdownRow): number =>
    ticketCount(totals) === 0 ? 2 : Number(by !== 'count' && totals.decidedCount === 0);
  return [...rows].sort(
    (a, b) => emptiness(a) - emptiness(b) || (measure(a) - measure(b)) * (descending ? -1 : 1),
  );
}
