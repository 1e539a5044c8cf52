import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  /** Pushes the first and the last child to the edges. */
  spread?: boolean;
  wrap?: boolean;
}

export const Row = ({ spread, wrap, style, ...props }: Props): ReactElement => (
  <View style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]} {...props} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
