import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TextSize } from '@/constants/theme';
import { AppText } from './AppText';

export const Wordmark = ({ size }: { size?: TextSize }): ReactElement => (
  <AppText role="heading" size={size} bold style={styles.wordmark}>
    RINCHO 輪帳
  </AppText>
);

const styles = StyleSheet.create({ wordmark: { letterSpacing: 1.5 } });
