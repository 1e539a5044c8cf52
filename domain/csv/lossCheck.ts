import type { BetType } from '../betTypes';
import { judgeFor, type FinishedRace } from '../judge';
import { expandPicks, type Bet } from '../expansion';
import { isProblem } from '../lines';
import { remembering } from '../remembering';
import type { FieldSize, Finish } from '../race';
import type { Wager } from '../ticket';

/** True where every combination misses in a race without scratches. */
export type LossCheck = (wager: Wager & Bet, race: FinishedRace) => boolean;

/**
 * Most of a file's rows are losses in a few hundred finishes, so they share a judge for each.
 * Equal finish cells are read into one object, which serves as the key.
 */
export function lossCheck(): LossCheck {
  const judges = remembering((betType: BetType) =>
    remembering((fieldSize: FieldSize) =>
      remembering((places: Finish['places']) =>
        judgeFor(betType, { fieldSize, places, scratched: [] }),
      ),
    ),
  );
  return (wager, { fieldSize, places, scratched }) => {
    if (scratched.length > 0) return false;
    const judge = judges(wager.betType)(fieldSize)(places);
    return wager.lines.every(({ picks }) => {
      const expanded = expandPicks(picks, wager);
      return !isProblem(expanded) && expanded.every(({ numbers }) => judge(numbers) === 'miss');
    });
  };
}
