export const BET_TYPES = [
  'trifecta',
  'trio',
  'exacta',
  'quinella',
  'wide',
  'twoFrameExacta',
  'twoFrameQ',
] as const;
export type BetType = (typeof BET_TYPES)[number];

interface BetRule {
  /** How many numbers a combination names. */
  size: 2 | 3;
  /** How many of the first finishers it may be made of. */
  within: 2 | 3;
  ordered: boolean;
  byFrame: boolean;
}

export const BET_RULES: Record<BetType, BetRule> = {
  trifecta: { size: 3, within: 3, ordered: true, byFrame: false },
  trio: { size: 3, within: 3, ordered: false, byFrame: false },
  exacta: { size: 2, within: 2, ordered: true, byFrame: false },
  quinella: { size: 2, within: 2, ordered: false, byFrame: false },
  wide: { size: 2, within: 3, ordered: false, byFrame: false },
  twoFrameExacta: { size: 2, within: 2, ordered: true, byFrame: true },
  twoFrameQ: { size: 2, within: 2, ordered: false, byFrame: true },
};
