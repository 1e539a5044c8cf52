import type { BillingPeriod, Entitlement } from '@/domain/plan';
import type { KeyValueStorage } from '@/services/storage';
import type { SubscriptionService } from '@/services/subscription';
import type { Switches } from '../switches';

const KEY = 'rincho-dev:entitlement';
const DELAY_MS = 250;
const DAY_MS = 86_400_000;
const DAYS_LEFT = { free: null, trial: 7, standard: 30, expired: -8 };

export type PlanName = keyof typeof DAYS_LEFT;
export const PLAN_NAMES = Object.keys(DAYS_LEFT) as PlanName[];

export interface SubscriptionStandIn extends SubscriptionService {
  setPlan(name: PlanName, period?: BillingPeriod): Promise<Entitlement>;
}

function entitlementOf(name: PlanName, period: BillingPeriod = 'monthly'): Entitlement {
  const days = DAYS_LEFT[name];
  const customer = { trial: name === 'trial', customerRef: 'stand-in' };
  if (days === null) return { plan: 'free', period: null, expiresAt: null, ...customer };
  return { plan: 'standard', period, expiresAt: Date.now() + days * DAY_MS, ...customer };
}

const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, DELAY_MS));

export function createSubscriptionStandIn(
  storage: KeyValueStorage,
  behaviour: () => Pick<Switches, 'getEntitlement' | 'purchase'>,
): SubscriptionStandIn {
  async function setPlan(name: PlanName, period?: BillingPeriod): Promise<Entitlement> {
    const entitlement = entitlementOf(name, period);
    await storage.setItem(KEY, JSON.stringify(entitlement));
    return entitlement;
  }

  async function getEntitlement(): Promise<Entitlement> {
    await pause();
    if (behaviour().getEntitlement === 'hangs') return new Promise(() => undefined);
    if (behaviour().getEntitlement === 'throws') throw new Error('The store is unreachable');
    const stored = await storage.getItem(KEY);
    return stored ? (JSON.parse(stored) as Entitlement) : entitlementOf('free');
  }

  return {
    setPlan,
    getEntitlement,
    restore: getEntitlement,
    async purchase(period) {
      await pause();
      const { purchase } = behaviour();
      return purchase === 'succeeds' ? setPlan('trial', period) : purchase;
    },
  };
}
