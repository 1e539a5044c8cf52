import { groupBy, sumOf } from '@/domain/lists';
import { boxAround, gapY, type Box } from '../geometry';
import { hasKind, ofKind, type Kind, type Token } from './token';

/** The order in which screens usually show a ticket's parts. */
const USUAL_ORDER: readonly Kind[] = [
  'date',
  'venue',
  'race',
  'fieldSize',
  'betType',
  'mode',
  'place',
  'picks',
  'count',
  'unitStake',
  'stake',
  'amount',
  'stakeTotal',
  'status',
  'payout',
  'blank',
  'payoutTotal',
];

/** A gap has to be this much wider than another to mark the edge of a ticket. */
const CLEARLY_WIDER = 1.35;

interface Layout {
  /** Each ticket has one of these lines. */
  anchors: number[];
  anchorKind: Kind;
  boxes: Map<number, Box>;
}

/** Anchors tickets at their bet types, or at their stakes where one bet type heads several. */
function layoutOf(tokens: readonly Token[]): Layout {
  const lines = [...groupBy(tokens, ({ line }) => line)];
  const linesWhere = (holds: (line: Token[]) => boolean): number[] =>
    lines.filter(([, line]) => holds(line)).map(([number]) => number);
  const linesWith = (kind: Kind): number[] => linesWhere((line) => hasKind(line, kind));
  const boxes = new Map(lines.map(([number, line]) => [number, boxAround(line)]));

  const betTypes = linesWith('betType');
  const stakes = hasKind(tokens, 'stake')
    ? linesWith('stake')
    : linesWhere((line) => hasKind(line, 'picks') && hasKind(line, 'amount'));
  const outcomes = Math.max(linesWith('payout').length, linesWith('status').length);
  return Math.min(stakes.length, outcomes) > betTypes.length
    ? { anchors: stakes, anchorKind: 'stake', boxes }
    : { anchors: betTypes, anchorKind: 'betType', boxes };
}

function widestGap({ boxes }: Layout, from: number, to: number): number {
  const between = [...boxes].filter(([line]) => line >= from && line <= to).map(([, box]) => box);
  return Math.max(...between.slice(1).map((box, i) => gapY(between[i], box)));
}

/** The widest gaps on the way from a line up to an anchor and down to one. */
function gapsAround(layout: Layout, line: number): { above: number; below: number } {
  const previous = layout.anchors.filter((anchor) => anchor < line).pop();
  const next = layout.anchors.find((anchor) => anchor > line);
  return {
    above: previous === undefined ? Infinity : widestGap(layout, previous, line),
    below: next === undefined ? Infinity : widestGap(layout, line, next),
  };
}

/** Whether this screen shows the kind above its ticket's anchor. Its lines vote by nearness. */
function standsAbove(kind: Kind, tokens: readonly Token[], layout: Layout): boolean {
  const lines = new Set(ofKind(tokens, kind).map(({ line }) => line));
  const voters = [...lines].filter((line) => !layout.anchors.includes(line));
  const votes = sumOf(voters, (line) => {
    const { above, below } = gapsAround(layout, line);
    return Number(above > CLEARLY_WIDER * below) - Number(below > CLEARLY_WIDER * above);
  });
  const isUsuallyAbove = USUAL_ORDER.indexOf(kind) < USUAL_ORDER.indexOf(layout.anchorKind);
  return votes === 0 ? isUsuallyAbove : votes > 0;
}

/** Sorts the tokens into tickets, from the top down. A heading goes to the first ticket under it. */
export function groupTokens(tokens: readonly Token[]): Token[][] {
  const layout = layoutOf(tokens);
  const { anchors } = layout;
  const kindsAbove = USUAL_ORDER.filter((kind) => standsAbove(kind, tokens, layout));

  function ticketOf({ kind, line }: Token): number {
    if (anchors.includes(line)) return anchors.indexOf(line);
    const previous = anchors.filter((anchor) => anchor < line).length - 1;
    const { above, below } = gapsAround(layout, line);
    // Lines overlap in a table row whose cells are of different heights.
    if (Math.min(above, below) < 0) return above < below ? previous : previous + 1;
    return kindsAbove.includes(kind) ? previous + 1 : previous;
  }

  const groups = groupBy(ofKind(tokens, ...USUAL_ORDER), ticketOf);
  return anchors.map((_, ticket) => groups.get(ticket) ?? []);
}
