import { expandPicks, type Bet, type PicksProblem, type Spelling } from './expansion';
import { MAX_STAKE, STAKE_UNIT, type Yen } from './money';

const MAX_COMBINATIONS = 720;

export interface Line {
  /** In the notation that `formatPicks` writes. */
  picks: string;
  /** For each combination. */
  stakeYen: Yen;
}

export interface Combination extends Spelling {
  stakeYen: Yen;
}

export type LineProblem =
  PicksProblem | { code: 'tooManyCombinations' | 'linesOverStakeLimit'; limit: number };

export interface LineTotals {
  combinationCount: number;
  stakeYen: Yen;
}

export const isProblem = <T extends object>(value: T | LineProblem): value is LineProblem =>
  'code' in value;

/** The lines' count and stake, or the first thing wrong with them. */
export function totalLines(lines: readonly Line[], bet: Bet): LineTotals | LineProblem {
  let combinationCount = 0;
  let stakeYen = 0;
  for (const line of lines) {
    const expanded = expandPicks(line.picks, bet);
    if (isProblem(expanded)) return expanded;
    combinationCount += expanded.length;
    stakeYen += expanded.length * line.stakeYen;
    if (combinationCount > MAX_COMBINATIONS)
      return { code: 'tooManyCombinations', limit: MAX_COMBINATIONS };
  }
  if (stakeYen > MAX_STAKE) return { code: 'linesOverStakeLimit', limit: MAX_STAKE };
  return { combinationCount, stakeYen };
}

/** The combinations of the sound lines, in order. One that is on two lines has both stakes. */
export function combinationsOf(lines: readonly Line[], bet: Bet): Combination[] {
  const byId = new Map<string, Combination>();
  for (const { picks, stakeYen } of lines) {
    const expanded = expandPicks(picks, bet);
    for (const { id, numbers } of isProblem(expanded) ? [] : expanded) {
      byId.set(id, { id, numbers, stakeYen: stakeYen + (byId.get(id)?.stakeYen ?? 0) });
    }
  }
  return [...byId.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** Lines that share a total stake evenly, or null when the picks are unsound or it does not divide. */
export function spreadStake(picks: readonly string[], bet: Bet, totalYen: Yen): Line[] | null {
  const withStake = (stakeYen: Yen): Line[] => picks.map((text) => ({ picks: text, stakeYen }));
  const least = totalLines(withStake(STAKE_UNIT), bet);
  if (isProblem(least) || totalYen % least.stakeYen !== 0) return null;
  return withStake(totalYen / least.combinationCount);
}
