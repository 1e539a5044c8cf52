import { BET_RULES, type BetType } from './betTypes';
import { bikesByNumber, OFFICIAL_FRAME_COUNT } from './frames';
import { ascending, oneTo, permutations, product } from './lists';
import { MAX_STAKE, STAKE_UNIT, type Yen } from './money';
import { ALL, parsePicks, type Selection } from './notation';
import { FIELD_SIZES, type FieldSize } from './race';
import { remembering } from './parse/remembering';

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

type Spelling = Pick<Combination, 'id' | 'numbers'>;

// A restore judges a million combinations, and fewer than a thousand different ones exist.
const SPELLINGS = { ordered: new Map<number, Spelling>(), unordered: new Map<number, Spelling>() };

/** The one object that stands for these numbers, in any order where order does not count. */
function spellingOf(numbers: readonly number[], ordered: boolean): Spelling {
  const known = ordered ? SPELLINGS.ordered : SPELLINGS.unordered;
  let digits = 0;
  for (let i = 0; i < numbers.length; i++) digits = digits * 10 + numbers[i];
  let spelling = known.get(digits);
  if (!spelling) {
    spelling = ordered
      ? { id: numbers.join('-'), numbers: [...numbers] }
      : spellingOf(ascending(numbers), true);
    known.set(digits, spelling);
  }
  return spelling;
}

export const combinationId = (betType: BetType, numbers: readonly number[]): string =>
  spellingOf(numbers, BET_RULES[betType].ordered).id;

function capacitiesIn(betType: BetType, sizes: readonly FieldSize[]): number[] {
  const capacity: number[] = [];
  for (const size of sizes) {
    bikesByNumber(betType, size).forEach((bikes, i) => {
      capacity[i] = Math.max(capacity[i] ?? 0, bikes.length);
    });
  }
  return capacity;
}

const capacitiesOf = remembering((betType: BetType) =>
  remembering((size: FieldSize | null) => capacitiesIn(betType, size ? [size] : FIELD_SIZES)),
);

/** How often each number, from 1 up, may stand in a combination. Unknown fields allow any field's. */
export const capacities = ({ betType, fieldSize }: Bet): number[] =>
  capacitiesOf(betType)(fieldSize).slice();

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

function fits(numbers: readonly number[], capacity: readonly number[]): boolean {
  for (let i = 1; i < numbers.length; i++) {
    if (numbers.indexOf(numbers[i]) < i && capacity[numbers[i] - 1] < 2) return false;
  }
  return true;
}

function expandSelection({ isBox, columns, joints }: Selection, bet: Bet): Spelling[] {
  const { size, ordered } = BET_RULES[bet.betType];
  const capacity = capacities(bet);
  const field = bet.fieldSize ? everyNumber(bet.betType, bet.fieldSize) : [];
  const numbers = columns.map((column) => (column === ALL ? field : column));
  const candidates = isBox
    ? permutations(numbers[0], size)
    : ordered && joints.includes('=')
      ? columnOrders(numbers, joints).flatMap(product)
      : product(numbers);

  const found = new Set<Spelling>();
  for (const candidate of candidates) {
    if (candidate.length === size && fits(candidate, capacity)) {
      found.add(spellingOf(candidate, ordered));
    }
  }
  return [...found];
}

function expand(picks: string, bet: Bet): readonly Spelling[] | LineProblem {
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

const expansionsFor = remembering((betType: BetType) =>
  remembering((fieldSize: FieldSize | null) =>
    remembering((picks: string) => expand(picks, { betType, fieldSize })),
  ),
);

const expansionOf = (picks: string, bet: Bet): readonly Spelling[] | LineProblem =>
  expansionsFor(bet.betType)(bet.fieldSize)(picks);

/** The combinations that the picks stand for, or why they stand for none. */
export function expandPicks(picks: string, bet: Bet): number[][] | LineProblem {
  const expanded = expansionOf(picks, bet);
  return isProblem(expanded) ? expanded : expanded.map(({ numbers }) => numbers.slice());
}

/** The lines' count and stake, or the first thing wrong with them. */
export function totalLines(lines: readonly Line[], bet: Bet): LineTotals | LineProblem {
  let combinationCount = 0;
  let stakeYen = 0;
  for (const line of lines) {
    const expanded = expansionOf(line.picks, bet);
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
    const expanded = expansionOf(picks, bet);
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
