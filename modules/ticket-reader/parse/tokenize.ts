import { median, runsOf } from '@/domain/lists';
import { boxAround, centreY, gapX, heightOf, leftToRight, widthOf } from '../geometry';
import type { PlacedText } from '../placedText';
import { isFragment } from './fragments';
import { BREAK } from './patterns';
import { scanText } from './scan';
import type { Token } from './token';

/** In heights of the screen's usual text. */
const SAME_LINE = 0.45;
const NARROWEST_SPACE = 0.3;
const WIDEST_SPACE = 1.3;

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
