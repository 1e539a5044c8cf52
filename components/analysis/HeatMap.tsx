import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { LAYOUT } from '@/constants/theme';
import type { Key } from '@/domain/reports/dimensions';
import type { Matrix } from '@/domain/reports/matrix';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useGradually } from '@/hooks/useGradually';
import { useWording } from '@/hooks/useWording';
import { HeatCell } from './HeatCell';

const NAME_WIDTH = 82;
const CELL_WIDTH = { least: 57, most: 85 };
const HEADING_SIZE = 11;
const GAP = 3;
const ROWS_A_HEADING = 10;

/** Wide enough, within reason, that no heading breaks inside a word. */
function cellWidthFor(headings: readonly string[]): number {
  const ems = headings
    .flatMap((heading) => heading.split(' '))
    .map((word) => word.length * (/^[ -~]*$/.test(word) ? 0.7 : 1));
  return Math.min(
    CELL_WIDTH.most,
    Math.max(CELL_WIDTH.least, Math.max(...ems) * HEADING_SIZE + GAP),
  );
}

interface Props {
  matrix: Matrix;
  rowName: (key: Key) => string;
  columnName: (key: Key) => string;
  onOpen: (row: Key, column: Key) => void;
}

/** Pages through columns that do not fit, since a sideways scroll would fight the swipe between tabs. */
export function HeatMap({ matrix, rowName, columnName, onOpen }: Props): ReactElement {
  const { t } = useWording();
  const [wantedPage, setWantedPage] = useState(0);
  const rows = useGradually(matrix.rows, ROWS_A_HEADING);
  const total = matrix.columns.length;
  const cellWidth = cellWidthFor(matrix.columns.map(columnName));
  const pageCount = Math.ceil(total / Math.floor((useCardWidth() - NAME_WIDTH) / cellWidth));
  const page = Math.min(wantedPage, pageCount - 1);
  const first = Math.ceil((page * total) / pageCount);
  const columns = matrix.columns
    .slice(first, Math.ceil(((page + 1) * total) / pageCount))
    .map((key) => ({ key, name: columnName(key) }));
  return (
    <View style={styles.map}>
      {pageCount > 1 && (
        <Stepper
          isFirst={page === 0}
          isLast={page === pageCount - 1}
          onStep={(step) => setWantedPage(page + step)}
        >
          <Caption>
            {t('analysis.columnsShown', { from: first + 1, to: first + columns.length, total })}
          </Caption>
        </Stepper>
      )}
      {rows.map(({ key, cells }, i) => (
        <Fragment key={String(key)}>
          {i % ROWS_A_HEADING === 0 && (
            <Row style={styles.heading}>
              {columns.map(({ name }) => (
                <Caption key={name} centered style={styles.columnName}>
                  {name}
                </Caption>
              ))}
            </Row>
          )}
          <Row style={styles.row}>
            <AppText size="caption" style={styles.rowName}>
              {rowName(key)}
            </AppText>
            {columns.map((column, j) => (
              <HeatCell
                key={column.name}
                name={`${rowName(key)} × ${column.name}`}
                totals={cells[first + j]}
                onPress={() => onOpen(key, column.key)}
              />
            ))}
          </Row>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { gap: GAP },
  heading: { gap: GAP, paddingLeft: NAME_WIDTH + GAP, paddingTop: 4, alignItems: 'flex-end' },
  row: { gap: GAP, minHeight: LAYOUT.touchTarget },
  rowName: { width: NAME_WIDTH },
  columnName: { flex: 1, fontSize: HEADING_SIZE, lineHeight: 14 },
});
