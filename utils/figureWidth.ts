import { TEXT_SIZES, type TextSize } from '@/constants/theme';

// Widths in the bold font, as a share of its size. Its digits and signs are all about one width.
const DIGIT_WIDTH = 0.66;
const OTHER_WIDTHS: Record<string, number> = {
  ',': 0.36,
  '.': 0.36,
  '%': 0.95,
  '−': 0.8,
  '+': 0.8,
};

/** How wide a figure will be drawn, so that a layout can make room before it is measured. */
export const figureWidth = (figure: string, size: TextSize): number =>
  TEXT_SIZES[size].fontSize *
  [...figure].reduce((width, character) => width + (OTHER_WIDTHS[character] ?? DIGIT_WIDTH), 0);
