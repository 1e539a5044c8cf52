import { COLORS, type Tone } from '@/constants/theme';

const FAINTEST = 0.2;
// Any stronger, and white text on the green falls below a contrast of 4.5.
const STRONGEST = 0.5;

export const toneOf = (profit: number): Tone =>
  profit > 0 ? 'profit' : profit < 0 ? 'loss' : 'primary';

export const fillOf = (profit: number): string => (profit < 0 ? COLORS.loss : COLORS.profit);

/** From the deepest red at -1 to the deepest green at 1. */
export function heatColor(heat: number): string {
  if (heat === 0) return COLORS.strongGlass;
  const opacity = FAINTEST + (STRONGEST - FAINTEST) * Math.min(1, Math.abs(heat));
  return fillOf(heat) + Math.round(opacity * 255).toString(16);
}
