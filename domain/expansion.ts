import { BET_RULES, type BetType } from './betTypes';
import { bikesByNumber, OFFICIAL_FRAME_COUNT } from './frames';
import { ascending, oneTo, permutations, product, runsOf } from './lists';
import { ALL, parsePicks, type Column, type Selection } from './notation';
import { FIELD_SIZES, type FieldSize } from './race';
import { remembering } from './remembering';

/** What gives a line its meaning. */
export interface Bet {
  betType: BetType;
  fieldSize: FieldSize | null;
}

export interface Spelling {
  /** Such as `5-1-7`; ascending in an unordered bet. */
  id: string;
  numbers: readonly number[];
}

export type PicksProblem =
  | { code: 'unreadablePicks' | 'needsFieldSize' | 'noCombinations' }
  | { code: 'wrongColumnCount'; size: number }
  | { code: 'noSuchBike' | 'noSuchFrame'; number: number; highest: number };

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
export const capacities = ({ betType, fieldSize }: Bet): readonly number[] =>
  capacitiesOf(betType)(fieldSize);

/** The numbers that 全 stands for. */
export const everyNumber = (betType: BetType, fieldSize: FieldSize): number[] =>
  oneTo(BET_RULES[betType].byFrame ? Math.min(fieldSize, OFFICIAL_FRAME_COUNT) : fieldSize);

/** Columns joined by `=` may change places with each other. */
function columnOrders<T>(columns: readonly T[], joints: Selection['joints']): T[][] {
  const runs = runsOf(columns, (_run, _column, i) => joints[i - 1] === '=');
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

/** The first number that the field does not have, if there is one. */
export function strayNumber(columns: readonly Column[], bet: Bet): PicksProblem | null {
  const highest = capacities(bet).length;
  const number = columns
    .flatMap((column) => (column === ALL ? [] : column))
    .find((n) => n > highest);
  const code = BET_RULES[bet.betType].byFrame ? 'noSuchFrame' : 'noSuchBike';
  return number ? { code, number, highest } : null;
}

function expand(picks: string, bet: Bet): readonly Spelling[] | PicksProblem {
  const selection = parsePicks(picks);
  if (!selection) return { code: 'unreadablePicks' };
  const { isBox, columns } = selection;
  const { size } = BET_RULES[bet.betType];
  const stray = strayNumber(columns, bet);
  if (stray) return stray;
  if (!isBox && columns.length !== size) return { code: 'wrongColumnCount', size };
  if (!bet.fieldSize && columns.includes(ALL)) return { code: 'needsFieldSize' };
  const combinations = expandSelection(selection, bet);
  return combinations.length > 0 ? combinations : { code: 'noCombinations' };
}

const expansionsFor = remembering((betType: BetType) =>
  remembering((fieldSize: FieldSize | null) =>
    remembering((picks: string) => expand(picks, { betType, fieldSize })),
  ),
);

/** The combinations that the picks stand for, or why they stand for none. */
export const expandPicks = (picks: string, bet: Bet): readonly Spelling[] | PicksProblem =>
  expansionsFor(bet.betType)(bet.fieldSize)(picks);
