import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { ProfitPoint } from '@/domain/reports/timeline';
import { profitScale } from './plot';
import { ProfitLine } from './ProfitLine';
import { ZeroLine } from './ZeroLine';

const HEIGHT = 56;
const INSET = 2;

interface Props {
  label: string;
  points: readonly ProfitPoint[];
  width: number;
}

export function Sparkline({ label, points, width }: Props): ReactElement {
  const amounts = [0, ...points.map(({ profitYen }) => profitYen)];
  const x = scaleLinear([0, points.length], [INSET, width - INSET]);
  const y = profitScale(amounts, INSET, HEIGHT - INSET);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={width} height={HEIGHT}>
        <ZeroLine from={0} to={width} y={y(0)} />
        <ProfitLine points={amounts.map((amount, i) => [x(i), y(amount)])} zeroY={y(0)} />
      </Svg>
    </View>
  );
}
