import { leastBy, runsOf } from '@/domain/lists';
import { boxAround, centreX, gapX, gapY, heightOf } from '../geometry';
import { readInContext } from './context';
import { hasKind, ofKind, type Kind, type Role, type Token } from './token';

/** The roles that a label can give to each kind of value. */
const ROLES: Partial<Record<Kind, readonly Role[]>> = {
  amount: ['unitStake', 'stake', 'payout', 'stakeTotal', 'payoutTotal', 'race', 'count', 'ignored'],
  picks: ['stake', 'payout', 'race', 'count', 'result', 'ignored'],
  blank: ['payout', 'result', 'ignored'],
  status: ['payout'],
  date: ['boughtOn', 'ignored'],
  unknown: ['venue'],
};

/** Headings with one of these head a table. Others label only the line below them. */
const TABLE_ROLES: readonly string[] = ['date', 'venue', 'race', 'betType', 'picks'];

const HEADING_KINDS: readonly Kind[] = ['label', 'unknown', 'ignored', 'place', 'status'];

/** Between two values stacked in one table cell, in heights of the upper. */
const STACKED_GAP = 1.6;

const TOTALS: Partial<Record<Kind, Kind>> = { stake: 'stakeTotal', payout: 'payoutTotal' };

function isHeadingLine(line: readonly Token[]): boolean {
  const labels = ofKind(line, 'label');
  const values = line.filter(({ kind }) => !HEADING_KINDS.includes(kind));
  // A table's rules can leave a speck between its headings that reads as a 1 or a dash.
  const areSpecks =
    headsTable(line) &&
    labels.length > 2 * values.length &&
    !hasKind(values, 'betType', 'date', 'venue', 'race');
  return (
    labels.length > ofKind(line, 'status', 'ignored').length && (values.length === 0 || areSpecks)
  );
}

const headsTable = (headings: readonly Token[]): boolean =>
  ofKind(headings, 'label').length > 1 && headings.some(({ value }) => TABLE_ROLES.includes(value));

function withRole(token: Token, label: Token | undefined): Token {
  const role = label?.kind === 'label' && ROLES[token.kind]?.find((name) => name === label.value);
  if (!role) return token;
  if (token.kind === 'picks' && role !== 'result' && /[^\d,.]/.test(token.value)) {
    return role === 'ignored' && label.line === token.line ? { ...token, kind: role } : token;
  }
  return { ...token, kind: role, isDoubtful: token.isDoubtful || label.isDoubtful };
}

function labelBefore(token: Token, before: readonly Token[]): Token | undefined {
  const passed: Kind[] =
    token.kind === 'picks' ? ['picks', 'place'] : ['unknown', 'count', 'status'];
  const nearest = before.filter(({ kind }) => !passed.includes(kind)).pop();
  const isNext = nearest === before[before.length - 1];
  if (token.kind === 'picks' && !isNext && nearest?.value !== 'result') return undefined;
  return nearest?.kind === 'label' ? nearest : undefined;
}

/** Widens each label over what is written right after it, such as (円). */
const columnsOf = (line: readonly Token[]): Token[] =>
  runsOf(
    line,
    (run, next) => next.kind !== 'label' && gapX(boxAround(run), next) < heightOf(next),
  ).map((run) => ({ ...run[0], ...boxAround(run) }));

/** A misread heading counts too, so that its column does not pass to a neighbour. */
function headingOver(
  token: Token,
  headings: readonly Token[],
  earlier: readonly Token[],
): Token | undefined {
  const offset = (heading: Token): number => Math.abs(centreX(heading) - centreX(token));
  const above = ofKind(headings, 'label').filter((heading) => gapX(heading, token) < 0);
  const nearest = leastBy(above.length > 0 ? above : headings, offset);
  const stack = ofKind(headings, 'label').filter(
    (heading) => nearest && gapX(heading, nearest) < 0,
  );
  const isUsed = ({ value }: Token): boolean =>
    earlier.some(
      (other) =>
        other.kind === value &&
        gapX(other, token) < 0 &&
        gapY(other, token) < heightOf(other) * STACKED_GAP,
    );
  const [upper, lower] = stack;
  return (
    stack.find(({ value }) => value === token.kind) ?? (lower && isUsed(upper) ? lower : upper)
  );
}

function labelLine(
  line: readonly Token[],
  headings: readonly Token[],
  earlier: readonly Token[],
): Token[] {
  const [first, second] = line;
  const isTotalLine =
    first.value === 'stakeTotal' && (headsTable(headings) || second?.kind === 'label');
  return line.map((token, i) => {
    const label = labelBefore(token, line.slice(0, i)) ?? headingOver(token, headings, earlier);
    const labelled = withRole(token, label);
    return isTotalLine ? { ...labelled, kind: TOTALS[labelled.kind] ?? labelled.kind } : labelled;
  });
}

/** Gives each value the role of the label before it, or else of the heading over its column. */
export function applyLabels(lines: readonly Token[][]): Token[] {
  const screen: Token[] = [];
  let headings: Token[] = [];
  let followsHeading = false;
  for (const line of lines.filter(({ length }) => length > 0)) {
    const isHeading = isHeadingLine(line);
    if (isHeading) {
      headings = [...(followsHeading ? headings : []), ...columnsOf(line)];
      screen.push(...ofKind(line, 'label', 'unknown'));
    } else {
      screen.push(...readInContext(labelLine(line, headings, screen)));
      if (!headsTable(headings)) headings = [];
    }
    followsHeading = isHeading;
  }
  return screen;
}
