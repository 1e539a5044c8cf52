import type { Timestamp } from '../dates';
import type { FinishedRace } from '../judge';
import { combinationId } from '../expansion';
import type { Line } from '../lines';
import type { Yen } from '../money';
import { LARGEST_FIELD } from '../race';
import { needsFieldSizeToJudge, settleAsRefund, settleByResult, settleByTotal } from '../settle';
import type { Settlement } from '../ticket';
import type { Cells } from './cellSchemas';
import type { Field } from './columns';
import type { CsvProblem } from './errors';
import type { LossCheck } from './lossCheck';

/** A problem of a row, and the cell to correct. */
export interface Fault {
  field: Field;
  problem: CsvProblem;
}

interface Context {
  isExport: boolean;
  now: Timestamp;
  isLoss: LossCheck;
}

/** The payout decides. The outcome only marks a refund, or a loss whose payout was left empty. */
function settleByAmount(
  { outcome, payoutYen, stakeYen }: Cells,
  { isExport }: Context,
): Settlement | Fault {
  if (outcome === 'refunded') {
    if (payoutYen === null || payoutYen === stakeYen) return settleAsRefund(stakeYen);
    const mayBePartial = !isExport && payoutYen > 0;
    if (!mayBePartial) return { field: 'payoutYen', problem: 'refundNotStake' };
  }
  return settleByTotal(payoutYen ?? (outcome === 'miss' ? 0 : null));
}

function finishFault({ places, scratched, fieldSize }: FinishedRace): Fault | null {
  const isOutsideField = (bike: number): boolean => bike > fieldSize;
  if (places.some((tied) => tied.some(isOutsideField)))
    return { field: 'places', problem: 'noSuchBike' };
  if (scratched.some(isOutsideField)) return { field: 'scratched', problem: 'noSuchBike' };
  const finished = scratched.some((bike) => places.flat().includes(bike));
  return finished ? { field: 'scratched', problem: 'scratchedBikeFinished' } : null;
}

function settleByFinish(
  cells: Cells,
  lines: readonly Line[],
  { now, isLoss }: Context,
): Settlement | Fault {
  const { places, betType, fieldSize, stakeYen, payoutYen } = cells;
  if (!places) return { field: 'places', problem: 'resultWithoutFinish' };
  if (!betType || lines.length === 0) return { field: 'places', problem: 'resultWithoutPicks' };
  const wager = { betType, fieldSize, lines, stakeYen };
  if (needsFieldSizeToJudge(wager))
    return { field: 'fieldSize', problem: 'resultWithoutFieldSize' };
  const scratched = cells.scratched ?? [];
  const race = { places, scratched, fieldSize: fieldSize ?? LARGEST_FIELD };
  const fault = finishFault(race);
  if (fault) return fault;

  const odds: Record<string, Yen> = {};
  for (const { numbers, yen } of cells.odds ?? []) odds[combinationId(betType, numbers)] = yen;
  const result = { places, scratched, odds, enteredAt: cells.enteredAt ?? now };
  if (payoutYen === 0 && !cells.odds && isLoss(wager, race)) return { ...settleByTotal(0), result };

  const settlement = settleByResult(wager, result, payoutYen);
  if (!settlement) return { field: 'payoutYen', problem: 'hitWithoutPayout' };
  const paysAMiss = Object.keys(odds).some((id) => !settlement.result?.odds[id]);
  return paysAMiss ? { field: 'odds', problem: 'oddsWithoutHit' } : settlement;
}

/** A result is judged again, so an edited row never claims a hit that its picks did not make. */
export function settlementOf(
  cells: Cells,
  lines: readonly Line[],
  context: Context,
): Settlement | Fault {
  const hasResult = cells.places || cells.scratched || cells.odds;
  return hasResult ? settleByFinish(cells, lines, context) : settleByAmount(cells, context);
}
