import { useMemo, type ReactElement } from 'react';
import { CumulativeChart } from '@/components/charts/CumulativeChart';
import { MonthlyChart } from '@/components/charts/MonthlyChart';
import { TotalsCard } from '@/components/history/TotalsCard';
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { EmptyState } from '@/components/ui/EmptyState';
import { ALL_TIME } from '@/domain/dates';
import type { Tickets } from '@/domain/ledger';
import { overview } from '@/domain/reports/timeline';
import { ticketCount } from '@/domain/reports/totals';
import { useWording } from '@/hooks/useWording';
import { joinPresent } from '@/utils/labels';
import { hitStats } from './hitStats';

/** The all-time summary and its two charts. */
export function Overview({ tickets, isAir }: { tickets: Tickets; isAir: boolean }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { totals, points, months } = useMemo(
    () => overview(tickets, { period: ALL_TIME, isAir }),
    [tickets, isAir],
  );
  return (
    <>
      {points.length === 0 ? (
        <EmptyState
          icon="analytics-outline"
          title={t('analysis.noChartTitle')}
          hint={t('analysis.noChartHint')}
        />
      ) : (
        <>
          <CumulativeChart points={points} />
          <MonthlyChart months={months} />
        </>
      )}
      <AfterFirstPaint>
        <TotalsCard
          title={joinPresent(
            [t('common.allTime'), t('unit.tickets', { n: ticketCount(totals) })],
            t('common.separator'),
          )}
          totals={totals}
          moreStats={hitStats(totals, wording)}
        />
      </AfterFirstPaint>
    </>
  );
}
