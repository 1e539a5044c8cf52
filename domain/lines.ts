import { BET_RULES, type BetType } from './betTypes';
import { bikesByNumber, OFFICIAL_FRAME_COUNT } from './frames';
import { ascending, oneTo, permutations, product } from './lists';
import { MAX_STAKE, STAKE_UNIT, type Yen } from './money';
import { ALL, parsePicks, type Selection } from './notation';
import { FIELD_SIZES, type FieldSize } from './race';

export const MAX_COMBINATIONS = 720;

export interface Line {
  /** In the notation that `formatPicks` writes. */
  picks: string;
  /** For each combination. */
  stakeYen: Yen;
}

/** What gives a line its meaning. */
export interface Bet {
  betType: BetType;
  fieldSize: FieldSize | null;
}

export interface Combination {
  /** Such as `5-1-7`; ascending in an unordered bet. */
  id: string;
  numbers: readonly number[];
  stakeYen: Yen;
}

export type LineProblem =
  | { code: 'unreadablePicks' | 'needsFieldSize' | 'noCombinations' }
  | { code: 'wrongColumnCount'; size: number }
  | { code: 'noSuchBike' | 'noSuchFrame'; number: number; highest: number }
  | { code: 'tooManyCombinations' | 'linesOverStakeLimit'; limit: number };

export interface LineTotals {
  combinationCount: number;
  stakeYen: Yen;
}

export const combinationId = (betType: BetType, numbers: readonly number[]): string =>
  (BET_RULES[betType].ordered ? numbers : ascending(numbers)).join('-');

/** How often each number, from 1 up, may stand in a combination. Unknown fields allow any field's. */
export function capacities({ betType, fieldSize }: Bet): number[] {
  const capacity: number[] = [];
  for (const size of fieldSize ? [fieldSize] : FIELD_SIZES) {
    bikesByNumber(betType, size).forEach((bikes, i) => {
      capacity[i] = Math.max(capacity[i] ?? 0, bikes.length);
    });
  }
  return capacity;
}

/** The numbers that 全 stands for. */
export const everyNumber = (betType: BetType, fieldSize: FieldSize): number[] =>
  oneTo(BET_RULES[betType].byFrame ? Math.min(fieldSize, OFFICIAL_FRAME_COUNT) : fieldSize);

/** Columns joined by `=` may change places with each other. */
function columnOrders<T>(columns: readonly T[], joints: Selection['joints']): T[][] {
  const runs: T[][] = [];
  columns.forEach((column, i) => {
    if (joints[i - 1] === '=') runs[runs.length - 1].push(column);
    else runs.push([column]);
  });
  return product(runs.map((run) => permutations(run))).map((order) => order.flat());
}

function expandSelection({ isBox, columns, joints }: Selection, bet: Bet): number[][] {
  const { size, ordered } = BET_RULES[bet.betType];
  const capacity = capacities(bet);
  const field = bet.fieldSize ? everyNumber(bet.betType, bet.fieldSize) : [];
  const numbers = columns.map((column) => (column === ALL ? field : column));
  const candidates = isBox
    ? permutations(numbers[0], size)
    : columnOrders(numbers, ordered ? joints : []).flatMap(product);

  const found = new Map<string, number[]>();
  for (const candidate of candidates) {
    const repeats = candidate.some((n, i) => candidate.indexOf(n) < i && capacity[n - 1] < 2);
    if (repeats || candidate.length !== size) continue;
    const combination = ordered ? candidate : ascending(candidate);
    found.set(combination.join(''), combination);
  }
  return [...found.values()];
}

/** The combinations that the picks stand for, or why they stand for none. */
export function expandPicks(picks: string, bet: Bet): number[][] | LineProblem {
  const selection = parsePicks(picks);
  if (!selection) return { code: 'unreadablePicks' };
  const { size, byFrame } = BET_RULES[bet.betType];
  const highest = capacities(bet).length;
  const number = selection.columns.flatMap((c) => (c === ALL ? [] : c)).find((n) => n > highest);
  if (number) return { code: byFrame ? 'noSuchFrame' : 'noSuchBike', number, highest };
  if (!selection.isBox && selection.columns.length !== size)
    return { code: 'wrongColumnCount', size };
  if (!bet.fieldSize && selection.columns.includes(ALL)) return { code: 'needsFieldSize' };
  const combinations = expandSelection(selection, bet);
  return combinations.length > 0 ? combinations : { code: 'noCombinations' };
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
    for (const numbers of isProblem(expanded) ? [] : expanded) {
      const id = combinationId(bet.betType, numbers);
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
