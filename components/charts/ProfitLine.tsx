import { area, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { COLORS } from '@/constants/theme';

interface Props {
  points: [x: number, y: number][];
  zeroY: number;
}

export const ProfitLine = ({ points, zeroY }: Props): ReactElement => (
  <>
    <Path d={area().y0(zeroY)(points) ?? ''} fill={COLORS.glass} />
    <Path
      d={line()(points) ?? ''}
      fill="none"
      stroke={COLORS.white}
      strokeWidth={2}
      strokeLinejoin="round"
      strokeLinecap="round"
    />
  </>
);
