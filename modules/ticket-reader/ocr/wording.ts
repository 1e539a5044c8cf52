import { leastBy } from '@/domain/lists';
import type { Cell } from '../image/cells';
import { scanText } from '../parse/scan';
import type { Kind } from '../parse/token';
import { align, POOR_PAIRING_COST, type Pairing } from './align';
import type { Recognition } from './engine';
import { FRAMINGS, type Lens } from './lens';

const SURE_CONFIDENCE = 92;
const FAIR_CONFIDENCE = 50;
/** How much confidence a reading loses for each flaw. */
const FLAW_PENALTY = 25;

const MISREAD_ZERO = /\(\)/g;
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

/** A cell as it was read in Japanese. */
export interface Wording extends Recognition {
  isNonsense: boolean[];
  pairings: Pairing[];
  /** How many characters make no sense, and how many glyphs were left unread. */
  flaws: number;
}

function wordingOf({ text: read, confidence }: Recognition, { glyphs }: Cell): Wording {
  const text = read.replace(MISREAD_ZERO, '0').replace(MISREAD_COMMA, ',');
  const isNonsense = nonsenseIn(text);
  const pairings = align(text, glyphs, isNonsense).filter(
    (part) => part.glyphs.length > 0 || !isNonsense[part.index],
  );
  const senseless = isNonsense.filter((isSo, i) => isSo && /[^!-~・円]/.test(text[i]));
  const unread = pairings.filter((part) => part.text === '' && part.cost > POOR_PAIRING_COST);
  return { text, confidence, isNonsense, pairings, flaws: senseless.length + unread.length };
}

/** Reads again until the words make sense, or the engine is sure of ones that the parser lacks. */
export function bestWording(cell: Cell, first: Recognition, lens: Lens): Wording {
  const wordings = [wordingOf(first, cell)];
  for (const framing of FRAMINGS.slice(1)) {
    const [{ flaws, confidence }] = wordings;
    if (confidence >= (flaws === 0 ? FAIR_CONFIDENCE : SURE_CONFIDENCE)) break;
    wordings.unshift(wordingOf(lens.readJapanese(cell, framing), cell));
  }
  return (
    leastBy(wordings, ({ flaws, confidence }) => FLAW_PENALTY * flaws - confidence) ?? wordings[0]
  );
}

export const SHAPED_LIKE_DIGITS = /[円月日目()【】[]/;

export const holdsWord = (text: string): boolean =>
  SHAPED_LIKE_DIGITS.test(text) || scanText(text).some(({ kind }) => WORD_KINDS.includes(kind));
