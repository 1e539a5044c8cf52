import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '@/constants/theme';
import { useCardWidth } from '@/hooks/useCardWidth';
import { figureWidth } from '@/utils/figureWidth';
import { AppText } from './AppText';
import { Caption } from './Caption';
import { Row } from './Row';

const PADDING = 8;
const GAP = 6;

export interface Stat {
  label: string;
  value: string;
}

/** Three to a row, and fewer where the figures are long. */
export function StatTiles({ stats }: { stats: readonly Stat[] }): ReactElement {
  const room = (useCardWidth() - 2 * GAP) / 3 - 2 * PADDING;
  const size = stats.every(({ value }) => figureWidth(value, 'label') <= room) ? 'label' : 'body';
  return (
    <Row wrap style={styles.tiles}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={styles.tile}
        >
          <Caption>{label}</Caption>
          <AppText size={size} bold>
            {value}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch', gap: GAP },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    padding: PADDING,
    gap: 2,
    borderRadius: RADII.input,
    backgroundColor: COLORS.glass,
  },
});
