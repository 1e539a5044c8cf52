import { centreY, heightOf, widthOf, type Box } from '../geometry';
import { SOLID_INK, type InkMap } from '../image/bitmap';
import { forEachRegion } from '../image/regions';
import { shapeOf } from './signs';

const OPEN_DIGITS = '12357';
const ROUND_DIGITS = '0689';

const FAINTEST_INK = 1;

/** In heights of the glyph. */
const SMALLEST_LOOP = 0.15;
const SHORTEST_ZERO_LOOP = 0.58;
const FOOT_HEIGHT = 0.2;

/** In widths of the glyph. */
const WIDEST_FOOT_OF_SEVEN = 0.72;

function loopsOf(glyph: Box, inkMap: InkMap, leastInk: number): Box[] {
  const [width, height] = [widthOf(glyph), heightOf(glyph)];
  const isClear = (pixel: number): boolean => {
    const y = glyph.top + Math.floor(pixel / width);
    return inkMap.ink[y * inkMap.width + glyph.left + (pixel % width)] < leastInk;
  };
  const loops: Box[] = [];
  forEachRegion({ width, height }, isClear, isClear, (hole) => {
    const isClosed = hole.left > 0 && hole.top > 0 && hole.right < width && hole.bottom < height;
    if (isClosed) loops.push(hole);
  });
  return loops;
}

function ruledOutByLoops(glyph: Box, inkMap: InkMap): string {
  const loops = loopsOf(glyph, inkMap, SOLID_INK);
  if (loops.length + loopsOf(glyph, inkMap, FAINTEST_INK).length === 0) return ROUND_DIGITS;
  const [loop, ...others] = loops.filter(
    (hole) => heightOf(hole) >= SMALLEST_LOOP * heightOf(glyph),
  );
  if (!loop) return '';
  // Two loops are an 8, or a 0 with a slash.
  if (others.length > 0) return `${OPEN_DIGITS}69`;
  if (heightOf(loop) >= SHORTEST_ZERO_LOOP * heightOf(glyph)) return `${OPEN_DIGITS}689`;
  const offCentre = centreY(loop) / heightOf(glyph) - 1 / 2;
  if (Math.abs(offCentre) < SMALLEST_LOOP / 2) return OPEN_DIGITS;
  return OPEN_DIGITS + (offCentre < 0 ? '06' : '09');
}

function ruledOutByFoot(glyph: Box, inkMap: InkMap): string {
  const foot = shapeOf(glyph, inkMap)
    .slice(-Math.ceil(FOOT_HEIGHT * heightOf(glyph)))
    .flat();
  return Math.max(...foot) - Math.min(...foot) > WIDEST_FOOT_OF_SEVEN * widthOf(glyph) ? '7' : '';
}

/**
 * The digits that a glyph cannot be. Both of the engine's languages can take a 9 for a 0, or a
 * flat-topped 3 for a 7, so their agreement alone proves neither.
 */
export const digitsRuledOut = (glyph: Box, inkMap: InkMap): string =>
  ruledOutByLoops(glyph, inkMap) + ruledOutByFoot(glyph, inkMap);
