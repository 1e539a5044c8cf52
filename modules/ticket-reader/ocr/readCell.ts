import { boxAround, centreY, heightOf, widthOf, type Box } from '../geometry';
import type { Cell, Glyph } from '../image/cells';
import { runsOf } from '../lists';
import type { PlacedText } from '../placedText';
import { align, type Pairing } from './align';
import { FRAMINGS, type Lens } from './lens';
import { readNumber } from './numbers';
import { signOf } from './signs';
import { digitBand } from './spelling';
import { bestWording, holdsWord, nonsenseIn, SHAPED_LIKE_DIGITS } from './wording';

const UNREAD = '?';

const NUMBER_CHARACTERS = /^[\dA-Za-z,.\-=/:>+%\\¥]+$|^(1\]|\]1)$/;
const LATIN_WORDS = /B[O0]X|HIT|WIN|(?<!\d)[FG][1-3IP]|No|X|(?![A-Z]*pt)[A-Z]{4,}|.(?=級)/gi;

/** In heights of a digit. */
const BAND_TOLERANCE = 0.09;
const WIDEST_DIGIT = 0.95;

const POOR_PAIRING_COST = 0.6;

const glyphsOf = (parts: readonly Pairing[]): Glyph[] => parts.flatMap(({ glyphs }) => glyphs);

const textOf = (parts: readonly Pairing[]): string => parts.map(({ text }) => text).join('');

function bandOf(pairings: readonly Pairing[]): Box {
  const digits = pairings.filter(({ text, glyphs }) => /^\d+$/.test(text) && glyphs.length > 0);
  return digitBand(glyphsOf(digits.length > 0 ? digits : pairings));
}

function looksLikeDigit(glyph: Glyph, band: Box): boolean {
  // It may be taller than the others, as an amount is often set larger than its neighbours.
  const offset = Math.max(glyph.top - band.top, Math.abs(glyph.bottom - band.bottom));
  return (
    glyph.strokes.length === 1 &&
    offset <= BAND_TOLERANCE * heightOf(band) &&
    widthOf(glyph) <= WIDEST_DIGIT * heightOf(glyph)
  );
}

const looksNumeric = (glyphs: readonly Glyph[], band: Box, { inkMap }: Lens): boolean =>
  glyphs.every((glyph) => looksLikeDigit(glyph, band) || signOf(glyph, band, inkMap) !== null);

/** The pairings that are part of a number, also where the engine saw kana in them or nothing. */
function numberParts(
  text: string,
  pairings: Pairing[],
  isNonsense: boolean[],
  lens: Lens,
): Set<Pairing> {
  const outsideWords = text.replace(LATIN_WORDS, (word) => ' '.repeat(word.length));
  const band = bandOf(pairings);
  return new Set(
    pairings.filter((part) => {
      if (NUMBER_CHARACTERS.test(part.text)) return outsideWords[part.index] !== ' ';
      const isLow = part.glyphs.length > 0 && part.glyphs.every(({ top }) => top > centreY(band));
      const isUnread =
        isLow ||
        part.text === '' ||
        (isNonsense[part.index] && !SHAPED_LIKE_DIGITS.test(part.text));
      return isUnread && looksNumeric(part.glyphs, band, lens);
    }),
  );
}

/** Whether a digit at one end of a number may have been paired with the word beside it. */
function mayHaveLostDigit(end: Pairing, neighbour: Pairing | undefined): boolean {
  if (!neighbour || /[:¥\\tR]/.test(end.text)) return false;
  const isUnplaced = end.glyphs.length === 0 && /\d/.test(end.text);
  const isCrowded = neighbour.glyphs.length > 1;
  return isCrowded && neighbour.cost + (isUnplaced ? end.cost : 0) > POOR_PAIRING_COST;
}

function asWord(run: Pairing[]): PlacedText[] {
  // A digit among the words was read only once.
  const isUnchecked = ({ text }: Pairing): boolean => /\d/.test(text);
  return runsOf(
    run,
    ([head], part) => part.glyphs.length === 0 || isUnchecked(head) === isUnchecked(part),
  )
    .filter((parts) => glyphsOf(parts).length > 0)
    .map((parts) => ({
      ...boxAround(glyphsOf(parts)),
      text: textOf(parts) || UNREAD,
      isDoubtful: parts.some(isUnchecked),
    }));
}

/** Reads a cell as Japanese, then each of its numbers again on its own. */
export function readCell(cell: Cell, lens: Lens): PlacedText[] {
  const first = lens.readJapanese(cell, FRAMINGS[0]);
  if (looksNumeric(cell.glyphs, digitBand(cell.glyphs), lens) && !holdsWord(first.text)) {
    return [readNumber(cell.glyphs, first.text, lens)];
  }

  const wording = bestWording(cell, first, lens);
  const isNonsense = nonsenseIn(wording);
  const pairings = align(wording, cell.glyphs, isNonsense).filter(
    ({ glyphs, index }) => glyphs.length > 0 || !isNonsense[index],
  );
  const numeric = numberParts(wording, pairings, isNonsense, lens);
  const runs = runsOf(pairings, ([head], part) => numeric.has(head) === numeric.has(part));
  return runs.flatMap((run, i) => {
    if (!numeric.has(run[0]) || glyphsOf(run).length === 0) return asWord(run);
    const [glyph, ...more] = glyphsOf(run);
    if (more.length === 0 && signOf(glyph, bandOf(pairings), lens.inkMap) === '|') {
      return { ...boxAround([glyph]), text: '|', isDoubtful: false };
    }
    const number = readNumber(glyphsOf(run), textOf(run), lens);
    if (number.isDoubtful && !/[\dO]/.test(textOf(run))) return asWord(run);
    const isCut =
      mayHaveLostDigit(run[0], runs[i - 1]?.at(-1)) ||
      mayHaveLostDigit(run[run.length - 1], runs[i + 1]?.[0]);
    return { ...number, isDoubtful: number.isDoubtful || isCut };
  });
}
