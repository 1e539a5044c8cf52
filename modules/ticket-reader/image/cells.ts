import { groupBy, runsOf } from '@/domain/lists';
import { boxAround, gapX, gapY, heightOf, leftToRight, widthOf, type Box } from '../geometry';
import { SOLID_INK, type Bitmap, type InkMap } from './bitmap';
import { extractInk, LONGEST_DASH } from './ink';
import { boxOfPixels, forEachRegion } from './regions';
import { findSurfaces, NO_SURFACE, type Surface } from './surfaces';

/** Strokes that share a stretch of the line: a digit, a sign, a kanji or one side of it. */
export interface Glyph extends Box {
  strokes: Box[];
}

/** Glyphs that stand close together on one line and one surface. */
export interface Cell extends Box {
  glyphs: Glyph[];
  /** The square or disc that the cell's only glyph stands on. */
  square: Surface | null;
}

export interface Sheet {
  inkMap: InkMap;
  cells: Cell[];
}

interface Stroke extends Box {
  surface: number;
}

interface Cluster extends Box {
  strokes: Box[];
}

const SMALLEST_STROKE_PIXELS = 5;
/** In heights of the taller neighbour. */
const WIDEST_GAP = 0.75;
const WIDEST_GAP_BESIDE_ONE = 1.1;

const LEVEL_PIXELS = 3;
const DIGIT_ASPECT = 0.75;
const BAR_ASPECT = 1.6;
const THICKEST_BAR = 10;
const WIDEST_SQUARE_ASPECT = 1.7;
/** In heights of its digit. */
const TALLEST_SQUARE = 3.5;

export const isBar = (box: Box): boolean =>
  widthOf(box) >= BAR_ASPECT * heightOf(box) &&
  widthOf(box) <= LONGEST_DASH &&
  heightOf(box) <= THICKEST_BAR;

/** Faint ink is a hairline in something as narrow as one digit, and else a blur between two. */
function strokePixels(inkMap: InkMap): Uint8Array {
  const { ink } = inkMap;
  const isInStroke = new Uint8Array(ink.length);
  const isInked = (pixel: number): boolean => ink[pixel] > 0;
  forEachRegion(inkMap, isInked, isInked, (region) => {
    const isOneDigit = widthOf(region) <= DIGIT_ASPECT * heightOf(region);
    for (const pixel of region.pixels) {
      isInStroke[pixel] = Number(isOneDigit || ink[pixel] >= SOLID_INK);
    }
  });
  return isInStroke;
}

function findStrokes(inkMap: InkMap, surfaceAt: Int32Array): Stroke[] {
  const { width, ink } = inkMap;
  const strokes: Stroke[] = [];
  const mask = strokePixels(inkMap);
  const isInStroke = (pixel: number): boolean => mask[pixel] === 1;
  forEachRegion(inkMap, isInStroke, isInStroke, ({ pixels }) => {
    const solid = pixels.filter((pixel) => ink[pixel] >= SOLID_INK);
    if (solid.length < SMALLEST_STROKE_PIXELS) return;
    let beside = solid[0];
    while (surfaceAt[beside] === NO_SURFACE) beside++;
    strokes.push({ ...boxOfPixels(solid, width), surface: surfaceAt[beside] });
  });
  return strokes;
}

function belongTogether(a: Box, b: Box): boolean {
  const areLevel = Math.abs(a.top - b.top) + Math.abs(a.bottom - b.bottom) <= LEVEL_PIXELS;
  const isBesideOne = areLevel && Math.min(widthOf(a), widthOf(b)) < heightOf(a) / 2;
  const reach =
    (isBesideOne ? WIDEST_GAP_BESIDE_ONE : WIDEST_GAP) * Math.max(heightOf(a), heightOf(b));
  if (gapY(a, b) < 0) return gapX(a, b) <= reach;
  const areBarsOfOneSign = isBar(a) && isBar(b) && gapX(a, b) < 0;
  return areBarsOfOneSign && gapY(a, b) < Math.min(widthOf(a), widthOf(b)) * WIDEST_GAP;
}

function joinNeighbours(clusters: readonly Cluster[]): Cluster[] {
  const finished: Cluster[] = [];
  let open: Cluster[] = [];
  for (const cluster of [...clusters].sort((a, b) => a.top - b.top)) {
    const parts = [cluster];
    const stillOpen: Cluster[] = [];
    for (const other of open) {
      const isOutOfReach = gapY(other, cluster) > (isBar(other) ? widthOf(other) : 0);
      (belongTogether(other, cluster) ? parts : isOutOfReach ? finished : stillOpen).push(other);
    }
    open = [...stillOpen, { ...boxAround(parts), strokes: parts.flatMap((part) => part.strokes) }];
  }
  const joined = [...finished, ...open];
  return joined.length < clusters.length ? joinNeighbours(joined) : joined;
}

function glyphsOf(strokes: Box[]): Glyph[] {
  const overlaps = (a: Box, b: Box): boolean => -gapX(a, b) > Math.min(widthOf(a), widthOf(b)) / 2;
  return runsOf(strokes.sort(leftToRight), (run, stroke) => overlaps(boxAround(run), stroke)).map(
    (run) => ({ ...boxAround(run), strokes: run }),
  );
}

function cellOf({ strokes, ...box }: Cluster, surface: Surface | undefined): Cell {
  const glyphs = glyphsOf(strokes);
  const isOnSquare =
    surface !== undefined &&
    glyphs.length === 1 &&
    widthOf(surface) <= WIDEST_SQUARE_ASPECT * heightOf(surface) &&
    heightOf(surface) <= TALLEST_SQUARE * heightOf(box);
  return { ...box, glyphs, square: isOnSquare ? surface : null };
}

/** Each piece of a dashed border would be read as a 1. */
function isDashOfBorder(cell: Cell, cells: readonly Cell[]): boolean {
  const isThin = (box: Box): boolean => widthOf(box) <= THICKEST_BAR && !isBar(box);
  const continues = (other: Cell): boolean =>
    other !== cell && isThin(other) && gapX(cell, other) < 0 && gapY(cell, other) <= heightOf(cell);
  return isThin(cell) && !cell.square && cells.some(continues);
}

export function findCells(bitmap: Bitmap): Sheet {
  const surfaceMap = findSurfaces(bitmap);
  const inkMap = extractInk(bitmap, surfaceMap);
  const bySurface = groupBy(findStrokes(inkMap, surfaceMap.surfaceAt), ({ surface }) => surface);
  const cells = [...bySurface].flatMap(([surface, strokes]) =>
    joinNeighbours(strokes.map((stroke) => ({ ...stroke, strokes: [stroke] }))).map((cluster) =>
      cellOf(cluster, surfaceMap.surfaces[surface]),
    ),
  );
  // Half a line of text, cut by the edge of the image, would be read as other characters.
  const whole = cells.filter(({ top, bottom }) => top > 0 && bottom < bitmap.height);
  return { inkMap, cells: whole.filter((cell) => !isDashOfBorder(cell, whole)) };
}
