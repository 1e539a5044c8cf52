import type { Stat } from '@/components/ui/StatTiles';
import { hitRate, returnRateWithoutBiggestHit, type Totals } from '@/domain/reports/totals';
import type { Wording } from '@/locales/wording';
import { percent, yen } from '@/utils/format';

export const hitStats = (totals: Totals, { t }: Wording): Stat[] => [
  { label: t('figure.hitRate'), value: percent(hitRate(totals)) },
  { label: t('figure.biggestPayout'), value: yen(totals.biggestHit?.payoutYen ?? null) },
  { label: t('figure.hitsAtLoss'), value: t('unit.ticketsInShort', { n: totals.hitAtLossCount }) },
  { label: t('figure.withoutBiggestHit'), value: percent(returnRateWithoutBiggestHit(totals)) },
];
