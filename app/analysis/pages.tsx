import { useState, type ReactElement } from 'react';
import { BreakdownCard } from '@/components/analysis/BreakdownCard';
import { Overview } from '@/components/analysis/Overview';
import { PaidReport, type PaidReportId } from '@/components/analysis/PaidReport';
import type { ReportProps } from '@/components/analysis/report';
import { PeriodChip } from '@/components/history/PeriodChip';
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { ALL_TIME, type Period } from '@/domain/dates';
import { ticketsIn } from '@/domain/ledger';
import { useGradually } from '@/hooks/useGradually';
import { useIsPaid } from '@/hooks/useIsPaid';
import { useWording } from '@/hooks/useWording';

const TOP_VENUES = 3;

export interface PageProps extends ReportProps {
  thisYear: Period;
  onChangePeriod: (period: Period) => void;
}

export function OverviewPage({ source, isAir, thisYear }: PageProps): ReactElement {
  const { t } = useWording();
  const hasTickets = (period: Period): boolean =>
    ticketsIn(source.tickets, period).some((ticket) => ticket.isAir === isAir);
  if (!hasTickets(ALL_TIME)) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title={t('analysis.emptyTitle')}
        hint={t(isAir ? 'analysis.emptyAirHint' : 'analysis.emptyHint')}
      />
    );
  }
  return (
    <>
      <Overview tickets={source.tickets} isAir={isAir} />
      <AfterFirstPaint>
        {hasTickets(thisYear) && (
          <BreakdownCard
            dimension="venue"
            top={TOP_VENUES}
            title={t('analysis.venuesOf', { year: thisYear })}
            {...{ source, isAir }}
            period={thisYear}
          />
        )}
        <PaidReport id="trackLength" {...{ source, isAir }} period={ALL_TIME} />
      </AfterFirstPaint>
    </>
  );
}

/** This year is free. Other periods are paid. */
export function VenuesPage({ source, isAir, thisYear }: PageProps): ReactElement {
  const { t } = useWording();
  const isPaid = useIsPaid();
  const [period = thisYear, setPeriod] = useState<Period>();
  if (isPaid)
    return (
      <PaidPage reports={['venue']} {...{ source, isAir, period }} onChangePeriod={setPeriod} />
    );
  return (
    <>
      <BreakdownCard
        dimension="venue"
        title={t('analysis.venuesOf', { year: thisYear })}
        {...{ source, isAir }}
        period={thisYear}
      />
      <PaidReport id="venue" {...{ source, isAir, period }} />
    </>
  );
}

export const BetTypesPage = ({
  source,
  isAir,
  period,
  onChangePeriod,
}: PageProps): ReactElement => (
  <>
    <Row>
      <PeriodChip period={period} onChange={onChangePeriod} />
    </Row>
    <BreakdownCard dimension="betType" {...{ source, isAir, period }} />
  </>
);

interface PaidPageProps extends Omit<PageProps, 'thisYear'> {
  reports: readonly PaidReportId[];
}

export function PaidPage({
  reports,
  source,
  isAir,
  period,
  onChangePeriod,
}: PaidPageProps): ReactElement {
  const isPaid = useIsPaid();
  return (
    <>
      {isPaid && (
        <Row>
          <PeriodChip period={period} onChange={onChangePeriod} />
        </Row>
      )}
      {useGradually(reports, isPaid ? 1 : reports.length).map((id) => (
        <PaidReport key={id} id={id} {...{ source, isAir, period }} />
      ))}
    </>
  );
}
