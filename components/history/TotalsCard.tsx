import type { ReactElement } from 'react';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { ProfitText } from '@/components/ui/ProfitText';
import { StatTiles, type Stat } from '@/components/ui/StatTiles';
import { decidedProfit, returnRate, spending, type Totals } from '@/domain/reports/totals';
import { useWording } from '@/hooks/useWording';
import { percent, yen } from '@/utils/format';

interface Props {
  totals: Totals;
  /** With a title, the profit stands beside it. */
  title?: string;
  moreStats?: readonly Stat[];
}

export function TotalsCard({ totals, title, moreStats = [] }: Props): ReactElement {
  const { t } = useWording();
  const stats = [
    { label: t('figure.stake'), value: yen(spending(totals)) },
    { label: t('figure.payout'), value: yen(totals.payoutYen) },
    { label: t('figure.returnRate'), value: percent(returnRate(totals)) },
  ];
  return (
    <Card title={title} aside={<ProfitText size="label" profitYen={decidedProfit(totals)} />}>
      <StatTiles stats={[...stats, ...moreStats]} />
      {totals.pendingYen > 0 && (
        <Caption>{t('figure.pendingNote', { amount: yen(totals.pendingYen) })}</Caption>
      )}
    </Card>
  );
}
