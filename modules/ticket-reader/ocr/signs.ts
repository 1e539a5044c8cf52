import { centreY, heightOf, widthOf, type Box } from '../geometry';
import { FULL_INK, type InkMap } from '../image/bitmap';
import { isBar, type Glyph } from '../image/cells';

/** A part of a glyph's box, as shares of its width and height. */
type Part = [left: number, top: number, right: number, bottom: number];

const TOP_LEFT: Part = [0, 0, 0.35, 0.3];
const BOTTOM_RIGHT: Part = [0.65, 0.7, 1, 1];
const ABOVE_TIP: Part = [0.88, 0, 1, 0.25];
const BELOW_TIP: Part = [0.88, 0.75, 1, 1];
const TIP: Part = [0.88, 0.4, 1, 0.6];
const TOP_MIDDLE: Part = [0.45, 0, 0.55, 0.1];
const LEFT_MIDDLE: Part = [0, 0.4, 0.2, 0.6];
const TOP_RIGHT: Part = [0.7, 0, 1, 0.18];
const LOW_RIGHT: Part = [0.7, 0.82, 1, 1];

/** In heights of the digits beside the sign. */
const LARGEST_POINT = 0.55;
const COMMA_TAIL = 0.07;
const LOWEST_DASH = 0.78;
const WIDEST_PLUS = 1.15;

function hasInk({ width, ink }: InkMap, box: Box, [left, top, right, bottom]: Part): boolean {
  const start = box.left + Math.floor(left * widthOf(box));
  const end = box.left + Math.ceil(right * widthOf(box));
  const lastRow = box.top + Math.round(bottom * heightOf(box));
  for (let y = box.top + Math.round(top * heightOf(box)); y < lastRow; y++) {
    if (ink.subarray(y * width + start, y * width + end).some((value) => value > FULL_INK / 2)) {
      return true;
    }
  }
  return false;
}

function drawnSign(inkIn: (part: Part) => boolean, isWide: boolean): string | null {
  if (inkIn(TIP) && !inkIn(ABOVE_TIP) && !inkIn(BELOW_TIP)) {
    const isPointed = !inkIn(TOP_RIGHT) && !inkIn(LOW_RIGHT);
    const hasShaft = inkIn(LEFT_MIDDLE) && !inkIn(TOP_LEFT);
    if (hasShaft && isPointed && inkIn(TOP_MIDDLE) && !isWide) return '+';
    if (hasShaft || isPointed) return '>';
  }
  const isSlash = inkIn(TOP_RIGHT) && !inkIn(TOP_LEFT) && !inkIn(BOTTOM_RIGHT);
  return isSlash ? '/' : null;
}

/** Tells punctuation by its shape, since the engine takes `,` for `1` and `/` for `7`. */
export function signOf(glyph: Glyph, digits: Box, inkMap: InkMap): string | null {
  const { strokes } = glyph;
  const height = heightOf(digits);
  const isPoint = (box: Box): boolean =>
    Math.max(widthOf(box), heightOf(box)) < LARGEST_POINT * height;
  if (isPoint(glyph) && centreY(glyph) > digits.top + LOWEST_DASH * height) {
    return glyph.bottom > digits.bottom + COMMA_TAIL * height ? ',' : '.';
  }
  if (strokes.every(isBar)) return ['-', '='][strokes.length - 1] ?? null;
  if (strokes.every(isPoint)) return [',', ':'][strokes.length - 1] ?? null;
  if (strokes.length > 1) return null;
  const isWide = widthOf(glyph) > WIDEST_PLUS * heightOf(glyph);
  return drawnSign((part) => hasInk(inkMap, glyph, part), isWide);
}
