import type { Timestamp } from '../dates';
import { combinationId } from '../lines';
import { LARGEST_FIELD } from '../race';
import { needsFieldSizeToJudge, settleAsRefund, settleByResult, settleByTotal } from '../settle';
import type { Purchase, Settlement } from '../ticket';
import type { Cells } from './cellSchemas';
import type { Field } from './columns';
import type { CsvProblem } from './errors';

/** A problem of a row, and the cell to correct. */
export interface Fault {
  field: Field;
  problem: CsvProblem;
}

/** The payout decides. The outcome only marks a refund, or a loss whose payout was left empty. */
function settleByAmount(
  { outcome, payoutYen, stakeYen }: Cells,
  isExport: boolean,
): Settlement | Fault {
  if (outcome === 'refunded') {
    if (payoutYen === null || payoutYen === stakeYen) return settleAsRefund(stakeYen);
    const mayBePartial = !isExport && payoutYen > 0;
    if (!mayBePartial) return { field: 'payoutYen', problem: 'refundNotStake' };
  }
  return settleByTotal(payoutYen ?? (outcome === 'miss' ? 0 : null));
}

function settleByFinish(cells: Cells, purchase: Purchase, now: Timestamp): Settlement | Fault {
  const { places } = cells;
  const { betType, fieldSize, lines } = purchase;
  const scratched = cells.scratched ?? [];
  if (!places) return { field: 'places', problem: 'resultWithoutFinish' };
  if (!betType || lines.length === 0) return { field: 'places', problem: 'resultWithoutPicks' };
  if (needsFieldSizeToJudge(purchase)) {
    return { field: 'fieldSize', problem: 'resultWithoutFieldSize' };
  }
  if (scratched.some((bike) => places.flat().includes(bike))) {
    return { field: 'scratched', problem: 'scratchedBikeFinished' };
  }
  // A result from the app may have been entered on another ticket of the race, with a larger field.
  if (cells.enteredAt === null) {
    const isOutsideField = (bike: number): boolean => bike > (fieldSize ?? LARGEST_FIELD);
    if (places.flat().some(isOutsideField)) return { field: 'places', problem: 'noSuchBike' };
    if (scratched.some(isOutsideField)) return { field: 'scratched', problem: 'noSuchBike' };
  }

  const paid = (cells.odds ?? []).map(
    ({ numbers, yen }) => [combinationId(betType, numbers), yen] as const,
  );
  const odds = Object.fromEntries(paid);
  const result = { places, scratched, odds, enteredAt: cells.enteredAt ?? now };
  const settlement = settleByResult(purchase, result, cells.payoutYen);
  if (!settlement) return { field: 'payoutYen', problem: 'hitWithoutPayout' };
  const paysAMiss = paid.some(([id]) => !settlement.result?.odds[id]);
  return paysAMiss ? { field: 'odds', problem: 'oddsWithoutHit' } : settlement;
}

/** A result is judged again, so an edited row never claims a hit that its picks did not make. */
export function settlementOf(
  cells: Cells,
  purchase: Purchase,
  { isExport, now }: { isExport: boolean; now: Timestamp },
): Settlement | Fault {
  const hasResult = cells.places || cells.scratched || cells.odds;
  return hasResult ? settleByFinish(cells, purchase, now) : settleByAmount(cells, isExport);
}
