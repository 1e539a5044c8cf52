import { parseRaceNo } from '@/domain/parse/raceNo';
import { matchWords } from './matchWords';
import { hasKind, ofKind, type Kind, type Token } from './token';
import { VENUE_WORDS } from './words';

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

/** A table's one-letter heading R is easily misread, and its column can be told without it. */
function withBareRaceNo(token: Token, i: number, line: readonly Token[]): Token {
  const isInPlace = line[i - 1]?.kind === 'venue' && line[i + 1]?.kind === 'betType';
  return isInPlace && parseRaceNo(token.value) !== null ? { ...token, kind: 'race' } : token;
}

/** In 200円 × 6点, the label comes after its amount. */
function withMultipliedStake(token: Token, i: number, line: readonly Token[]): Token {
  const isMultiplied = line[i + 1]?.value === 'unitStake' && line[i + 2]?.kind === 'count';
  return isMultiplied && hasKind([token], 'amount', 'stake')
    ? { ...token, kind: 'unitStake' }
    : token;
}

/** Several bet types, statuses or dates side by side are a filter, and belong to no ticket. */
function withoutFilters(line: readonly Token[]): Token[] {
  const isChoice = (kind: Kind): boolean =>
    new Set(ofKind(line, kind).map(({ value }) => value)).size > 1;
  const filters = (['betType', 'status', 'date', 'venue'] as Kind[]).filter(isChoice);
  return hasKind(line, 'picks') ? [...line] : line.filter(({ kind }) => !filters.includes(kind));
}

/** Settles what a token's neighbours on its line tell of it. */
export const readInContext = (line: readonly Token[]): Token[] =>
  withoutFilters(line.map(withMisreadVenue).map(withBareRaceNo).map(withMultipliedStake));
