import { sumOf } from '@/domain/lists';
import { boxAround, heightOf, widthOf } from '../geometry';
import type { Glyph } from '../image/cells';

/** Characters and the glyphs that they were read from. The engine may drop or invent either. */
export interface Pairing {
  text: string;
  /** Where `text` starts in the whole reading. */
  index: number;
  glyphs: Glyph[];
}

/** How many characters and glyphs may pair up: 川 is three glyphs, and digits may touch. */
const STEPS = [
  [1, 1],
  [1, 2],
  [1, 3],
  [1, 4],
  [1, 5],
  [2, 1],
  [3, 1],
  [4, 1],
  [2, 2],
  [1, 0],
  [0, 1],
];

/** Widths in heights of the line, from least to most. */
const WIDTHS: [RegExp, number, number][] = [
  [/[,.:・、。'"]/, 0, 0.3],
  [/[1Il|()/-]/, 0.1, 0.65],
  [/[!-~¥×]/, 0.35, 0.8],
  [/[月日目ぁ-ヿ]/, 0.45, 1.1],
  [/./, 0.8, 1.1],
];
const POINT = /[,.・、。-]/;
const TALLEST_POINT = 0.4;

const COST = {
  wrongWidth: 4,
  wrongHeight: 1,
  unpaired: 1,
  strayPoint: 0.3,
  split: 0.7,
  joined: 0.3,
};

function pairingCost(text: string, glyphs: Glyph[], lineHeight: number): number {
  if (glyphs.length === 0) return POINT.test(text) ? COST.strayPoint : COST.unpaired;
  const box = boxAround(glyphs);
  const isLow = heightOf(box) < TALLEST_POINT * lineHeight;
  if (text === '') return isLow ? COST.strayPoint : COST.unpaired;

  const ranges = Array.from(text, (char) => WIDTHS.filter(([kind]) => kind.test(char))[0]);
  const width = widthOf(box) / lineHeight;
  const tooNarrow = sumOf(ranges, ([, least]) => least) - width;
  const tooWide = width - sumOf(ranges, ([, , most]) => most);
  const hasWrongHeight = isLow ? /[\d一-鿿]/.test(text) : text.length === 1 && POINT.test(text);
  return (
    COST.wrongWidth * Math.max(0, tooNarrow, tooWide) +
    COST.joined * (text.length - 1) +
    (hasWrongHeight ? COST.wrongHeight : 0) +
    (/[!-~]/.test(text) ? COST.split * (glyphs.length - 1) : 0)
  );
}

/** Finds each character's glyphs by their sizes. The engine's own boxes are too rough for that. */
export function align(text: string, glyphs: Glyph[]): Pairing[] {
  const lineHeight = heightOf(boxAround(glyphs));
  const best = Array.from(
    { length: text.length + 1 },
    (): { cost: number; path: Pairing[] }[] => [],
  );
  best[0][0] = { cost: 0, path: [] };
  for (let index = 0; index <= text.length; index++) {
    for (let first = 0; first <= glyphs.length; first++) {
      const soFar = best[index][first];
      for (const [charCount, glyphCount] of STEPS) {
        const [end, last] = [index + charCount, first + glyphCount];
        if (end > text.length || last > glyphs.length) continue;
        const pairing = { text: text.slice(index, end), index, glyphs: glyphs.slice(first, last) };
        const cost = soFar.cost + pairingCost(pairing.text, pairing.glyphs, lineHeight);
        if (cost < (best[end][last]?.cost ?? Infinity)) {
          best[end][last] = { cost, path: [...soFar.path, pairing] };
        }
      }
    }
  }
  return best[text.length][glyphs.length].path;
}
