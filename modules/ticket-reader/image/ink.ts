import { median } from '@/domain/lists';
import { heightOf, widthOf } from '../geometry';
import { contrast, FULL_INK, type Bitmap, type InkMap } from './bitmap';
import { forEachRegion, type Region } from './regions';
import { NO_SURFACE, type SurfaceMap } from './surfaces';

const FAINTEST_EDGE = 24;
const FAINTEST_GLYPH = 48;
const TALLEST_GLYPH = 130;
export const LONGEST_DASH = 90;
const THICKEST_RULE = 12;
const WIDEST_CORNER = 8;

const RULE_EVENNESS = { contrast: 12, share: 0.8 };

const BORDER = -1;

/** Visits each stretch of a row or column that is on no surface, with the pixels at its ends. */
function forEachStretch(
  surfaceAt: Int32Array,
  { first, step, count }: { first: number; step: number; count: number },
  visit: (start: number, end: number, before: number, after: number) => void,
): void {
  const limit = first + step * count;
  for (let pixel = first; pixel < limit; pixel += step) {
    if (surfaceAt[pixel] !== NO_SURFACE) continue;
    const start = pixel;
    while (pixel < limit && surfaceAt[pixel] === NO_SURFACE) pixel += step;
    if (start === first && pixel === limit) return;
    const before = start === first ? pixel : start - step;
    visit(start, pixel, before, pixel === limit ? before : pixel);
  }
}

/** Erasing rules row by row also frees the text that an underline touches. */
function isRule(stretch: Int16Array): boolean {
  if (stretch.length <= LONGEST_DASH) return false;
  const usual = median([...stretch]);
  const even = stretch.filter((value) => Math.abs(value - usual) <= RULE_EVENNESS.contrast);
  return even.length >= RULE_EVENNESS.share * stretch.length;
}

/** A glyph has one surface on every side. What lies between two is a border. */
function contrastWithGround(bitmap: Bitmap, { surfaceAt, groundAt }: SurfaceMap): Int16Array {
  const { width, height, colours } = bitmap;
  const contrasts = new Int16Array(colours.length);
  for (let y = 0; y < height; y++) {
    const row = { first: y * width, step: 1, count: width };
    forEachStretch(surfaceAt, row, (start, end, before, after) => {
      const isBorder = surfaceAt[before] !== surfaceAt[after];
      for (let i = start; i < end; i++) {
        contrasts[i] = isBorder ? BORDER : contrast(colours[i], groundAt[before]);
      }
      if (!isBorder && isRule(contrasts.subarray(start, end))) contrasts.fill(0, start, end);
    });
  }
  for (let x = 0; x < width; x++) {
    const column = { first: x, step: width, count: height };
    forEachStretch(surfaceAt, column, (start, end, before, after) => {
      if (surfaceAt[before] === surfaceAt[after]) return;
      for (let i = start; i < end; i += width) contrasts[i] = BORDER;
    });
  }
  return contrasts;
}

/** A picture, a rule, or the outer corner of a border. */
function isDecoration(region: Region, contrasts: Int16Array, imageWidth: number): boolean {
  const [width, height] = [widthOf(region), heightOf(region)];
  if (height > THICKEST_RULE) return height > TALLEST_GLYPH;
  const steps = [-1, 1, -imageWidth, imageWidth];
  const touchesBorder = (pixel: number): boolean =>
    steps.some((step) => contrasts[pixel + step] === BORDER);
  return width > LONGEST_DASH || (width <= WIDEST_CORNER && region.pixels.some(touchesBorder));
}

/** Repaints every glyph at full strength against its own background, and nothing else. */
export function extractInk(bitmap: Bitmap, surfaceMap: SurfaceMap): InkMap {
  const contrasts = contrastWithGround(bitmap, surfaceMap);
  const ink = new Uint8Array(contrasts.length);
  const isInked = (pixel: number): boolean => contrasts[pixel] >= FAINTEST_EDGE;
  forEachRegion(bitmap, isInked, isInked, (region) => {
    const peak = region.pixels.reduce((most, pixel) => Math.max(most, contrasts[pixel]), 0);
    if (peak < FAINTEST_GLYPH || isDecoration(region, contrasts, bitmap.width)) return;
    for (const pixel of region.pixels) {
      ink[pixel] = (FULL_INK * (contrasts[pixel] - FAINTEST_EDGE)) / (peak - FAINTEST_EDGE);
    }
  });
  return { width: bitmap.width, height: bitmap.height, ink };
}
