import { memo, type ReactNode } from 'react';
import { TotalsCard } from '@/components/history/TotalsCard';
import { ALL_TIME } from '@/domain/dates';
import { ticketCount, totalsOf } from '@/domain/reports/totals';
import type { Ticket } from '@/domain/ticket';
import { useWording } from '@/hooks/useWording';

export const SheetTotals = memo(function SheetTotals({
  tickets,
}: {
  tickets: readonly Ticket[];
}): ReactNode {
  const { t } = useWording();
  return [false, true].map((isAir) => {
    const totals = totalsOf(tickets, { period: ALL_TIME, isAir });
    const title = t(isAir ? 'restore.airTotals' : 'restore.realTotals');
    return ticketCount(totals) > 0 && <TotalsCard key={title} title={title} totals={totals} />;
  });
});
