import type { FieldProblem } from '../fields';
import type { LineProblem } from '../lines';
import type { DateProblem } from '../parse/date';

type FileProblem =
  | 'fileTooLarge'
  | 'tooManyRows'
  | 'tooManySites'
  | 'cutOff'
  | 'noTickets'
  | 'noHeader'
  | 'noDateColumn'
  | 'noStakeColumn'
  | 'noPayoutColumn'
  | 'duplicateColumn'
  | 'brokenQuotes'
  | 'tooManyCells';

type CellProblem =
  | 'noDate'
  | 'unknownVenue'
  | 'notARaceNo'
  | 'unknownBetType'
  | 'unknownOutcome'
  | 'unknownSession'
  | 'unknownGrade'
  | 'unknownRaceClass'
  | 'notAFieldSize'
  | 'notAMeetDay'
  | 'unknownAnchorPosition'
  | 'notAirOrReal'
  | 'unknownSource'
  | 'notAFinish'
  | 'notScratchedBikes'
  | 'notOdds'
  | 'notAnId'
  | 'notATime';

/** Cells that are sound alone and contradict each other. */
type Contradiction =
  | 'picksWithoutBetType'
  | 'picksTooLongForMemo'
  | 'unevenStake'
  | 'stakeNotSumOfLines'
  | 'resultWithoutPicks'
  | 'resultWithoutFinish'
  | 'resultWithoutFieldSize'
  | 'scratchedBikeFinished'
  | 'oddsWithoutHit'
  | 'hitWithoutPayout'
  | 'refundNotStake'
  | 'conflictingRebate'
  | 'duplicateId';

export type CsvProblem =
  FileProblem | FieldProblem | DateProblem | LineProblem['code'] | CellProblem | Contradiction;

export interface CsvError {
  /** As Excel shows it, or null for the file as a whole. */
  row: number | null;
  /** As the file's header spells it. */
  column: string | null;
  value: string | null;
  problem: CsvProblem;
}

export interface Refusal {
  errors: CsvError[];
}

const MAX_SHOWN_LENGTH = 60;

function shown(text: string): string | null {
  const trimmed = text.trim();
  if (trimmed.length <= MAX_SHOWN_LENGTH) return trimmed || null;
  return `${trimmed.slice(0, MAX_SHOWN_LENGTH).replace(/[\ud800-\udbff]$/, '')}…`;
}

export const csvError = (
  problem: CsvProblem,
  row: number | null = null,
  column = '',
  value = '',
): CsvError => ({ row, column: shown(column), value: shown(value), problem });
