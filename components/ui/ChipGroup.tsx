import { useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Chip } from './Chip';
import { Row } from './Row';

/** How much of the next chip shows when a scrolling row opens at its chosen one. */
const PEEK = 28;

export interface Option<T> {
  value: T;
  label: string;
}

export interface ChoiceProps<T> {
  /** What is being chosen. */
  label: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
}

export interface ChipGroupProps<T> extends ChoiceProps<T> {
  /** `fill` wraps too, and stretches the chips across each row. */
  layout?: 'wrap' | 'fill' | 'scroll';
  chipStyle?: StyleProp<ViewStyle>;
}

export function ChipGroup<T>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
  chipStyle,
}: ChipGroupProps<T>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const edges = useRef<{ row?: number; chosen?: number }>({});
  const scrolls = layout === 'scroll';

  function noteEdge(
    part: 'row' | 'chosen',
    { nativeEvent: { layout: box } }: LayoutChangeEvent,
  ): void {
    if (part in edges.current) return;
    edges.current[part] = part === 'row' ? box.width : box.x + box.width;
    const { row, chosen } = edges.current;
    if (row && chosen && chosen > row)
      scroller.current?.scrollTo({ x: chosen - row + PEEK, animated: false });
  }

  const chips = (
    <Row wrap={!scrolls} role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          style={[styles[layout], chipStyle]}
          onLayout={
            scrolls && option.value === value ? (event) => noteEdge('chosen', event) : undefined
          }
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => noteEdge('row', event)}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  wrap: {},
  fill: { flexGrow: 1, paddingHorizontal: 4 },
  scroll: { paddingHorizontal: 11 },
});
