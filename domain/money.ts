/** Whole yen. */
export type Yen = number;

/** A percentage in tenths: 1116 is 111.6%. */
export type Permille = number;

export const BREAK_EVEN: Permille = 1000;

export const STAKE_UNIT: Yen = 100;
export const MAX_STAKE: Yen = 100_000_000;
export const MAX_PAYOUT: Yen = 10_000_000_000;

export const isStake = (yen: Yen | null): boolean =>
  yen !== null && yen > 0 && yen <= MAX_STAKE && yen % STAKE_UNIT === 0;

/** Rounds half up in integers, because floats get 410 ÷ 800 and 2,010 ÷ 4,000 wrong. */
export function rateOf(part: number | bigint, whole: number | bigint): Permille | null {
  const divisor = BigInt(whole);
  if (divisor === 0n) return null;
  return Number((BigInt(part) * 2000n + divisor) / (divisor * 2n));
}
