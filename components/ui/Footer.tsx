import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, LAYOUT } from '@/constants/theme';
import { Caption } from './Caption';
import { ErrorText } from './ErrorText';
import { Row } from './Row';

interface Props {
  /** What stands in the way of the main action. */
  error?: string | null;
  summary?: { label: string; figure: ReactNode };
  children: ReactNode;
}

/** Fixes a screen's main action at the bottom. */
export function Footer({ error, summary, children }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: LAYOUT.gap + bottom }]}>
      <ErrorText message={error} />
      <Row wrap>
        {summary && (
          <View role="status" style={styles.summary}>
            <Caption>{summary.label}</Caption>
            {summary.figure}
          </View>
        )}
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: LAYOUT.gutter,
    paddingTop: LAYOUT.gap,
    gap: 6,
    backgroundColor: COLORS.card,
  },
  summary: { flexGrow: 1, minWidth: 110 },
});
