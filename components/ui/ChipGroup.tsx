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

/** How much of a scrolling row stays in view to the left of its chosen chip. */
const SCROLL_LEAD = 100;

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
  const hasRevealed = useRef(false);
  const scrolls = layout === 'scroll';

  function revealOnce({ nativeEvent }: LayoutChangeEvent): void {
    if (!hasRevealed.current)
      scroller.current?.scrollTo({
        x: Math.max(0, nativeEvent.layout.x - SCROLL_LEAD),
        animated: false,
      });
    hasRevealed.current = true;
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
          onLayout={scrolls && option.value === value ? revealOnce : undefined}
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
