import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { KeyValueStorage } from '@/services/storage';
import { createLedgerStore } from '@/store/ledgerStore';
import { seededRandom } from './random';
import { SAMPLE_SITES, sampleTickets, type SampleOptions } from './tickets';

const BUDGET_PER_DAILY_TICKET = 50_000;

/** A heavy bettor's pace, at which 100,000 tickets take ten years. */
export const BUSY_DAY = 28;

/** Writes a sample ledger into empty storage, just as the app would. */
export async function writeSampleLedger(
  storage: KeyValueStorage,
  options: SampleOptions,
): Promise<void> {
  const add = sampleTickets(options);
  const { venueId, session, siteId, betType } = add[add.length - 1];
  const settings = {
    ...DEFAULT_SETTINGS,
    ageConfirmed: true,
    monthlyBudgetYen: options.perDay * BUDGET_PER_DAILY_TICKET,
    lastEntry: { venueId, session, siteId, betType },
  };
  const { open, commit } = createLedgerStore(storage, seededRandom(0).uuid).getState();
  await open();
  await commit(() => ({ add, settings, sites: SAMPLE_SITES }));
}
