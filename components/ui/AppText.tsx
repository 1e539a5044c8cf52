import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  FONTS,
  MAX_FONT_SCALE,
  TEXT_SIZES,
  TONES,
  type TextSize,
  type Tone,
} from '@/constants/theme';

export interface AppTextProps extends TextProps {
  size?: TextSize;
  tone?: Tone;
  bold?: boolean;
  centered?: boolean;
}

export function AppText({
  size = 'body',
  tone = 'primary',
  bold,
  centered,
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.wrapping,
        sizes[size],
        tones[tone],
        bold ? styles.bold : styles.regular,
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const sizes = StyleSheet.create(TEXT_SIZES);

const tones = StyleSheet.create(
  Object.fromEntries(Object.entries(TONES).map(([tone, color]) => [tone, { color }])),
);

const styles = StyleSheet.create({
  wrapping: { flexShrink: 1, minWidth: 0 },
  regular: { fontFamily: FONTS.regular },
  bold: { fontFamily: FONTS.bold },
  centered: { textAlign: 'center' },
});
