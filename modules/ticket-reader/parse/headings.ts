import { gapX } from '../geometry';
import { hasKind, ofKind, type Kind, type Token } from './token';

const HEADING_KINDS = ['date', 'venue', 'race', 'betType'] as const satisfies Kind[];

/** What may be shown once over several tickets. */
export type Headings = Partial<Record<(typeof HEADING_KINDS)[number], Token>>;

const lineOf = (token: Token, screen: readonly Token[]): Token[] =>
  screen.filter(({ line }) => line === token.line);

/** Whether the token stands where the heading stood, in a line built like the heading's. */
function takesPlaceOf(heading: Token, token: Token, screen: readonly Token[]): boolean {
  if (token.kind !== 'unknown' && gapX(token, heading) >= 0) return false;
  const line = lineOf(token, screen);
  const isMisreadDate = token.kind === 'unknown' && /[年月]/.test(token.value) && line.length > 1;
  if (heading.kind === 'date' && isMisreadDate) return true;
  const isLabelled = ofKind(line, 'label').some(({ value }) => value === heading.kind);
  const companions = ofKind(
    lineOf(heading, screen),
    ...HEADING_KINDS,
    ...(heading.kind === 'betType' ? ['picks' as const] : []),
  );
  return (
    (isLabelled && token.kind !== 'label') || companions.some(({ kind }) => hasKind(line, kind))
  );
}

function ownHeading(group: readonly Token[], kind: Kind): Token | undefined {
  const [own, rival] = ofKind(group, kind).reverse();
  const isContested = rival && rival.line === own.line && rival.value !== own.value;
  return isContested ? { ...own, isDoubtful: true } : own;
}

/** A heading is in doubt for a later ticket when a newer one seems to be there, misread. */
function inherited(heading: Token, group: readonly Token[], screen: readonly Token[]): Token {
  const lastLine = Math.max(...ofKind(group, ...HEADING_KINDS, 'picks').map(({ line }) => line));
  const isOutdated = screen.some(
    (token) =>
      token.line > heading.line && token.line <= lastLine && takesPlaceOf(heading, token, screen),
  );
  return { ...heading, isDoubtful: heading.isDoubtful || isOutdated };
}

/** Each ticket's own date, venue, race and bet type, or else the last one shown above it. */
export function headingsOf(groups: readonly Token[][], screen: readonly Token[]): Headings[] {
  const passedOn: Headings = {};
  return groups.map((group) => {
    const headings: Headings = {};
    const [money] = ofKind(group, 'stake', 'amount');
    for (const kind of HEADING_KINDS) {
      // Race numbers start anew at each venue.
      const earlier = kind === 'race' && hasKind(group, 'venue') ? undefined : passedOn[kind];
      const heading = ownHeading(group, kind) ?? (earlier && inherited(earlier, group, screen));
      const isFooter = heading && money && heading.line > money.line;
      headings[kind] = heading;
      passedOn[kind] = isFooter ? { ...heading, isDoubtful: true } : heading;
    }
    return headings;
  });
}
