import type { Box } from './geometry';

/** What recognition hands to the parser: a word, a number or a sign, and where it stands. */
export interface PlacedText extends Box {
  text: string;
  /** Its readings disagreed. */
  isDoubtful: boolean;
}
