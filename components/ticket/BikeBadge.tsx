import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { BIKE_COLORS, COLORS, FONTS, MAX_FONT_SCALE, TEXT_SIZES } from '@/constants/theme';

interface Props {
  /** A bike wears its colour. A frame, and 全, come as text and have none. */
  mark: number | string;
}

export const BikeBadge = ({ mark }: Props): ReactElement => (
  <Text
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[styles.badge, typeof mark === 'number' && jerseys[mark]]}
  >
    {mark}
  </Text>
);

const jerseys = StyleSheet.create(
  Object.fromEntries(
    BIKE_COLORS.map(({ fill, digit }, i) => [i + 1, { backgroundColor: fill, color: digit }]),
  ),
);

const styles = StyleSheet.create({
  badge: {
    ...TEXT_SIZES.body,
    minWidth: 21,
    paddingHorizontal: 2,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: COLORS.outline,
    borderRadius: 5,
    backgroundColor: COLORS.glass,
    color: COLORS.white,
    fontFamily: FONTS.bold,
    textAlign: 'center',
  },
});
