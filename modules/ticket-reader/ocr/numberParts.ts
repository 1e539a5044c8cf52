import { centreY, heightOf, widthOf, type Box } from '../geometry';
import type { InkMap } from '../image/bitmap';
import type { Glyph } from '../image/cells';
import type { Pairing } from './align';
import { signOf } from './signs';
import { SHAPED_LIKE_DIGITS, type Wording } from './wording';

const NUMBER_CHARACTERS = /^[\dA-Za-z,.\-=/:>+%\\¥]+$|^(1\]|\]1)$/;
const LATIN_WORDS = /B[O0]X|HIT|WIN|(?<!\d)[FG][1-3IP]|No|X|(?![A-Z]*pt)[A-Z]{4,}|.(?=級)/gi;

/** In heights of a digit. */
const BAND_TOLERANCE = 0.09;
const WIDEST_DIGIT = 0.95;

function looksLikeDigit(glyph: Glyph, band: Box): boolean {
  // It may be taller than the others, as an amount is often set larger than its neighbours.
  const offset = Math.max(glyph.top - band.top, Math.abs(glyph.bottom - band.bottom));
  return (
    glyph.strokes.length === 1 &&
    offset <= BAND_TOLERANCE * heightOf(band) &&
    widthOf(glyph) <= WIDEST_DIGIT * heightOf(glyph)
  );
}

export const looksNumeric = (glyphs: readonly Glyph[], band: Box, inkMap: InkMap): boolean =>
  glyphs.every((glyph) => looksLikeDigit(glyph, band) || signOf(glyph, band, inkMap) !== null);

const isInLatinWord = (index: number, { text }: Wording): boolean =>
  text.replace(LATIN_WORDS, (word) => ' '.repeat(word.length))[index] === ' ';

const isInKanaWord = (index: number, { text, isNonsense }: Wording): boolean =>
  [index - 1, index, index + 1].every((i) => isNonsense[i] && /[ぁ-ヿ]/.test(text[i]));

/** Finds the parts of numbers, also where the engine saw kana in them, or nothing. */
export function isPartOfNumber(
  { text, index, glyphs }: Pairing,
  wording: Wording,
  band: Box,
  inkMap: InkMap,
): boolean {
  if (NUMBER_CHARACTERS.test(text)) return !isInLatinWord(index, wording);
  const isPoint = glyphs.length > 0 && glyphs.every(({ top }) => top > centreY(band));
  const isMisread =
    wording.isNonsense[index] && !SHAPED_LIKE_DIGITS.test(text) && !isInKanaWord(index, wording);
  return (text === '' || isPoint || isMisread) && looksNumeric(glyphs, band, inkMap);
}
