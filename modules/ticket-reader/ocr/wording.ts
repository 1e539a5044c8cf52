import type { Box } from '../geometry';
import { leastBy } from '../lists';
import { scanText } from '../parse/scan';
import type { Kind } from '../parse/token';
import type { Recognition } from './engine';
import { FRAMINGS, type Lens } from './lens';

const SURE_CONFIDENCE = 92;
const FAIR_CONFIDENCE = 50;
/** How much confidence a reading loses for each character that makes no sense. */
const NONSENSE_PENALTY = 25;

const MISREAD_COMMA = /(?<=\d)[,.、。;)]+(?=\d{3})/g;

const WORD_KINDS: readonly Kind[] = ['venue', 'betType', 'label', 'status', 'mode'];

/** For each character, whether it is outside every word and pattern that the parser is sure of. */
export function nonsenseIn(text: string): boolean[] {
  const isNonsense = new Array<boolean>(text.length).fill(true);
  for (const { start, end, kind, isDoubtful } of scanText(text)) {
    isNonsense.fill(kind === 'unknown' || kind === 'blank' || isDoubtful, start, end);
  }
  return isNonsense;
}

const nonsenseWordLength = (text: string): number =>
  nonsenseIn(text).filter((isNonsense, i) => isNonsense && /[^!-~・円]/.test(text[i])).length;

/** Reads again until the words make sense, or the engine is sure of ones that the parser lacks. */
export function bestWording(cell: Box, first: Recognition, lens: Lens): string {
  const readings = [first];
  for (const framing of FRAMINGS.slice(1)) {
    const [{ text, confidence }] = readings;
    if (confidence >= (nonsenseWordLength(text) === 0 ? FAIR_CONFIDENCE : SURE_CONFIDENCE)) break;
    readings.unshift(lens.readJapanese(cell, framing));
  }
  const costOf = ({ text, confidence }: Recognition): number =>
    NONSENSE_PENALTY * nonsenseWordLength(text) - confidence;
  return (leastBy(readings, costOf) ?? first).text.replace(MISREAD_COMMA, ',');
}

export const SHAPED_LIKE_DIGITS = /[円月日目()【】[]/;

export const holdsWord = (text: string): boolean =>
  SHAPED_LIKE_DIGITS.test(text) || scanText(text).some(({ kind }) => WORD_KINDS.includes(kind));
