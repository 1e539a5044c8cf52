import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '@/constants/theme';

export const Divider = (): ReactElement => <View style={styles.line} />;

const styles = StyleSheet.create({ line: { height: 1, backgroundColor: COLORS.glass } });
