import type { IsoMonth, Timestamp } from './dates';

export const FREE_IMAGES_A_MONTH = 10;
const GRACE_MS = 7 * 24 * 60 * 60 * 1000;

export const BILLING_PERIODS = ['monthly', 'yearly'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

export interface Entitlement {
  plan: 'free' | 'standard';
  period: BillingPeriod | null;
  expiresAt: Timestamp | null;
  trial: boolean;
  customerRef: string;
}

export interface VerifiedEntitlement extends Entitlement {
  verifiedAt: Timestamp;
}

export type PlanStanding = 'free' | 'paid' | 'expired' | 'unverified';

export function planStanding(
  entitlement: VerifiedEntitlement | null,
  now: Timestamp,
): PlanStanding {
  if (entitlement?.plan !== 'standard') return 'free';
  if (now - entitlement.verifiedAt > GRACE_MS) return 'unverified';
  return entitlement.expiresAt !== null && now - entitlement.expiresAt > GRACE_MS
    ? 'expired'
    : 'paid';
}

/** How many images gave tickets in the month of the latest import. */
export interface ImportUsage {
  month: IsoMonth;
  count: number;
}

export const imagesUsed = (usage: ImportUsage | null, month: IsoMonth): number =>
  usage?.month === month ? usage.count : 0;

export const freeImagesLeft = (usage: ImportUsage | null, month: IsoMonth): number =>
  Math.max(0, FREE_IMAGES_A_MONTH - imagesUsed(usage, month));
