import { BET_RULES, type BetType } from '@/domain/betTypes';
import { runsOf } from '@/domain/lists';
import { formatPicks, parsePicks } from '@/domain/notation';
import { ofKind, type Token } from './token';

/** One line of a ticket: a single, a formation or a box. */
export interface PickedLine {
  /** In the notation that `formatPicks` writes. */
  picks: string;
  isDoubtful: boolean;
  /** The line of the screen that it ends on. */
  line: number;
}

const hasJoints = ({ value }: Token): boolean => /[-=>→]/.test(value);

function pickedLine(columns: readonly Token[], suffix = ''): PickedLine[] {
  const selection = parsePicks(columns.map(({ value }) => value).join('-') + suffix);
  if (!selection) return [];
  const isDoubtful = columns.some((column) => column.isDoubtful);
  return [{ picks: formatPicks(selection), isDoubtful, line: columns[columns.length - 1].line }];
}

/** A wheel (流し) names one or two axis bikes, and the others fill every place that is left. */
function wheelColumns([axis, rest]: readonly Token[], betType: BetType, place: number): Token[] {
  const { size, ordered } = BET_RULES[betType];
  const bikes = axis.value.match(/\d/g) ?? [];
  const axes =
    !ordered && bikes.length < size ? bikes.map((value) => ({ ...axis, value })) : [axis];
  const columns = new Array<Token>(size - axes.length).fill(rest);
  columns.splice(place - 1, 0, ...axes);
  return columns;
}

/** Reads picks written out whole, as a box, or with each place apart. */
export function readPicks(group: readonly Token[], betType: BetType | null): PickedLine[] {
  const says = (word: string): boolean =>
    ofKind(group, 'mode', 'place').some(({ value }) => value === word);
  const tokens = ofKind(group, 'picks');
  const whole = tokens.filter(hasJoints);
  if (whole.length > 0) {
    return whole.flatMap((token) => {
      const runsOn = tokens.some(
        (other) => !hasJoints(other) && other.line === token.line && other.left > token.left,
      );
      const isDoubtful = token.isDoubtful || runsOn;
      if (!says('box') || whole.length > 1) return pickedLine([{ ...token, isDoubtful }]);
      return pickedLine([{ ...token, isDoubtful, value: token.value.replace(/\D/g, '') }], 'BOX');
    });
  }
  if (says('box')) return tokens.flatMap((token) => pickedLine([token], 'BOX'));
  if (tokens.length === 1) return pickedLine([{ ...tokens[0], isDoubtful: true }], 'BOX');
  if (!betType) return pickedLine(tokens);
  if (tokens.length === 2 && (says('wheel') || says('axis'))) {
    const place =
      ofKind(group, 'place')
        .map(({ value }) => Number(value))
        .find(Boolean) ?? 1;
    return pickedLine(wheelColumns(tokens, betType, place));
  }
  return runsOf(tokens, (run) => run.length < BET_RULES[betType].size).flatMap((columns) =>
    pickedLine(columns),
  );
}
