import type { Box } from '../geometry';
import type { Size } from './bitmap';

export interface Region extends Box {
  /** Indexes into the image. The next region overwrites them. */
  pixels: Int32Array;
}

export function boxOfPixels(pixels: Int32Array, imageWidth: number): Box {
  let [left, right, first, last] = [imageWidth, 0, pixels[0], pixels[0]];
  for (let i = 0; i < pixels.length; i++) {
    const x = pixels[i] % imageWidth;
    left = Math.min(left, x);
    right = Math.max(right, x + 1);
    first = Math.min(first, pixels[i]);
    last = Math.max(last, pixels[i]);
  }
  return {
    left,
    right,
    top: Math.floor(first / imageWidth),
    bottom: Math.floor(last / imageWidth) + 1,
  };
}

/** Grows a region from each seed that none has reached, over the neighbours that join it. */
export function forEachRegion(
  { width, height }: Size,
  isSeed: (pixel: number) => boolean,
  joins: (pixel: number, neighbour: number) => boolean,
  visit: (region: Region) => void,
): void {
  const isTaken = new Uint8Array(width * height);
  const queue = new Int32Array(width * height);
  let length = 0;

  function reach(pixel: number, neighbour: number): void {
    if (isTaken[pixel] || !joins(pixel, neighbour)) return;
    isTaken[pixel] = 1;
    queue[length++] = pixel;
  }

  function grow(seed: number): Region {
    isTaken[seed] = 1;
    queue[0] = seed;
    length = 1;
    for (let next = 0; next < length; next++) {
      const pixel = queue[next];
      const x = pixel % width;
      if (x > 0) reach(pixel - 1, pixel);
      if (x < width - 1) reach(pixel + 1, pixel);
      if (pixel >= width) reach(pixel - width, pixel);
      if (pixel + width < queue.length) reach(pixel + width, pixel);
    }
    const pixels = queue.subarray(0, length);
    return { ...boxOfPixels(pixels, width), pixels };
  }

  for (let pixel = 0; pixel < isTaken.length; pixel++) {
    if (!isTaken[pixel] && isSeed(pixel)) visit(grow(pixel));
  }
}
