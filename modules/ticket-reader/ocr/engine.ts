import type { Size } from '../image/bitmap';

/** One line of black text on white, a byte a pixel. */
export interface Strip extends Size {
  greys: Uint8Array;
}

export interface Recognition {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

export interface Engine {
  readJapanese(strip: Strip): Recognition;
  /** Reads only the characters of `NUMBER_ALPHABET`. */
  readLatin(strip: Strip): Recognition;
}
