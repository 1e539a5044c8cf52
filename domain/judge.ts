import { BET_RULES, type BetType } from './betTypes';
import { bikesByNumber } from './frames';
import { combinationId } from './expansion';
import { areDistinct, oneTo, permutations, product } from './lists';
import type { FieldSize, Finish } from './race';

export type Verdict = 'hit' | 'miss' | 'refund';

export interface FinishedRace extends Finish {
  fieldSize: FieldSize;
}

/** The first `length` finishers, in each order that the dead heats allow. */
function possibleOrders(places: Finish['places'], length: number): number[][] {
  return places.reduce<number[][]>(
    (orders, tied) =>
      orders.flatMap((order) =>
        permutations(tied, length - order.length).map((next) => [...order, ...next]),
      ),
    [[]],
  );
}

function winningIds(betType: BetType, { fieldSize, places }: FinishedRace): Set<string> {
  const { size, within, ordered } = BET_RULES[betType];
  const bikesOf = bikesByNumber(betType, fieldSize);
  const numbersFor = (bike: number): number[] =>
    oneTo(bikesOf.length).filter((number) => bikesOf[number - 1].includes(bike));
  return new Set(
    possibleOrders(places, within)
      .flatMap((order) => (ordered ? [order] : permutations(order, size)))
      .flatMap((bikes) => product(bikes.map(numbersFor)))
      .map((numbers) => combinationId(betType, numbers)),
  );
}

/** Works out a race's winners once, to judge many combinations of one bet type. */
export function judgeFor(
  betType: BetType,
  race: FinishedRace,
): (numbers: readonly number[]) => Verdict {
  if (race.places.flat().length < BET_RULES[betType].size) return () => 'refund';

  const winners = winningIds(betType, race);
  const starters = bikesByNumber(betType, race.fieldSize).map((bikes) =>
    bikes.filter((bike) => !race.scratched.includes(bike)),
  );
  const hasStarters = (numbers: readonly number[]): boolean =>
    product(numbers.map((number) => starters[number - 1] ?? [])).some(areDistinct);

  return (numbers) => {
    if (race.scratched.length > 0 && !hasStarters(numbers)) return 'refund';
    return winners.has(combinationId(betType, numbers)) ? 'hit' : 'miss';
  };
}

export const judgeCombination = (
  betType: BetType,
  numbers: readonly number[],
  race: FinishedRace,
): Verdict => judgeFor(betType, race)(numbers);
