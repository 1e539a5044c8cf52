import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TONES, type Tone } from '@/constants/theme';
import { AppText } from './AppText';

export const Tag = ({ label, tone }: { label: string; tone: Tone }): ReactElement => (
  <AppText size="caption" tone={tone} style={[styles.tag, { borderColor: TONES[tone] }]}>
    {label}
  </AppText>
);

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 6, borderWidth: 1, borderRadius: 4 },
});
