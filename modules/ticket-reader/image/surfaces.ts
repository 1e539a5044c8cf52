import { heightOf, widthOf, type Box } from '../geometry';
import { contrast, type Bitmap, type Colour } from './bitmap';
import { isPlate } from './plates';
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
const LEAST_STRIPE_FILL = 0.45;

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

/** Underlined text is one long region too, but a sparse one. */
function isLarge(region: Region): boolean {
  const isFilled = region.pixels.length > LEAST_STRIPE_FILL * widthOf(region) * heightOf(region);
  return heightOf(region) > LARGEST_GLYPH || (widthOf(region) > LARGEST_GLYPH && isFilled);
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
    if (!isLarge(region) && !isPlate(region, bitmap.width)) return;
    const { pixels, ...box } = region;
    for (let i = 0; i < pixels.length; i++) surfaceAt[pixels[i]] = surfaces.length;
    surfaces.push({
      ...box,
      colour: groundAt[pixels[pixels.length >> 1]],
    });
  }

  forEachRegion(bitmap, (pixel) => isFlat(bitmap, pixel), sharesGround, keepIfSurface);
  return { surfaces, surfaceAt, groundAt };
}
