import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRADIENT, LAYOUT } from '@/constants/theme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The gradient behind every screen, with a centred column in a wide window. */
export const Backdrop = ({ children }: PropsWithChildren): ReactElement => (
  <LinearGradient colors={GRADIENT} start={TOP_LEFT} end={BOTTOM_RIGHT} style={styles.gradient}>
    <View style={styles.column}>{children}</View>
  </LinearGradient>
);

const styles = StyleSheet.create({
  gradient: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: LAYOUT.maxWidth, alignSelf: 'center' },
});
