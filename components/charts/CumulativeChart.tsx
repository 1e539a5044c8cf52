import { scaleLinear } from 'd3-scale';
import { useMemo, useState, type ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { COLORS } from '@/constants/theme';
import { yearOf } from '@/domain/dates';
import type { ProfitPoint } from '@/domain/reports/timeline';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useWording } from '@/hooks/useWording';
import { ChartFrame, type AxisLabel } from './ChartFrame';
import { MARGIN, profitScale, thinnedIndexes } from './plot';
import { ProfitLine } from './ProfitLine';
import { Readout } from './Readout';

const HEIGHT = 150;
const MOST_POINTS = 160;
const DOT_RADIUS = 4;
const FEWEST_FOR_THREE_LABELS = 8;

/** Takes at least one point. The line sets out from zero, a step before the first. */
export function CumulativeChart({ points }: { points: readonly ProfitPoint[] }): ReactElement {
  const wording = useWording();
  const width = useCardWidth();
  const [touchX, setTouchX] = useState(width);

  const { x, y, path } = useMemo(() => {
    const amounts = [0].concat(points.map(({ profitYen }) => profitYen));
    const steps = thinnedIndexes(amounts, MOST_POINTS);
    const x = scaleLinear([0, points.length], [MARGIN.left, width - MARGIN.right]).clamp(true);
    const y = profitScale(
      steps.map((step) => amounts[step]),
      MARGIN.top,
      HEIGHT - MARGIN.bottom,
    );
    return { x, y, path: steps.map((step): [number, number] => [x(step), y(amounts[step])]) };
  }, [points, width]);

  const last = points.length;
  const dateStyle =
    yearOf(points[0].period) === yearOf(points[last - 1].period) ? 'shortDay' : 'numericMonth';
  const labelAt = (step: number, anchor: AxisLabel['anchor']): AxisLabel => ({
    x: x(step),
    text: wording.date(points[step - 1].period, dateStyle),
    anchor,
  });
  const xLabels = [labelAt(last, 'end')];
  if (last > 1) xLabels.push(labelAt(1, 'start'));
  if (last >= FEWEST_FOR_THREE_LABELS) xLabels.push(labelAt(Math.ceil((last + 1) / 2), 'middle'));

  const step = Math.max(1, Math.round(x.invert(touchX)));
  const { period, profitYen } = points[step - 1];
  const title = wording.t('analysis.cumulative');
  return (
    <Card
      title={title}
      aside={<Readout when={wording.date(period, 'numericDay')} profitYen={profitYen} />}
    >
      <ChartFrame
        label={title}
        width={width}
        height={HEIGHT}
        y={y}
        xLabels={xLabels}
        onTouch={setTouchX}
      >
        <ProfitLine points={path} zeroY={y(0)} />
        <Circle cx={x(step)} cy={y(profitYen)} r={DOT_RADIUS} fill={COLORS.white} />
      </ChartFrame>
    </Card>
  );
}
