import { heightOf, widthOf, type Box } from '../geometry';
import { median } from '../lists';
import { contrast, type Bitmap, type Colour } from './bitmap';
import { forEachRegion, type Region } from './regions';

/** Something that text stands on: the page, a card, a table cell, a badge or a bike's square. */
export interface Surface extends Box {
  colour: Colour;
}

export interface SurfaceMap {
  surfaces: Surface[];
  /** For each pixel, an index into `surfaces`, or `NO_SURFACE`. */
  surfaceAt: Int32Array;
  /** For each pixel of a surface, its colour without noise. It follows gradients. */
  groundAt: Int32Array;
}

export const NO_SURFACE = -1;

const FLAT_REACH = 2;
const FLAT_CONTRAST = 7;
const NOISE_CONTRAST = 22;
const LARGEST_GLYPH = 150;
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
/** Above its text a plate runs unbroken: within this share of its height, for this of its width. */
const RIM = { depth: 0.15, width: 0.55 };
/** Thinner than this is the smoothed edge of a border, which may match the plate by chance. */
const THINNEST_SIDE = 3;

function isFlat({ width, colours }: Bitmap, pixel: number): boolean {
  const colour = colours[pixel];
  if (pixel < FLAT_REACH * width || pixel >= colours.length - FLAT_REACH * width) return false;
  for (let step = 1; step <= FLAT_REACH; step++) {
    if (
      contrast(colour, colours[pixel - step]) > FLAT_CONTRAST ||
      contrast(colour, colours[pixel + step]) > FLAT_CONTRAST ||
      contrast(colour, colours[pixel - step * width]) > FLAT_CONTRAST ||
      contrast(colour, colours[pixel + step * width]) > FLAT_CONTRAST
    ) {
      return false;
    }
  }
  return true;
}

/** For each row of the region, the lengths of its unbroken stretches. */
function stretchesByRow(region: Region, imageWidth: number): number[][] {
  const rows = Array.from({ length: heightOf(region) }, (): number[] => []);
  region.pixels.sort().forEach((pixel, i, sorted) => {
    const row = rows[Math.floor(pixel / imageWidth) - region.top];
    if (sorted[i - 1] === pixel - 1) row[row.length - 1]++;
    else row.push(1);
  });
  return rows.map((row) => row.filter((length) => length >= THINNEST_SIDE));
}

function isSurface(region: Region, imageWidth: number): boolean {
  const width = widthOf(region);
  const height = heightOf(region);
  if (Math.max(width, height) > LARGEST_GLYPH) return true;
  const shapes = PLATE_SHAPES.filter(
    (shape) => width >= shape.width * height && region.pixels.length >= shape.fill * width * height,
  );
  if (height < SMALLEST_PLATE || shapes.length === 0) return false;
  const rows = stretchesByRow(region, imageWidth);
  const rim = Math.max(...rows.slice(0, height * RIM.depth).flat());
  const middle = rows.slice(height / 3, (2 * height) / 3).filter((row) => row.length > 0);
  const margins = median(middle.map((row) => row[0] + row[row.length - 1]));
  const holdsText = middle.some((row) => row.length > 1);
  return (
    holdsText &&
    rim >= RIM.width * width &&
    shapes.some((shape) => margins >= shape.margins * height)
  );
}

export function findSurfaces(bitmap: Bitmap): SurfaceMap {
  const { colours } = bitmap;
  const surfaces: Surface[] = [];
  const surfaceAt = new Int32Array(colours.length).fill(NO_SURFACE);
  const groundAt = colours.slice();

  function sharesGround(pixel: number, neighbour: number): boolean {
    const ground = groundAt[neighbour];
    if (colours[pixel] === ground) return true;
    if (contrast(colours[pixel], ground) > NOISE_CONTRAST) return false;
    if (!isFlat(bitmap, pixel)) groundAt[pixel] = ground;
    return true;
  }

  function keepIfSurface(region: Region): void {
    if (!isSurface(region, bitmap.width)) return;
    const { pixels, ...box } = region;
    for (let i = 0; i < pixels.length; i++) surfaceAt[pixels[i]] = surfaces.length;
    surfaces.push({
      ...box,
      colour: groundAt[pixels.find((pixel) => isFlat(bitmap, pixel)) ?? pixels[0]],
    });
  }

  forEachRegion(bitmap, (pixel) => isFlat(bitmap, pixel), sharesGround, keepIfSurface);
  return { surfaces, surfaceAt, groundAt };
}
