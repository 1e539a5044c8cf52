import { boxAround, centreY, gapX, heightOf, leftToRight, widthOf } from '../geometry';
import { median, runsOf } from '../lists';
import type { PlacedText } from '../placedText';
import type { Span } from './matchWords';
import { BREAK, scanText } from './scan';
import type { Kind, Token } from './token';

/** In heights of the screen's usual text. */
const SAME_LINE = 0.45;
const NARROWEST_SPACE = 0.3;
const WIDEST_SPACE = 1.3;

/** What, after each kind of number, looks like more of it. */
const RUN_ON: Partial<Record<Kind, RegExp>> = {
  date: /^ ?\d$|^\d(?!\d?:)/,
  race: /^\d/,
  amount: /^[,.)]{0,2}\d/,
  picks: /^[,.)]{1,2}\d/,
};

function linesOf(texts: readonly PlacedText[], textHeight: number): PlacedText[][] {
  const fromTop = [...texts].sort((a, b) => centreY(a) - centreY(b));
  const isLevel = (line: readonly PlacedText[], text: PlacedText): boolean =>
    centreY(text) - median(line.map(centreY)) <= SAME_LINE * textHeight;
  return runsOf(fromTop, isLevel).map((line) => line.sort(leftToRight));
}

/** One entry for each character and for each gap. */
function charactersOf(line: readonly PlacedText[], textHeight: number): PlacedText[] {
  return line.flatMap((placed, position) => {
    const step = widthOf(placed) / placed.text.length;
    const characters = placed.text.split('').map((text, i) => {
      const left = placed.left + i * step;
      return { ...placed, text, left, right: left + step };
    });
    const gap = position === 0 ? 0 : gapX(line[position - 1], placed) / textHeight;

    if (gap < NARROWEST_SPACE) return characters;
    const text = gap > WIDEST_SPACE ? BREAK : ' ';
    return [{ ...placed, right: placed.left, text, isDoubtful: false }, ...characters];
  });
}

/** A number or a name that runs on into something unreadable may be part of a longer one. */
function isFragment(span: Span, spans: readonly Span[], text: string): boolean {
  if (span.kind === 'venue')
    return spans.some(({ kind, end }) => kind === 'unknown' && end === span.start);
  const runOn = RUN_ON[span.kind];
  if (!runOn) return false;
  const startsWithDigit = /\d/.test(text[span.start]);
  const endsWithDigit = /\d/.test(text[span.end - 1]);
  if (startsWithDigit && /[\d,.?]$|\d[,./()]{1,2}$/.test(text.slice(0, span.start))) return true;
  if (endsWithDigit && runOn.test(text.slice(span.end))) return true;
  if (span.kind === 'amount' && /^0./.test(span.value)) return true;
  if (span.kind === 'race') return false;
  return spans.some(
    ({ kind, start, end }) =>
      (kind === 'unknown' || kind === 'picks') &&
      ((startsWithDigit && end === span.start) || (endsWithDigit && start === span.end)),
  );
}

/** The screen's words and numbers, line by line from the top. */
export function tokenize(texts: readonly PlacedText[]): Token[][] {
  const textHeight = median(texts.filter(({ text }) => text.length > 1).map(heightOf));
  return linesOf(texts, textHeight).map((placed, line) => {
    const characters = charactersOf(placed, textHeight);
    const text = characters.map((character) => character.text).join('');
    return scanText(text).map((span, _, spans) => {
      const own = characters.slice(span.start, span.end);
      const isDoubtful =
        span.isDoubtful || isFragment(span, spans, text) || own.some((part) => part.isDoubtful);
      return { ...boxAround(own), kind: span.kind, value: span.value, isDoubtful, line };
    });
  });
}
