import { useMemo, useState, type ReactElement } from 'react';
import { HistoryFilters, type Filters } from '@/components/history/HistoryFilters';
import { TicketList } from '@/components/history/TicketList';
import { TotalsCard } from '@/components/history/TotalsCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { monthOf } from '@/domain/dates';
import { selectTickets, type Condition } from '@/domain/reports/selection';
import { totalsOf } from '@/domain/reports/totals';
import { useIsAir, useLedger, useToday } from '@/hooks/useScreenState';
import { useWording } from '@/hooks/useWording';

export function HistoryScreen(): ReactElement {
  const { t } = useWording();
  const { tickets } = useLedger();
  const isAir = useIsAir();
  const thisMonth = monthOf(useToday());
  const [chosen, setChosen] = useState<Partial<Filters>>({});
  const { period = thisMonth, venue = null, betType = null } = chosen;

  const selected = useMemo(() => {
    const conditions: Condition[] = [
      { dimension: 'venue', key: venue },
      { dimension: 'betType', key: betType },
    ];
    return selectTickets(
      tickets,
      { period, isAir },
      conditions.filter(({ key }) => key !== null),
    );
  }, [tickets, period, isAir, venue, betType]);

  return (
    <Screen>
      <TabHeader title={t('tab.history')} />
      <HistoryFilters
        {...{ period, venue, betType }}
        onChange={(changes) => setChosen({ ...chosen, ...changes })}
      />
      <TicketList
        key={[period, isAir, venue, betType].join()}
        tickets={selected}
        header={
          selected.length === 0 ? null : (
            <TotalsCard
              title={t('unit.tickets', { n: selected.length })}
              totals={totalsOf(selected, { period, isAir })}
            />
          )
        }
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('history.emptyTitle')}
            hint={t(tickets.length === 0 ? 'history.emptyHint' : 'history.filteredHint')}
          />
        }
      />
    </Screen>
  );
}
