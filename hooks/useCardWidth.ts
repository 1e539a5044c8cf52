import { useWindowDimensions } from 'react-native';
import { LAYOUT } from '@/constants/theme';

export const useColumnWidth = (): number => Math.min(useWindowDimensions().width, LAYOUT.maxWidth);

/** The width inside a card, known before layout so that charts draw in the first frame. */
export const useCardWidth = (): number =>
  useColumnWidth() - 2 * (LAYOUT.gutter + LAYOUT.cardPadding);
