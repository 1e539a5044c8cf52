import { median, sumOf } from '@/domain/lists';
import { boxAround, gapX, heightOf, widthOf, type Box } from '../geometry';
import type { InkMap } from '../image/bitmap';
import type { Glyph } from '../image/cells';
import { digitsRuledOut } from './digitShapes';
import { signOf } from './signs';

/** What a glyph of a number tells by its shape alone. */
export interface Figure extends Box {
  sign: string | null;
  ruledOut: string;
  followsSpace: boolean;
  /** In heights of a digit. */
  width: number;
}

const CHARACTERS = '0123456789Rpt¥%';

/** Lookalikes are let in, because the engine leaves out a glyph that it takes for a barred one. */
export const NUMBER_ALPHABET = `${CHARACTERS},.-=/:>+ OolIPT|`;

const LOOKALIKES: [RegExp, string][] = [
  [/[Oo]/g, '0'],
  [/[lI]/g, '1'],
  [/S/g, '5'],
  [/(?<!P)T/g, '7'],
  [/P/g, 'p'],
  [/T/g, 't'],
  [/\\/g, '¥'],
  [/[、・]/g, ','],
  [/[ー一]/g, '-'],
  [/[ニ二]/g, '='],
  [/→/g, '>'],
];

const SIGN_READ_TWICE = /[,.]{2}|\/7\d\d/;

/** Sizes in heights of a digit. */
const SHORTEST_DIGIT = 0.62;
const USUAL_WIDTH = 0.62;
const WIDEST_DIGIT = 1.05;
const NARROWEST_SPACE = 0.33;
/** A space is also this much wider than the usual gap, which is wide in full-width digits. */
const SPACE_TO_GAP = 1.6;

/** The stretch of the line between the tops and the feet of its digits. */
export function digitBand(glyphs: readonly Glyph[]): Box {
  const tallest = Math.max(...glyphs.map(heightOf));
  const tall = glyphs.filter((glyph) => heightOf(glyph) >= SHORTEST_DIGIT * tallest);
  return {
    ...boxAround(glyphs),
    // Of two in the middle, the shorter glyph is the digit.
    top: -median(tall.map(({ top }) => -top)),
    bottom: median(tall.map(({ bottom }) => bottom)),
  };
}

export function figuresOf(glyphs: readonly Glyph[], inkMap: InkMap): Figure[] {
  const band = digitBand(glyphs);
  const height = heightOf(band);
  const signs = glyphs.map((glyph) => signOf(glyph, band, inkMap));
  // A narrow glyph such as 1 stands in as much room as the other digits.
  const widths = glyphs.filter((_, i) => signs[i] === null).map(widthOf);
  const room = Math.max(USUAL_WIDTH * height, ...widths.filter((width) => width < height));
  const bearing = (glyph: Box): number => Math.max(0, room - widthOf(glyph)) / 2;
  const gaps = glyphs
    .slice(1)
    .map((glyph, i) => gapX(glyphs[i], glyph) - bearing(glyphs[i]) - bearing(glyph));
  const usualGap = median(gaps.filter((_, i) => signs[i] === null && signs[i + 1] === null));
  const space = Math.max(NARROWEST_SPACE * height, SPACE_TO_GAP * usualGap);
  return glyphs.map((glyph, i) => ({
    ...boxAround([glyph]),
    sign: signs[i],
    ruledOut: digitsRuledOut(glyph, inkMap),
    followsSpace: gaps[i - 1] > space,
    width: widthOf(glyph) / height,
  }));
}

export const withoutSigns = (text: string): string => text.replace(/[ ,.・\-=/:>+|]/g, '');

/** The reading's character for each figure, when they can be told apart one by one. */
function placed(reading: string, figures: readonly Figure[]): string[] | null {
  const takenForSign = ({ sign }: Figure, i: number): boolean =>
    sign === null || !/\d/.test(reading[i]) || (/[/,|:]/.test(sign) && /[17]/.test(reading[i]));
  if (reading.length === figures.length && figures.every(takenForSign)) {
    return figures.map(({ sign }, i) => sign ?? reading[i]);
  }
  const unplaced = Array.from(withoutSigns(reading));
  if (unplaced.length !== figures.filter(({ sign }) => sign === null).length) return null;
  return figures.map(({ sign }) => sign ?? unplaced.shift() ?? '');
}

function spelledOneByOne(reading: string, figures: readonly Figure[]): string | null {
  const characters = placed(reading, figures);
  const suits = ({ sign, width, ruledOut }: Figure, char: string): boolean =>
    sign !== null || (width <= 2 * USUAL_WIDTH && !ruledOut.includes(char));
  if (!characters?.every((char, i) => suits(figures[i], char))) return null;
  const spaced = characters.map((char, i) => (figures[i].followsSpace ? ` ${char}` : char));
  return spaced.join('').replace(/ ?([,.:/]) ?/g, '$1');
}

/** Whether the figures that are too wide for one character hold the reading's extra ones. */
function fitsTouching(reading: string, figures: readonly Figure[]): boolean {
  const wide = figures.filter(({ sign, width }) => sign === null && width > WIDEST_DIGIT);
  const room = sumOf(wide, ({ width }) => Math.floor(width / USUAL_WIDTH));
  const extra = reading.length - figures.length;
  return extra > 0 && extra <= room && !SIGN_READ_TWICE.test(reading);
}

/** A reading with the signs and spaces that the shapes show, or null if the shapes refute it. */
export function spell(reading: string, figures: readonly Figure[]): string | null {
  const plain = LOOKALIKES.reduce((text, [seen, meant]) => text.replace(seen, meant), reading);
  const text = fitsTouching(plain, figures) ? plain : spelledOneByOne(plain, figures);
  const isNumber =
    text && Array.from(withoutSigns(text)).every((char) => CHARACTERS.includes(char));
  return isNumber ? text : null;
}
