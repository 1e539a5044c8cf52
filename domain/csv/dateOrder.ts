import type { Job } from '../job';
import { orderProvedBy, type DateOrder } from '../parse/date';
import { textOf, type Layout } from './layout';
import type { Row } from './rows';
import { inSteps } from './steps';

const ROWS_PER_STEP = 200;

/**
 * The order that a column of dates such as `1/5/2026` proves, with a `1/15/2026` among them.
 * Excel respells an export's dates in that way, and there the month column proves it too.
 */
export function* findDateOrder(rows: readonly Row[], layout: Layout): Job<DateOrder | null> {
  const seen = new Set<string>();
  const byDates = new Set<DateOrder | null>();
  const byMonths = new Set<DateOrder | null>();
  yield* inSteps(rows, ROWS_PER_STEP, (some) => {
    for (const row of some) {
      const date = textOf(row, layout, 'date');
      if (seen.has(date)) continue;
      seen.add(date);
      const month = Number(textOf(row, layout, 'month'));
      byDates.add(orderProvedBy(date));
      if (month) byMonths.add(orderProvedBy(date, month));
    }
  });
  byDates.delete(null);
  byMonths.delete(null);
  const proved = [...(byDates.size > 0 ? byDates : byMonths)];
  return proved.length === 1 ? proved[0] : null;
}
