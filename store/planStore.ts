import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  BILLING_PERIODS,
  planStanding,
  type BillingPeriod,
  type Entitlement,
  type PlanStanding,
  type VerifiedEntitlement,
} from '@/domain/plan';
import type { KeyValueStorage } from '@/services/storage';
import type { SubscriptionService } from '@/services/subscription';

const CACHE_KEY = 'rincho:entitlement';
const RESTORE_TIMEOUT_MS = 30_000;

const cacheSchema = z.object({
  plan: z.enum(['free', 'standard']),
  period: z.enum(BILLING_PERIODS).nullable(),
  expiresAt: z.number().nullable(),
  trial: z.boolean(),
  customerRef: z.string(),
  verifiedAt: z.number(),
});

export type PlanOutcome =
  'started' | 'cancelled' | 'refused' | 'restored' | 'nothingToRestore' | 'unreachable';

export interface PlanState {
  isOnSale: boolean;
  entitlement: VerifiedEntitlement | null;
  standing: PlanStanding;
  /** Applies the cached entitlement, then asks the store. Nothing should wait for it. */
  check(): Promise<void>;
  purchase(period: BillingPeriod): Promise<PlanOutcome>;
  restore(): Promise<PlanOutcome>;
}

function withTimeout<T>(promise: Promise<T>, ms: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Timed out')), ms);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createPlanStore(
  storage: KeyValueStorage,
  service?: SubscriptionService,
): StoreApi<PlanState> {
  return createStore<PlanState>((set, get) => {
    const apply = (entitlement: VerifiedEntitlement | null): void =>
      set({ entitlement, standing: planStanding(entitlement, Date.now()) });

    const readCache = (): Promise<VerifiedEntitlement | null> =>
      storage
        .getItem(CACHE_KEY)
        .then((text) => cacheSchema.parse(JSON.parse(text ?? '')))
        .catch(() => null);

    async function accept(answer: Entitlement): Promise<void> {
      const verified = { ...answer, verifiedAt: Date.now() };
      apply(verified);
      // An entitlement that could not be cached still holds for this run.
      await storage.setItem(CACHE_KEY, JSON.stringify(verified)).catch(() => undefined);
    }

    return {
      isOnSale: service !== undefined,
      entitlement: null,
      standing: 'free',

      async check() {
        if (!service) return;
        const cached = get().entitlement ?? (await readCache());
        const known = get().entitlement ?? cached;
        apply(known);
        const answer = await service.getEntitlement().catch(() => null);
        // A slow answer must not undo a purchase that was made in the meantime.
        if (answer && get().entitlement === known) await accept(answer);
      },

      async purchase(period) {
        const answer = await service?.purchase(period).catch(() => null);
        if (!answer) return 'unreachable';
        if (typeof answer === 'string') return answer;
        await accept(answer);
        return 'started';
      },

      async restore() {
        const answer =
          service && (await withTimeout(service.restore(), RESTORE_TIMEOUT_MS).catch(() => null));
        if (!answer) return 'unreachable';
        await accept(answer);
        return get().standing === 'paid' ? 'restored' : 'nothingToRestore';
      },
    };
  });
}
