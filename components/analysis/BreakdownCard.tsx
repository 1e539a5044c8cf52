import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { LAYOUT } from '@/constants/theme';
import { breakdown, sortRows, type Sorting } from '@/domain/reports/breakdown';
import { scopeFor, type DimensionId, type Key } from '@/domain/reports/dimensions';
import { averageStake, profit, returnRate, ticketCount } from '@/domain/reports/totals';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useGradually } from '@/hooks/useGradually';
import { useWording } from '@/hooks/useWording';
import { figureWidth } from '@/utils/figureWidth';
import { percent, signedYen, yen } from '@/utils/format';
import { keyLabel } from '@/utils/labels';
import { BAR_WIDTH, BreakdownLine, NAME_WIDTH } from './BreakdownLine';
import { MethodNote } from './MethodNote';
import type { ReportProps } from './report';
import { SortHeader } from './SortHeader';

const COLUMN_GAP = 4;
const ROWS_IN_SIGHT = 12;
const MOST_TICKETS_FIRST: Sorting = { by: 'count', descending: true };

const widthOf = (figures: readonly string[]): number =>
  Math.max(0, ...figures.map((figure) => figureWidth(figure, 'body'))) + COLUMN_GAP;

interface Props extends ReportProps {
  dimension: DimensionId;
  title?: string;
  /** Shows only this many of the rows with most tickets. */
  top?: number;
}

export const BreakdownCard = memo(function BreakdownCard({
  source,
  period,
  isAir,
  dimension,
  title,
  top,
}: Props): ReactElement {
  const navigation = useNavigation();
  const wording = useWording();
  const { t } = wording;
  const [sorting, setSorting] = useState(dimension === 'venue' ? MOST_TICKETS_FIRST : null);
  const scope = useMemo(() => scopeFor([dimension], { period, isAir }), [dimension, period, isAir]);
  const allRows = useMemo(() => breakdown(source, scope, dimension), [source, scope, dimension]);
  const openRow = useCallback(
    (key: Key) => navigation.navigate('Tickets', { scope, conditions: [{ dimension, key }] }),
    [navigation, scope, dimension],
  );

  const sorted = sorting ? sortRows(allRows, sorting) : allRows;
  const rows = top ? sorted.filter(({ totals }) => ticketCount(totals) > 0).slice(0, top) : sorted;
  const rateWidth = widthOf(rows.map(({ totals }) => percent(returnRate(totals))));
  const profitWidth = widthOf(rows.map(({ totals }) => signedYen(profit(totals))));
  const withBar =
    useCardWidth() - rateWidth - profitWidth >= NAME_WIDTH + BAR_WIDTH + 2 * LAYOUT.gap;
  return (
    <Card list title={title ?? t(`report.${dimension}.title`)}>
      {!top && <SortHeader sorting={sorting} profitWidth={profitWidth} onChange={setSorting} />}
      {useGradually(rows, ROWS_IN_SIGHT).map((row) => (
        <BreakdownLine
          key={String(row.key)}
          row={row}
          name={keyLabel(dimension, row.key, wording, source.sites)}
          note={
            dimension === 'streak'
              ? t('analysis.averageStake', { amount: yen(averageStake(row.totals)) })
              : undefined
          }
          {...{ rateWidth, profitWidth, withBar }}
          onOpen={openRow}
        />
      ))}
      <MethodNote
        method={top ? '' : t(`report.${dimension}.method`)}
        totals={rows.map(({ totals }) => totals)}
      />
    </Card>
  );
});
