import { BET_RULES } from './betTypes';
import { judgeFor, type Verdict } from './judge';
import { combinationsOf, type Combination } from './lines';
import { sumOf } from './lists';
import { STAKE_UNIT, type Yen } from './money';
import { LARGEST_FIELD, type Finish } from './race';
import type { Purchase, RaceResult, Settlement, Wager } from './ticket';

export interface JudgedCombination extends Combination {
  verdict: Verdict;
}

/** No payout is pending, and 0 is a loss. One that equals the stake is a hit, not a refund. */
export const settleByTotal = (payoutYen: Yen | null): Settlement => ({
  status: payoutYen === null ? 'pending' : 'settled',
  payoutYen,
  hit: payoutYen !== null && payoutYen > 0,
  result: null,
});

export const settleAsRefund = (stakeYen: Yen): Settlement => ({
  status: 'refunded',
  payoutYen: stakeYen,
  hit: false,
  result: null,
});

/** Which bikes share a frame depends on the size of the field. */
export const needsFieldSizeToJudge = ({ betType, fieldSize, lines }: Wager): boolean =>
  lines.length > 0 && fieldSize === null && betType !== null && BET_RULES[betType].byFrame;

export function judgeTicket(ticket: Wager, finish: Finish): JudgedCombination[] {
  const { betType, fieldSize, lines } = ticket;
  if (betType === null || needsFieldSizeToJudge(ticket)) {
    throw new Error('Judging needs the bet type, and for a frame bet the field size');
  }
  // Bets on bikes are judged alike in a field of any size.
  const judge = judgeFor(betType, { ...finish, fieldSize: fieldSize ?? LARGEST_FIELD });
  return combinationsOf(lines, { betType, fieldSize }).map((combination) => ({
    ...combination,
    verdict: judge(combination.numbers),
  }));
}

export const withVerdict = (
  judged: readonly JudgedCombination[],
  verdict: Verdict,
): JudgedCombination[] => judged.filter((combination) => combination.verdict === verdict);

/** Equal for two judgements that hit and refund the same combinations at the same stakes. */
export const returnsKey = (ticket: Wager, finish: Finish): string =>
  judgeTicket(ticket, finish)
    .filter(({ verdict }) => verdict !== 'miss')
    .map(({ id, stakeYen, verdict }) => [ticket.betType, id, stakeYen, verdict])
    .join();

/**
 * Settles a ticket that has lines. `totalYen` overwrites the computed payout.
 * Gives null while a hit has neither its odds nor a total.
 */
export function settleByResult(
  ticket: Wager & Pick<Purchase, 'stakeYen'>,
  result: RaceResult,
  totalYen: Yen | null = null,
): Settlement | null {
  const judged = judgeTicket(ticket, result);
  const hits = withVerdict(judged, 'hit');
  const refunds = withVerdict(judged, 'refund');
  const paid = hits.filter(({ id }) => id in result.odds);
  if (totalYen === null && paid.length < hits.length) return null;

  const payoutYen =
    totalYen ??
    sumOf(paid, ({ id, stakeYen }) => (stakeYen / STAKE_UNIT) * result.odds[id]) +
      sumOf(refunds, ({ stakeYen }) => stakeYen);
  const isRefund = refunds.length === judged.length && payoutYen === ticket.stakeYen;
  return {
    status: isRefund ? 'refunded' : 'settled',
    payoutYen,
    hit: hits.length > 0 && payoutYen > 0,
    result: { ...result, odds: Object.fromEntries(paid.map(({ id }) => [id, result.odds[id]])) },
  };
}
