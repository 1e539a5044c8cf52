import type { ReactElement } from 'react';
import { LockedTile } from '@/components/plan/LockedTile';
import type { DimensionId } from '@/domain/reports/dimensions';
import { useIsPaid } from '@/hooks/useIsPaid';
import { useWording } from '@/hooks/useWording';
import { BreakdownCard } from './BreakdownCard';
import { MatrixCard } from './MatrixCard';
import { RebateCard } from './RebateCard';
import type { ReportProps } from './report';

export type PaidReportId = Exclude<DimensionId, 'betType'> | 'matrix' | 'rebates';

/** The one gate to the paid reports. Behind its lock nothing is mounted, so nothing is computed. */
export function PaidReport({ id, ...report }: ReportProps & { id: PaidReportId }): ReactElement {
  const { t } = useWording();
  if (!useIsPaid())
    return <LockedTile title={t(`report.${id}.title`)} teaser={t(`report.${id}.teaser`)} />;
  if (id === 'matrix') return <MatrixCard {...report} />;
  if (id === 'rebates') return <RebateCard {...report} />;
  return <BreakdownCard dimension={id} {...report} />;
}
