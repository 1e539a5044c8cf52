import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { TONES, type Tone } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export const Icon = ({ name, size = 20, tone = 'primary' }: Props): ReactElement => (
  <Ionicons name={name} size={size} color={TONES[tone]} aria-hidden />
);
