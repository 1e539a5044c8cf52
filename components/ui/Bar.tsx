import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '@/constants/theme';

interface Props {
  /** From 0 to 1. */
  share: number;
  color?: string;
  /** Left out where the figure stands beside the bar. */
  label?: string;
}

export function Bar({ share, color = COLORS.white, label }: Props): ReactElement {
  const percent = Math.min(100, Math.round(share * 100));
  const meaning =
    label &&
    ({
      accessible: true,
      role: 'progressbar',
      'aria-label': label,
      'aria-valuemin': 0,
      'aria-valuemax': 100,
      'aria-valuenow': percent,
    } as const);
  return (
    <View style={styles.track} {...meaning}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, backgroundColor: COLORS.strongGlass },
  fill: { height: 8, borderRadius: 4 },
});
