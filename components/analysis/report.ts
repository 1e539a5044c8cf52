import type { ReportSource } from '@/domain/reports/dimensions';
import type { Scope } from '@/domain/reports/totals';

/** What every report is drawn from. */
export interface ReportProps extends Scope {
  source: ReportSource;
}
