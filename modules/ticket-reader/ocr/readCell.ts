import { boxAround, heightOf, widthOf, type Box } from '../geometry';
import type { Cell, Glyph } from '../image/cells';
import { leastBy, runsOf } from '../lists';
import { scanText } from '../parse/scan';
import type { PlacedText } from '../placedText';
import { align, type Pairing } from './align';
import type { Recognition } from './engine';
import { FRAMINGS, type Lens } from './lens';
import { digitBand, readNumber } from './numbers';
import { signOf } from './signs';

const UNREAD = '?';

const SURE_CONFIDENCE = 90;
const FAIR_CONFIDENCE = 70;
/** How much confidence a reading loses for each character that makes no sense. */
const NONSENSE_PENALTY = 15;

const NUMBER_CHARACTERS = /^[\dA-Za-z,.\-=/:>+%\\¥|]+$/;
const LATIN_WORDS =
  /B[O0]X|(?<!\d)[FG][1-3IP](?!\d)|No\.?|[Xx]|(?![Oo]+pt)[A-Za-z]{3,}|[SAL](?=級)/g;

/** In heights of a digit. */
const BAND_TOLERANCE = 0.09;
const WIDEST_DIGIT = 0.95;

/** For each character, whether it is outside every word and pattern that the parser is sure of. */
function nonsenseIn(text: string): boolean[] {
  const isNonsense = new Array<boolean>(text.length).fill(true);
  for (const { start, end, kind, isDoubtful } of scanText(text)) {
    isNonsense.fill(kind === 'unknown' || isDoubtful, start, end);
  }
  return isNonsense;
}

const nonsenseWordLength = (text: string): number =>
  nonsenseIn(text).filter((isNonsense, i) => isNonsense && /[^!-~・円]/.test(text[i])).length;

function readWords(cell: Cell, lens: Lens): string {
  const readings: Recognition[] = [];
  for (const framing of FRAMINGS) {
    const { text, confidence } = lens.readJapanese(cell, framing);
    const isRepeat = readings.some((earlier) => earlier.text === text);
    readings.push({ text, confidence });
    if (
      nonsenseWordLength(text) === 0
        ? confidence >= FAIR_CONFIDENCE
        : isRepeat && confidence >= SURE_CONFIDENCE
    )
      break;
  }
  const costOf = ({ text, confidence }: Recognition): number =>
    NONSENSE_PENALTY * nonsenseWordLength(text) - confidence;
  return leastBy(readings, costOf)?.text ?? '';
}

function looksLikeDigit(glyph: Glyph, band: Box): boolean {
  const offset = Math.max(Math.abs(glyph.top - band.top), Math.abs(glyph.bottom - band.bottom));
  return (
    glyph.strokes.length === 1 &&
    offset <= BAND_TOLERANCE * heightOf(band) &&
    widthOf(glyph) <= WIDEST_DIGIT * heightOf(band)
  );
}

/** The pairings that are part of a number, also where the engine saw kana in them or nothing. */
function numberParts(text: string, pairings: Pairing[], cell: Cell, lens: Lens): Set<Pairing> {
  const isNonsense = nonsenseIn(text);
  const outsideWords = text.replace(LATIN_WORDS, (word) => ' '.repeat(word.length));
  const digits = pairings.filter((part) => /^\d+$/.test(part.text)).flatMap(({ glyphs }) => glyphs);
  const band = digitBand(digits.length > 0 ? digits : cell.glyphs);
  const looksNumeric = (glyph: Glyph): boolean =>
    looksLikeDigit(glyph, band) || signOf(glyph, band, lens.inkMap) !== null;
  return new Set(
    pairings.filter((part) => {
      if (NUMBER_CHARACTERS.test(part.text)) return outsideWords[part.index] !== ' ';
      const isUnread = part.text === '' || (isNonsense[part.index] && !/[()]/.test(part.text));
      return isUnread && part.glyphs.every(looksNumeric);
    }),
  );
}

/** Reads a cell as Japanese, then each of its numbers again on its own. */
export function readCell(cell: Cell, lens: Lens): PlacedText[] {
  const words = readWords(cell, lens);
  const pairings = align(words, cell.glyphs);
  const numeric = numberParts(words, pairings, cell, lens);
  const runs = runsOf(pairings, ([first], part) => numeric.has(first) === numeric.has(part));
  return runs.flatMap((run) => {
    const glyphs = run.flatMap((part) => part.glyphs);
    const text = run.map((part) => part.text).join('');
    if (glyphs.length === 0) return [];
    if (numeric.has(run[0])) return readNumber(glyphs, text, lens);
    return { ...boxAround(glyphs), text: text || UNREAD, isDoubtful: false };
  });
}
