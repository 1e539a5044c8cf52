import type { Yen } from './money';
import type { Purchase } from './ticket';
import type { Language } from './vocabulary';

export const MAX_PRESETS = 6;

/** What the next entry starts from. */
export type CarriedOver = Pick<Purchase, 'venueId' | 'session' | 'siteId' | 'betType'>;

export interface Settings {
  monthlyBudgetYen: Yen | null;
  presets: readonly Yen[];
  /** Null follows the device. */
  language: Language | null;
  ageConfirmed: boolean;
  lastEntry: CarriedOver;
}

export const DEFAULT_SETTINGS: Settings = {
  monthlyBudgetYen: null,
  presets: [100, 500, 1000, 2000, 5000],
  language: null,
  ageConfirmed: false,
  lastEntry: { venueId: null, session: null, siteId: null, betType: null },
};
