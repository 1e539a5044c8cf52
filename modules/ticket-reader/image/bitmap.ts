/** Brightness and two colour differences, a byte each. */
export type Colour = number;

export interface Size {
  width: number;
  height: number;
}

export interface Bitmap extends Size {
  colours: Int32Array;
}

/** How much ink each pixel holds, from 0 to `FULL_INK`. */
export interface InkMap extends Size {
  ink: Uint8Array;
}

export const FULL_INK = 255;

/** Less than this is the smoothed edge of a stroke. */
export const SOLID_INK = 0.28 * FULL_INK;

/** JPEG's YCbCr, in fixed point. */
export const colourOf = (red: number, green: number, blue: number): Colour =>
  (((77 * red + 150 * green + 29 * blue) >> 8) << 16) |
  ((((-43 * red - 85 * green + 128 * blue) >> 8) + 128) << 8) |
  (((128 * red - 107 * green - 21 * blue) >> 8) + 128);

export const brightnessOf = (colour: Colour): number => colour >> 16;

export const bluenessOf = (colour: Colour): number => ((colour >> 8) & 0xff) - 128;

export const rednessOf = (colour: Colour): number => (colour & 0xff) - 128;

/** JPEG smears hue beyond the edge of a glyph and keeps brightness sharp, so hue counts less. */
const HUE_WEIGHT = 0.5;

export function contrast(a: Colour, b: Colour): number {
  if (a === b) return 0;
  return Math.max(
    Math.abs(brightnessOf(a) - brightnessOf(b)),
    Math.abs(bluenessOf(a) - bluenessOf(b)) * HUE_WEIGHT,
    Math.abs(rednessOf(a) - rednessOf(b)) * HUE_WEIGHT,
  );
}

export function bitmapOf({ width, height, data }: Size & { data: Uint8ClampedArray }): Bitmap {
  const colours = new Int32Array(width * height);
  for (let i = 0; i < colours.length; i++) {
    colours[i] = colourOf(data[i * 4], data[i * 4 + 1], data[i * 4 + 2]);
  }
  return { width, height, colours };
}
