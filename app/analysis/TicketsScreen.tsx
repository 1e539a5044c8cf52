import { useMemo, type ReactElement } from 'react';
import { hitStats } from '@/components/analysis/hitStats';
import { TicketList } from '@/components/history/TicketList';
import { TotalsCard } from '@/components/history/TotalsCard';
import { BackHeader } from '@/components/ui/BackHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { selectTickets } from '@/domain/reports/selection';
import { totalsOf } from '@/domain/reports/totals';
import { useLedger } from '@/hooks/useScreenState';
import { useWording } from '@/hooks/useWording';
import { joinPresent, keyLabel } from '@/utils/labels';
import type { ScreenProps } from '../routes';

/** The tickets behind a report's row or cell. */
export function TicketsScreen({ route }: ScreenProps<'Tickets'>): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { tickets, sites } = useLedger();
  const { scope, conditions } = route.params;
  const selected = useMemo(
    () => selectTickets(tickets, scope, conditions),
    [tickets, scope, conditions],
  );
  const totals = totalsOf(selected, scope);
  const heading = joinPresent(
    [
      scope.isAir && t('ticket.air'),
      wording.period(scope.period),
      t('unit.tickets', { n: selected.length }),
    ],
    t('common.separator'),
  );
  return (
    <Screen>
      <BackHeader
        title={conditions
          .map(({ dimension, key }) => keyLabel(dimension, key, wording, sites))
          .join(' × ')}
      />
      <TicketList
        tickets={selected}
        header={
          selected.length === 0 ? null : (
            <TotalsCard title={heading} totals={totals} moreStats={hitStats(totals, wording)} />
          )
        }
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('history.emptyTitle')}
            hint={t('analysis.emptyRowHint')}
          />
        }
      />
    </Screen>
  );
}
