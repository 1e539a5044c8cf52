import { z } from 'zod';
import { BET_TYPES } from '@/domain/betTypes';
import type { Profile } from '@/domain/ledger';
import { SESSIONS } from '@/domain/race';
import { LANGUAGES } from '@/domain/vocabulary';

export const ROOT_KEY = 'rincho:root';

const FORMAT_VERSION = 1;

// iOS keeps values of up to 1,024 characters in its manifest, and moves a shrinking value there
// in two steps. A root that is always longer is always one atomic file write.
const MIN_ROOT_LENGTH = 1025;

const rootSchema = z.object({
  pageKeys: z.array(z.string()),
  profile: z.object({
    sites: z.array(
      z.object({ id: z.string(), name: z.string(), rebatePct: z.number(), removed: z.boolean() }),
    ),
    settings: z.object({
      monthlyBudgetYen: z.number().nullable(),
      presets: z.array(z.number()),
      language: z.enum(LANGUAGES).nullable(),
      ageConfirmed: z.boolean(),
      lastEntry: z.object({
        venueId: z.string().nullable(),
        session: z.enum(SESSIONS).nullable(),
        siteId: z.string().nullable(),
        betType: z.enum(BET_TYPES).nullable(),
      }),
    }),
    importUsage: z.object({ month: z.string(), count: z.number() }).nullable(),
    ticketsChangedAt: z.number().nullable(),
  }),
});

export interface Root {
  pageKeys: readonly string[];
  profile: Profile;
}

export const formatRoot = (root: Root): string =>
  JSON.stringify({ version: FORMAT_VERSION, ...root }).padEnd(MIN_ROOT_LENGTH);

/** Throws when the text is not a root. */
export function parseRoot(text: string): Root | 'unknownFormat' {
  const stored = z.looseObject({ version: z.number() }).parse(JSON.parse(text));
  return stored.version === FORMAT_VERSION ? rootSchema.parse(stored) : 'unknownFormat';
}
