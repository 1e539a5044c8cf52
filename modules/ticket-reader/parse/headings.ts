import { gapX } from '../geometry';
import { hasKind, ofKind, type Kind, type Token } from './token';

const HEADING_KINDS = ['date', 'venue', 'race', 'betType'] as const satisfies Kind[];

/** What may be shown once over several tickets. */
export type Headings = Partial<Record<(typeof HEADING_KINDS)[number], Token>>;

/** What a misread heading turns into. */
const DEBRIS: Kind[] = ['unknown', 'picks', 'amount', 'ignored'];

/** Whether a newer heading than this one seems to be on the screen, unread. */
function isOutdated(heading: Token, group: readonly Token[], screen: readonly Token[]): boolean {
  const lineOf = (token: Token): Token[] => screen.filter(({ line }) => line === token.line);
  const companions = ofKind(lineOf(heading), ...HEADING_KINDS, 'label');
  const lastLine = Math.max(...ofKind(group, ...HEADING_KINDS, 'picks').map(({ line }) => line));
  return screen
    .filter(({ line }) => line > heading.line && line <= lastLine)
    .some((token) => {
      const repeatsCompanion = companions.some(
        ({ kind, value }) => kind === token.kind && (kind !== 'label' || value === token.value),
      );
      const isDebris =
        token.kind === 'unknown' &&
        /[年月日]/.test(token.value) &&
        gapX(token, heading) < 0 &&
        lineOf(token).every(({ kind }) => DEBRIS.includes(kind)) &&
        hasKind(lineOf(token), 'picks', 'amount', 'ignored');
      return repeatsCompanion || (heading.kind === 'date' && isDebris);
    });
}

/** Each ticket's own date, venue, race and bet type, or else the last one shown above it. */
export function headingsOf(groups: readonly Token[][], screen: readonly Token[]): Headings[] {
  const latest: Headings = {};
  return groups.map((group) => {
    for (const kind of HEADING_KINDS) {
      const own = ofKind(group, kind).pop();
      const inherited = latest[kind];
      if (own) latest[kind] = own;
      else if (inherited && isOutdated(inherited, group, screen)) {
        latest[kind] = { ...inherited, isDoubtful: true };
      }
    }
    return { ...latest };
  });
}
