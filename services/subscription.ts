import type { BillingPeriod, Entitlement } from '@/domain/plan';

export interface SubscriptionService {
  getEntitlement(): Promise<Entitlement>;
  /** Starts a purchase, with its trial. */
  purchase(period: BillingPeriod): Promise<Entitlement | 'cancelled' | 'refused'>;
  /** Reads earlier purchases again. */
  restore(): Promise<Entitlement>;
}
