import type { BetType } from '../betTypes';
import { judgeFor, type FinishedRace } from '../judge';
import { combinationsOf, type Bet } from '../lines';
import { remembering } from '../parse/remembering';
import type { Wager } from '../ticket';

export type LossCheck = (wager: Wager & Bet, race: FinishedRace) => boolean;

/** Most of a file's rows are losses in a few hundred finishes, so they share a judge for each. */
export function lossCheck(): LossCheck {
  const judges = remembering((betType: BetType) =>
    remembering((race: string) => judgeFor(betType, JSON.parse(race) as FinishedRace)),
  );
  return (wager, race) => {
    const judge = judges(wager.betType)(JSON.stringify(race));
    return combinationsOf(wager.lines, wager).every(({ numbers }) => judge(numbers) === 'miss');
  };
}
