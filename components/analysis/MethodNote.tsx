import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from '@/components/ui/Caption';
import { FEW_TICKETS, hasFewTickets, type Totals } from '@/domain/reports/totals';
import { useWording } from '@/hooks/useWording';
import { joinPresent } from '@/utils/labels';

interface Props {
  method: string;
  /** The report's rows or cells. */
  totals: readonly Totals[];
}

/** Says how a report is counted, and what its mark for few tickets means. */
export function MethodNote({ method, totals }: Props): ReactElement | null {
  const { t } = useWording();
  const text = joinPresent(
    [method, totals.some(hasFewTickets) && t('analysis.fewNote', { n: FEW_TICKETS })],
    '\n',
  );
  return text ? <Caption style={styles.note}>{text}</Caption> : null;
}

const styles = StyleSheet.create({ note: { paddingTop: 6, paddingBottom: 10 } });
