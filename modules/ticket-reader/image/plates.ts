import { groupBy, median, runsOf } from '@/domain/lists';
import { heightOf, widthOf } from '../geometry';
import type { Region } from './regions';

const SMALLEST_PLATE = 26;

/**
 * A bold 0 or 田 is a filled shape with holes too. Badges and squares differ in their width and
 * side margins, both in heights, and in the share of their box that they fill.
 */
const PLATE_SHAPES = [
  { width: 1.4, margins: 0.1, fill: 0.45 },
  { width: 0.92, margins: 0.42, fill: 0.52 },
  { width: 0.6, margins: 0.25, fill: 0.74 },
];
/** As shares of the region's height and width. */
const RIM = { depth: 0.15, width: 0.55 };
const DENT = { depth: 0.12, rows: 0.08 };
/** Thinner than this is the smoothed edge of a border, which may match the plate by chance. */
const THINNEST_SIDE = 3;

interface Row {
  /** The lengths of its unbroken stretches. */
  stretches: number[];
  /** From its first pixel to its last. */
  span: number;
}

function rowsOf(region: Region, imageWidth: number): Row[] {
  const byRow = groupBy([...region.pixels.slice().sort()], (pixel) =>
    Math.floor(pixel / imageWidth),
  );
  return [...byRow.values()].map((pixels) => {
    const stretches = runsOf(pixels, (run, pixel) => pixel === run[run.length - 1] + 1).filter(
      ({ length }) => length >= THINNEST_SIDE,
    );
    const kept = stretches.flat();
    return {
      stretches: stretches.map(({ length }) => length),
      span: kept.length > 0 ? kept[kept.length - 1] - kept[0] : 0,
    };
  });
}

/** A plate's outline has no dents, and runs unbroken above and below its text. */
function hasPlateOutline(rows: readonly Row[], width: number): boolean {
  const spans = rows.map(({ span }) => span);
  const dents = spans.filter(
    (span, y) =>
      Math.min(Math.max(...spans.slice(0, y)), Math.max(...spans.slice(y))) - span >
      DENT.depth * rows.length,
  );
  const rimRows = rows.length * RIM.depth;
  const hasRim = (side: Row[]): boolean =>
    side.some(({ stretches }) => Math.max(...stretches) >= RIM.width * width);
  return (
    dents.length <= DENT.rows * rows.length &&
    hasRim(rows.slice(0, rimRows)) &&
    hasRim(rows.slice(-rimRows))
  );
}

/** Whether a flat region is a badge or a bike's square, and not the strokes of a bold glyph. */
export function isPlate(region: Region, imageWidth: number): boolean {
  const width = widthOf(region);
  const height = heightOf(region);
  const shapes = PLATE_SHAPES.filter(
    (shape) => width >= shape.width * height && region.pixels.length >= shape.fill * width * height,
  );
  if (height < SMALLEST_PLATE || shapes.length === 0) return false;
  const rows = rowsOf(region, imageWidth);
  const textRows = rows.map(({ stretches }) => stretches).filter(({ length }) => length > 1);
  const margins = median(textRows.map((row) => row[0] + row[row.length - 1]));
  return shapes.some((shape) => margins >= shape.margins * height) && hasPlateOutline(rows, width);
}
