import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from '@/components/ui/Caption';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { LAYOUT } from '@/constants/theme';
import type { Sorting } from '@/domain/reports/breakdown';
import { useWording } from '@/hooks/useWording';

const COLUMNS = ['count', 'returnRate', 'profit'] as const;
const ICONS = {
  unsorted: 'swap-vertical',
  descending: 'arrow-down',
  ascending: 'arrow-up',
} as const;

interface Props {
  sorting: Sorting | null;
  profitWidth: number;
  onChange: (sorting: Sorting | null) => void;
}

/** Tapping a column sorts it high to low, then low to high, then not at all. */
export function SortHeader({ sorting, profitWidth, onChange }: Props): ReactElement {
  const { t } = useWording();
  return (
    <Row style={styles.header}>
      {COLUMNS.map((by) => {
        const direction =
          sorting?.by !== by ? 'unsorted' : sorting.descending ? 'descending' : 'ascending';
        const column = t(`analysis.column.${by}`);
        return (
          <Touchable
            key={by}
            aria-label={t(`analysis.sort.${direction}`, { column })}
            style={[
              styles.column,
              by === 'count' && styles.first,
              by === 'profit' && { minWidth: Math.max(profitWidth, LAYOUT.touchTarget) },
            ]}
            onPress={() =>
              onChange(
                direction === 'ascending' ? null : { by, descending: direction === 'unsorted' },
              )
            }
          >
            <Caption bold={direction !== 'unsorted'}>{column}</Caption>
            <Icon name={ICONS[direction]} size={12} tone="secondary" />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, marginTop: -10 },
  column: { minWidth: LAYOUT.touchTarget, justifyContent: 'flex-end', gap: 2 },
  first: { flex: 1, justifyContent: 'flex-start' },
});
