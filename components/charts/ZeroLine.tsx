import type { ReactElement } from 'react';
import { Line } from 'react-native-svg';
import { COLORS } from '@/constants/theme';

export const ZeroLine = ({
  from,
  to,
  y,
}: {
  from: number;
  to: number;
  y: number;
}): ReactElement => (
  <Line
    x1={from}
    x2={to}
    y1={y}
    y2={y}
    stroke={COLORS.white}
    strokeOpacity={0.5}
    strokeDasharray="3 3"
  />
);
