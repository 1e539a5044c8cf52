import { runsOf } from '@/domain/lists';
import { boxAround, type Box } from '../geometry';
import type { Cell, Glyph } from '../image/cells';
import type { PlacedText } from '../placedText';
import { POOR_PAIRING_COST, type Pairing } from './align';
import { FRAMINGS, type Lens } from './lens';
import { isPartOfNumber, looksNumeric } from './numberParts';
import { readNumber } from './numbers';
import { signOf } from './signs';
import { digitBand } from './spelling';
import { bestWording, holdsWord } from './wording';

const UNREAD = '?';

/** No digit of a number lies beyond one of these. */
const ENDS_NUMBER = /[:¥\\tR]/;

const glyphsOf = (parts: readonly Pairing[]): Glyph[] => parts.flatMap(({ glyphs }) => glyphs);

const textOf = (parts: readonly Pairing[]): string => parts.map(({ text }) => text).join('');

function bandOf(pairings: readonly Pairing[]): Box {
  const digits = pairings.filter(({ text, glyphs }) => /^\d+$/.test(text) && glyphs.length > 0);
  return digitBand(glyphsOf(digits.length > 0 ? digits : pairings));
}

/** Whether a digit at one end of a number may have been paired with the word beside it. */
function mayHaveLostDigit(end: Pairing, neighbour: Pairing | undefined, { inkMap }: Lens): boolean {
  if (!neighbour || ENDS_NUMBER.test(end.text)) return false;
  const { glyphs, cost } = neighbour;
  const nonSigns = glyphs.filter((glyph) => signOf(glyph, boxAround(glyphs), inkMap) === null);
  const isUnplaced = end.glyphs.length === 0 && /\d/.test(end.text);
  return nonSigns.length > 1 && cost + (isUnplaced ? end.cost : 0) > POOR_PAIRING_COST;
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

function asNumber(run: Pairing[], band: Box, isCut: boolean, lens: Lens): PlacedText[] {
  const glyphs = glyphsOf(run);
  // A divider differs from a 1 only in being taller than the other digits of its cell.
  if (glyphs.length === 1 && signOf(glyphs[0], band, lens.inkMap) === '|') {
    return [{ ...boxAround(glyphs), text: '|', isDoubtful: false }];
  }
  const number = readNumber(glyphs, textOf(run), lens);
  const onlyLookedNumeric = number.isDoubtful && !/[\dO]/.test(textOf(run));
  return onlyLookedNumeric ? asWord(run) : [{ ...number, isDoubtful: number.isDoubtful || isCut }];
}

/** Reads a cell as Japanese, then each of its numbers again on its own. */
export function readCell(cell: Cell, lens: Lens): PlacedText[] {
  const first = lens.readJapanese(cell, FRAMINGS[0]);
  if (looksNumeric(cell.glyphs, digitBand(cell.glyphs), lens.inkMap) && !holdsWord(first.text)) {
    return [readNumber(cell.glyphs, first.text, lens)];
  }

  const wording = bestWording(cell, first, lens);
  const { pairings } = wording;
  const band = bandOf(pairings);
  const numeric = new Set(
    pairings.filter((part) => isPartOfNumber(part, wording, band, lens.inkMap)),
  );
  const runs = runsOf(pairings, ([head], part) => numeric.has(head) === numeric.has(part));
  return runs.flatMap((run, i) => {
    if (!numeric.has(run[0]) || glyphsOf(run).length === 0) return asWord(run);
    const isCut =
      mayHaveLostDigit(run[0], runs[i - 1]?.slice(-1)[0], lens) ||
      mayHaveLostDigit(run[run.length - 1], runs[i + 1]?.[0], lens);
    return asNumber(run, band, isCut, lens);
  });
}
