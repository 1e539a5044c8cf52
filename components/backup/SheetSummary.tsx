import { memo, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { Sheet } from '@/domain/csv/sheet';
import { useWording } from '@/hooks/useWording';

export const SheetSummary = memo(function SheetSummary({
  name,
  sheet,
}: {
  name: string;
  sheet: Sheet;
}): ReactElement {
  const { t, date } = useWording();
  const { tickets, picksInMemoCount } = sheet;
  const dates = [...new Set(tickets.map((ticket) => ticket.date))].sort();
  return (
    <Card title={name}>
      <AppText size="figure" bold>
        {t('unit.tickets', { n: tickets.length })}
      </AppText>
      <AppText tone="secondary">
        {t('unit.range', {
          from: date(dates[0], 'numericDay'),
          to: date(dates[dates.length - 1], 'numericDay'),
        })}
      </AppText>
      {picksInMemoCount > 0 && (
        <Notice
          icon="information-circle-outline"
          text={t('restore.picksInMemo', { n: picksInMemoCount })}
        />
      )}
    </Card>
  );
});
