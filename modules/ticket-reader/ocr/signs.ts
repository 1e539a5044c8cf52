import { median } from '@/domain/lists';
import { centreY, heightOf, widthOf, type Box } from '../geometry';
import { SOLID_INK, type InkMap } from '../image/bitmap';
import { isBar, type Glyph } from '../image/cells';

/** A part of a glyph's box, as shares of its width and height. */
type Part = [left: number, top: number, right: number, bottom: number];

const TOP_LEFT: Part = [0, 0, 0.35, 0.3];

const LOW_LEFT: Part = [0, 0.7, 0.35, 1];
const ABOVE_TIP: Part = [0.92, 0, 1, 0.2];
const BELOW_TIP: Part = [0.92, 0.8, 1, 1];
const TIP: Part = [0.88, 0.4, 1, 0.6];
const TOP_MIDDLE: Part = [0.45, 0, 0.55, 0.1];
const LEFT_MIDDLE: Part = [0, 0.4, 0.2, 0.6];
const TOP_RIGHT: Part = [0.7, 0, 1, 0.18];
const LOW_RIGHT: Part = [0.7, 0.82, 1, 1];

/** In heights of the digits beside the sign. */
const LARGEST_POINT = 0.55;
const COMMA_TAIL = 0.07;
const LOWEST_DASH = 0.78;
const DIVIDER = { height: 1.18, width: 0.3 };

/** In heights of the sign itself. */
const WIDEST_PLUS = 1.15;
const SLASH = { lean: 0.06, thickness: 0.25, unevenness: 1.4 };

const SMOOTHING_PIXELS = 2;

/** For each row of a glyph, the columns that hold ink. */
type Shape = number[][];

export const shapeOf = (box: Box, { width, ink }: InkMap): Shape =>
  Array.from({ length: heightOf(box) }, (_, y) =>
    Array.from({ length: widthOf(box) }, (_, x) => x).filter(
      (x) => ink[(box.top + y) * width + box.left + x] >= SOLID_INK,
    ),
  );

/** One stroke of even width that leans to the right. */
function isSlash(shape: Shape): boolean {
  const spans = shape.map((row) => row[row.length - 1] - row[0] + 1);
  const isEven = Math.max(...spans) <= SLASH.unevenness * median(spans) + SMOOTHING_PIXELS;
  const [top, middle, foot] = [0, shape.length >> 1, shape.length - 1].map((y) => median(shape[y]));
  const lean = Math.min(top - middle, middle - foot) / shape.length;
  return isEven && lean >= SLASH.lean && median(spans) <= SLASH.thickness * shape.length;
}

/** An arrow, a chevron and a plus all end in a tip at the middle of their right side. */
function pointedSign(glyph: Box, shape: Shape): string | null {
  const [width, height] = [widthOf(glyph), heightOf(glyph)];
  const inkIn = ([left, top, right, bottom]: Part): boolean =>
    shape
      .slice(Math.round(top * height), Math.round(bottom * height))
      .some((row) => row.some((x) => x + 1 > left * width && x < right * width));
  if (!inkIn(TIP) || inkIn(ABOVE_TIP) || inkIn(BELOW_TIP)) return null;
  const isPointed = !inkIn(TOP_RIGHT) && !inkIn(LOW_RIGHT);
  const hasShaft = inkIn(LEFT_MIDDLE) && !inkIn(TOP_LEFT) && !inkIn(LOW_LEFT);
  if (hasShaft && isPointed && inkIn(TOP_MIDDLE) && width <= WIDEST_PLUS * height) return '+';
  return hasShaft || isPointed ? '>' : null;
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
  if (strokes.every(isPoint)) return ['・', ':'][strokes.length - 1] ?? null;

  const shape = shapeOf(glyph, inkMap);
  if (isSlash(shape.filter((row) => row.length > 0))) return '/';
  const isDivider =
    heightOf(glyph) >= DIVIDER.height * height && widthOf(glyph) <= DIVIDER.width * height;
  if (isDivider) return '|';
  return strokes.length === 1 ? pointedSign(glyph, shape) : null;
}
