import { monthOf, shiftMonth, type IsoDate, type Period } from '../dates';
import type { Tickets } from '../ledger';
import type { Yen } from '../money';
import { profit, totalsBy, totalsOf, type Scope, type Totals } from './totals';

export type DailyTotals = ReadonlyMap<IsoDate, Totals>;

export interface ProfitPoint {
  period: Period;
  profitYen: Yen;
}

/** The days that have tickets, in order. */
export const dailyTotals = (tickets: Tickets, scope: Scope): DailyTotals =>
  totalsBy(tickets, scope, (ticket) => ticket.date);

/** The running profit at the end of each day that has a decided ticket. */
export function cumulativeProfit(days: DailyTotals): ProfitPoint[] {
  const points: ProfitPoint[] = [];
  let profitYen = 0;
  days.forEach((totals, period) => {
    profitYen += profit(totals);
    if (totals.decidedCount > 0) points.push({ period, profitYen });
  });
  return points;
}

/** Every month from the first decided ticket to the last, idle months included. */
export function monthlyProfit(days: DailyTotals): ProfitPoint[] {
  const months: ProfitPoint[] = [];
  days.forEach((totals, date) => {
    if (totals.decidedCount === 0) return;
    if (months.length === 0) months.push({ period: monthOf(date), profitYen: 0 });
    let last = months[months.length - 1];
    while (!date.startsWith(last.period))
      months.push((last = { period: shiftMonth(last.period, 1), profitYen: 0 }));
    last.profitYen += profit(totals);
  });
  return months;
}

export function overview(
  tickets: Tickets,
  scope: Scope,
): { totals: Totals; points: ProfitPoint[]; months: ProfitPoint[] } {
  const days = dailyTotals(tickets, scope);
  return {
    totals: totalsOf(tickets, scope),
    points: cumulativeProfit(days),
    months: monthlyProfit(days),
  };
}
