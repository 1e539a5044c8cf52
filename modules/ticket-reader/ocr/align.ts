import { sumOf } from '@/domain/lists';
import { boxAround, gapX, heightOf, widthOf } from '../geometry';
import type { Glyph } from '../image/cells';

/** Characters and the glyphs that they were read from. The engine may drop or invent either. */
export interface Pairing {
  text: string;
  /** Where `text` starts in the whole reading. */
  index: number;
  glyphs: Glyph[];
  /** How badly they suit each other. */
  cost: number;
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

/** Widths in the character's own height, from least to most. */
const WIDTHS: [RegExp, number, number][] = [
  [/[,.:・、。'"]/, 0, 0.5],
  [/[1Il|()[\]【】「」/]/, 0.1, 0.7],
  [/[-=>+%MW]/, 0.2, 1.3],
  [/[!-~¥×]/, 0.4, 0.95],
  [/[月日目]/, 0.55, 1],
  [/[ぁ-ヿ→一二三]/, 0.45, 1.6],
  [/./, 0.8, 1.15],
];
const POINT = /[,.・、。-]/;
/** In heights of the line. */
const TALLEST_POINT = 0.4;
const SHORTEST_CHARACTER = 0.6;
/** In heights of the character. */
const WIDEST_INNER_GAP = 0.12;
const LOOSELY_BUILT = /[川小八ぁ-ヿ]/;

const COST = {
  wrongWidth: 4,
  wrongHeight: 1,
  unpaired: 1.2,
  stray: 0.35,
  split: 0.7,
  joined: 0.3,
  joinedScripts: 0.9,
};

export const POOR_PAIRING_COST = 0.6;

function sizeCost(text: string, glyphs: Glyph[], lineHeight: number): number {
  const box = boxAround(glyphs);
  const height = Math.max(heightOf(box), SHORTEST_CHARACTER * lineHeight);
  const ranges = Array.from(text, (char) => WIDTHS.filter(([kind]) => kind.test(char))[0]);
  const tooNarrow = sumOf(ranges, ([, least]) => least) - widthOf(box) / height;
  const tooWide = widthOf(box) / height - sumOf(ranges, ([, , most]) => most);
  const innerGap = Math.max(0, ...glyphs.slice(1).map((glyph, i) => gapX(glyphs[i], glyph)));
  const tooLoose = innerGap / height - WIDEST_INNER_GAP;
  const loosenessCost = Math.max(0, tooLoose) * (LOOSELY_BUILT.test(text) ? 1 : COST.wrongWidth);
  return COST.wrongWidth * Math.max(0, tooNarrow, tooWide) + loosenessCost;
}

function pairingCost(text: string, glyphs: Glyph[], lineHeight: number): number {
  const isLow = heightOf(boxAround(glyphs)) < TALLEST_POINT * lineHeight;
  if (text === '') return isLow ? COST.stray : COST.unpaired;
  const hasWrongHeight = isLow ? /[\d()丁-鿿]/.test(text) : text.length === 1 && POINT.test(text);
  const isLatin = /[!-~]/.test(text);
  const joinCost = isLatin && /[^!-~]/.test(text) ? COST.joinedScripts : COST.joined;
  return (
    sizeCost(text, glyphs, lineHeight) +
    joinCost * (text.length - 1) +
    (hasWrongHeight ? COST.wrongHeight : 0) +
    (isLatin ? COST.split * (glyphs.length - 1) : 0)
  );
}

/** The engine often reads one glyph twice: as the same character, a lookalike or nonsense. */
function mayBeInvented(text: string, index: number, isNonsense: readonly boolean[]): boolean {
  const char = text[index];
  const isEcho =
    (char !== '0' && char === text[index - 1]) || (char === '7' && text[index - 1] === '/');
  return isEcho || POINT.test(char) || (isNonsense[index] && !/\d/.test(char));
}

/** Finds each character's glyphs by their sizes. The engine's own boxes are too rough for that. */
export function align(text: string, glyphs: Glyph[], isNonsense: readonly boolean[]): Pairing[] {
  const lineHeight = heightOf(boxAround(glyphs));
  const best = Array.from(
    { length: text.length + 1 },
    (): { total: number; path: Pairing[] }[] => [],
  );
  best[0][0] = { total: 0, path: [] };

  function pair(index: number, end: number, paired: Glyph[]): Pairing {
    const characters = text.slice(index, end);
    const unpairedCost = mayBeInvented(text, index, isNonsense) ? COST.stray : COST.unpaired;
    const cost = paired.length > 0 ? pairingCost(characters, paired, lineHeight) : unpairedCost;
    return { text: characters, index, glyphs: paired, cost };
  }

  for (let index = 0; index <= text.length; index++) {
    for (let first = 0; first <= glyphs.length; first++) {
      const soFar = best[index][first];
      for (const [charCount, glyphCount] of STEPS) {
        const [end, last] = [index + charCount, first + glyphCount];
        if (end > text.length || last > glyphs.length) continue;
        const rival = best[end][last]?.total ?? Infinity;
        if (soFar.total >= rival) continue;
        const pairing = pair(index, end, glyphs.slice(first, last));
        const total = soFar.total + pairing.cost;
        if (total < rival) best[end][last] = { total, path: [...soFar.path, pairing] };
      }
    }
  }
  return best[text.length][glyphs.length].path;
}
