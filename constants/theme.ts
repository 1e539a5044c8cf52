export const GRADIENT = ['#161638', '#714F60', '#B85B44'] as const;

export const COLORS = {
  night: GRADIENT[0],
  card: 'rgba(22,22,56,0.62)',
  glass: 'rgba(255,255,255,0.1)',
  strongGlass: 'rgba(255,255,255,0.2)',
  faintGlass: 'rgba(255,255,255,0.05)',
  outline: 'rgba(255,255,255,0.3)',
  white: '#FFFFFF',
  action: '#6C5CE7',
  dialog: '#1E1E4C',
  scrim: 'rgba(0,0,0,0.7)',
  profit: '#50C878',
  loss: '#FF6347',
  warning: '#FFB74D',
};

/** Text colours. All but `primary` need a card or the dark top of the screen behind them. */
export const TONES = {
  primary: '#FFFFFF',
  secondary: '#DDDDDD',
  selected: '#312C60',
  profit: '#6FE39A',
  loss: '#FF9C88',
  warning: '#FFB74D',
};
export type Tone = keyof typeof TONES;

const DARK_DIGIT = '#111111';

/** The riders' jerseys, from bike 1. */
export const BIKE_COLORS = [
  { fill: '#FFFFFF', digit: DARK_DIGIT },
  { fill: '#111111', digit: COLORS.white },
  { fill: '#D92B2B', digit: COLORS.white },
  { fill: '#1F5FD6', digit: COLORS.white },
  { fill: '#F7D51D', digit: DARK_DIGIT },
  { fill: '#12823C', digit: COLORS.white },
  { fill: '#F58A1F', digit: DARK_DIGIT },
  { fill: '#F78FC0', digit: DARK_DIGIT },
  { fill: '#7B3FC4', digit: COLORS.white },
];

export const FONTS = { regular: 'MPLUS1p_400Regular', bold: 'MPLUS1p_700Bold' };

export const TEXT_SIZES = {
  caption: { fontSize: 12, lineHeight: 17 },
  body: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 16, lineHeight: 22 },
  title: { fontSize: 18, lineHeight: 25 },
  figure: { fontSize: 26, lineHeight: 33 },
  hero: { fontSize: 36, lineHeight: 44 },
};
export type TextSize = keyof typeof TEXT_SIZES;

/** How far the system's large-text setting may grow text. */
export const MAX_FONT_SCALE = 1.5;

export const RADII = { input: 8, card: 10, dialog: 15, chip: 22 };

export const LAYOUT = {
  gutter: 16,
  gap: 10,
  cardPadding: 15,
  touchTarget: 44,
  maxWidth: 480,
  /** Of the tab bar and of a footer, above the safe area. */
  bottomBarHeight: 68,
};
