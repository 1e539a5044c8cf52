import { groupBy, sumOf } from '@/domain/lists';
import { boxAround, gapX, heightOf, widthOf, type Box } from '../geometry';
import type { Glyph } from '../image/cells';
import { median } from '../lists';
import type { PlacedText } from '../placedText';
import { FRAMINGS, type Lens } from './lens';
import { signOf } from './signs';

const CHARACTERS = '0123456789RptPT¥%';
export const NUMBER_ALPHABET = `${CHARACTERS},.-=/:>+`;

const SIGNS = /[,.\-=/:>+、。・ー一ニ二→_]/g;
const LOOKALIKES: Record<string, string> = {
  O: '0',
  o: '0',
  l: '1',
  I: '1',
  S: '5',
  '\\': '¥',
  P: 'p',
  T: 't',
};

/** Sizes in heights of a digit. */
const SHORTEST_DIGIT = 0.7;
const USUAL_WIDTH = 0.62;
const WIDEST_DIGIT = 1.05;
const NARROWEST_SPACE = 0.33;
/** A space is also this much wider than the usual gap, which is wide in full-width digits. */
const SPACE_TO_GAP = 1.6;
/** By how many readings the winner must lead to be beyond doubt. */
const CLEAR_LEAD = 2;

/** The stretch of the line between the tops and the feet of its digits. */
export function digitBand(glyphs: readonly Glyph[]): Box {
  const tallest = Math.max(...glyphs.map(heightOf));
  const tall = glyphs.filter((glyph) => heightOf(glyph) >= SHORTEST_DIGIT * tallest);
  return {
    ...boxAround(glyphs),
    top: median(tall.map(({ top }) => top)),
    bottom: median(tall.map(({ bottom }) => bottom)),
  };
}

const withoutSigns = (text: string): string =>
  Array.from(text.replace(SIGNS, ''), (char) => LOOKALIKES[char] ?? char).join('');

/** Whether a reading has a character for each glyph, and several for glyphs that touch. */
function fits(reading: string, glyphs: readonly Glyph[], height: number): boolean {
  const widths = glyphs.map((glyph) => widthOf(glyph) / height);
  const least = sumOf(widths, (width) => Math.ceil(width / (2 * USUAL_WIDTH)));
  const most = sumOf(widths, (width) =>
    width > WIDEST_DIGIT ? Math.ceil(width / USUAL_WIDTH) : 1,
  );
  const isNumber = Array.from(reading).every((char) => CHARACTERS.includes(char));
  return isNumber && reading.length >= least && reading.length <= most;
}

function tally(readings: readonly string[]): { winner: string | undefined; isClear: boolean } {
  const votes = [...groupBy(readings, withoutSigns).values()].sort((a, b) => b.length - a.length);
  const [first = [], second = []] = votes;
  return { winner: first[0], isClear: first.length - second.length >= CLEAR_LEAD };
}

function spacesBefore(glyphs: readonly Glyph[], height: number): boolean[] {
  const bearing = (glyph: Box): number => Math.max(0, USUAL_WIDTH * height - widthOf(glyph)) / 2;
  const gaps = glyphs
    .slice(1)
    .map((glyph, i) => gapX(glyphs[i], glyph) - bearing(glyphs[i]) - bearing(glyph));
  const space = Math.max(NARROWEST_SPACE * height, SPACE_TO_GAP * median(gaps));
  return [false, ...gaps.map((gap) => gap > space)];
}

/** Reads digits until the readings agree or run out, and takes signs and spaces from their shapes. */
export function readNumber(glyphs: Glyph[], firstReading: string, lens: Lens): PlacedText {
  const box = boxAround(glyphs);
  const band = digitBand(glyphs);
  const signs = glyphs.map((glyph) => signOf(glyph, band, lens.inkMap));
  const characters = glyphs.filter((_, i) => signs[i] === null);
  if (characters.length === 0) return { ...box, text: signs.join(''), isDoubtful: false };

  const witnesses = FRAMINGS.flatMap((framing, i) => [
    () => lens.readLatin(box, framing, NUMBER_ALPHABET).text,
    () => (i === 0 ? firstReading : lens.readJapanese(box, framing).text),
  ]);
  const readings: string[] = [];
  for (const read of witnesses) {
    const reading = read();
    if (fits(withoutSigns(reading), characters, heightOf(band))) readings.push(reading);
    if (tally(readings).isClear) break;
  }

  const { winner = firstReading, isClear } = tally(readings);
  const unplaced = Array.from(withoutSigns(winner));
  if (unplaced.length !== characters.length) return { ...box, text: winner, isDoubtful: !isClear };
  const spaces = spacesBefore(glyphs, heightOf(band));
  const text = signs.map((sign, i) => (spaces[i] ? ' ' : '') + (sign ?? unplaced.shift())).join('');
  return { ...box, text, isDoubtful: !isClear };
}
