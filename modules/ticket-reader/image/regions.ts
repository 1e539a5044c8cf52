import type { Box } from '../geometry';
import type { Size } from './bitmap';

export interface Region extends Box {
  /** Indexes into the image. The next region overwrites them. */
  pixels: Int32Array;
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
    const box = { left: width, top: height, right: 0, bottom: 0 };
    isTaken[seed] = 1;
    queue[0] = seed;
    length = 1;
    for (let next = 0; next < length; next++) {
      const pixel = queue[next];
      const x = pixel % width;
      const y = (pixel - x) / width;
      box.left = Math.min(box.left, x);
      box.top = Math.min(box.top, y);
      box.right = Math.max(box.right, x + 1);
      box.bottom = Math.max(box.bottom, y + 1);
      if (x > 0) reach(pixel - 1, pixel);
      if (x < width - 1) reach(pixel + 1, pixel);
      if (y > 0) reach(pixel - width, pixel);
      if (y < height - 1) reach(pixel + width, pixel);
    }
    return { ...box, pixels: queue.subarray(0, length) };
  }

  for (let pixel = 0; pixel < isTaken.length; pixel++) {
    if (!isTaken[pixel] && isSeed(pixel)) visit(grow(pixel));
  }
}
