import { centreX, gapX } from '../geometry';
import { leastBy } from '../lists';
import { matchWords } from './matchWords';
import { hasKind, ofKind, type Kind, type Role, type Token } from './token';
import { VENUE_WORDS } from './words';

const MONEY_ROLES: Role[] = ['unitStake', 'stake', 'payout', 'stakeTotal', 'payoutTotal'];

/** The roles that a label can give to each kind of value. */
const ROLES: Partial<Record<Kind, readonly Role[]>> = {
  amount: [...MONEY_ROLES, 'race', 'count', 'ignored'],
  picks: [...MONEY_ROLES, 'race', 'count', 'result', 'ignored'],
  blank: ['payout', 'result', 'ignored'],
  date: ['boughtOn', 'ignored'],
  unknown: ['venue'],
};

/** Headings with one of these head a table. Others label only the line below them. */
const TABLE_ROLES: readonly string[] = ['date', 'venue', 'race', 'betType', 'picks'];

const TOTALS: Partial<Record<Kind, Kind>> = { stake: 'stakeTotal', payout: 'payoutTotal' };

const isHeadingLine = (line: readonly Token[]): boolean =>
  hasKind(line, 'label') &&
  ofKind(line, 'label', 'unknown', 'place', 'status').length === line.length &&
  ofKind(line, 'status').length < ofKind(line, 'label').length;

const headsTable = (headings: readonly Token[]): boolean =>
  ofKind(headings, 'label').length > 1 && headings.some(({ value }) => TABLE_ROLES.includes(value));

function withRole(token: Token, label: Token | undefined): Token {
  const role = label?.kind === 'label' && ROLES[token.kind]?.find((name) => name === label.value);
  if (!role) return token;
  if (token.kind === 'picks' && role !== 'result' && /[^\d,]/.test(token.value)) {
    return role === 'ignored' && label.line === token.line ? { ...token, kind: role } : token;
  }
  return { ...token, kind: role, isDoubtful: token.isDoubtful || label.isDoubtful };
}

function labelBefore(token: Token, before: readonly Token[]): Token | undefined {
  const passed: Kind[] = token.kind === 'picks' ? ['picks', 'place'] : ['unknown', 'count'];
  const nearest = before.filter(({ kind }) => !passed.includes(kind)).pop();
  const isNext = nearest === before[before.length - 1];
  if (token.kind === 'picks' && !isNext && nearest?.value !== 'result') return undefined;
  return nearest?.kind === 'label' ? nearest : undefined;
}

function headingOver(token: Token, headings: readonly Token[]): Token | undefined {
  const above = headings.filter((heading) => gapX(heading, token) < 0);
  const namesKind = above.find(({ value }) => value === token.kind);
  const candidates = hasKind(above, 'label') ? ofKind(above, 'label') : headings;
  return namesKind ?? leastBy(candidates, (heading) => Math.abs(centreX(heading) - centreX(token)));
}

function labelLine(line: readonly Token[], headings: readonly Token[]): Token[] {
  const [first, second] = line;
  const isTotalLine =
    first?.value === 'stakeTotal' && (headsTable(headings) || second?.kind === 'label');
  return line.map((token, i) => {
    const label = labelBefore(token, line.slice(0, i)) ?? headingOver(token, headings);
    const labelled = withRole(token, label);
    return isTotalLine ? { ...labelled, kind: TOTALS[labelled.kind] ?? labelled.kind } : labelled;
  });
}

/** Half of a two-character name is evidence enough only where a venue is due. */
function withMisreadVenue(token: Token, i: number, line: readonly Token[]): Token {
  const standsBeforeRace =
    token.kind === 'unknown' && line[i + 1]?.kind === 'race' && !hasKind(line, 'venue');
  if (token.kind !== 'venue' && !standsBeforeRace) return token;
  const [match] = matchWords(token.value, VENUE_WORDS, () => 1);
  if (!match) return { ...token, kind: 'unknown' };
  const isDoubtful = token.isDoubtful || match.value !== token.value;
  return { ...token, kind: 'venue', value: match.value, isDoubtful };
}

/** Several bet types, statuses or dates side by side are a filter, and belong to no ticket. */
function withoutFilters(line: readonly Token[]): Token[] {
  const isChoice = (kind: Kind): boolean =>
    new Set(ofKind(line, kind).map(({ value }) => value)).size > 1;
  const filters = (['betType', 'status', 'date', 'venue'] as Kind[]).filter(isChoice);
  return hasKind(line, 'picks') ? [...line] : line.filter(({ kind }) => !filters.includes(kind));
}

/** Gives each value the role of the label before it, or else of the heading over its column. */
export function applyLabels(lines: readonly Token[][]): Token[] {
  let headings: Token[] = [];
  let followsHeading = false;
  return lines.flatMap((line) => {
    if (isHeadingLine(line)) {
      headings = followsHeading ? [...headings, ...line] : line;
      followsHeading = true;
      return ofKind(line, 'label', 'unknown');
    }
    if (line.length === 0) return [];
    const labelled = labelLine(line, headings);
    if (!headsTable(headings)) headings = [];
    followsHeading = false;
    return withoutFilters(labelled.map(withMisreadVenue));
  });
}
