import { matchWords, type Span } from './matchWords';
import { AFTER_WORDS, BEFORE_WORDS, BREAK, type Pattern } from './patterns';
import { WORDS } from './words';

/** Swaps characters one for one, so that each keeps its place. */
const repaired = (text: string): string =>
  text
    .replace(/[a-z]/g, (letter) => letter.toUpperCase())
    .replace(/(?<!B[O0]X?)X/g, '×')
    .replace(/(?<=[1-9全] ?)[ニ二にこ](?= ?[1-9全])/g, '=')
    .replace(/(?<=[1-9全] ?)[ー一つっ](?= ?[1-9全])/g, '-');

/** Splits a line's text into the words and numbers that a ticket is made of. */
export function scanText(text: string): Span[] {
  const spans: Span[] = [];
  let rest = repaired(text);

  function claim(span: Span): void {
    spans.push(span);
    rest = rest.slice(0, span.start) + BREAK.repeat(span.end - span.start) + rest.slice(span.end);
  }

  function claimMatches({ kind, regex, read }: Pattern): void {
    for (const match of rest.matchAll(regex)) {
      const [start, end] = [match.index, match.index + match[0].trimEnd().length];
      claim({ kind, value: read(match).replace(/\s/g, ''), start, end, isDoubtful: false });
    }
  }

  BEFORE_WORDS.forEach(claimMatches);
  matchWords(rest, WORDS).forEach(claim);
  AFTER_WORDS.forEach(claimMatches);
  return spans.sort((a, b) => a.start - b.start);
}
