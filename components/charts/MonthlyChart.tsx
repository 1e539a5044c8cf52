import { useState, type ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { Stepper } from '@/components/ui/Stepper';
import { COLORS } from '@/constants/theme';
import type { ProfitPoint } from '@/domain/reports/timeline';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useWording } from '@/hooks/useWording';
import { fillOf } from '@/utils/colors';
import { ChartFrame } from './ChartFrame';
import { MARGIN, profitScale } from './plot';
import { Readout } from './Readout';

const HEIGHT = 140;
const MONTHS_A_PAGE = 12;
const WIDEST_BAR = 28;
const LABEL_WIDTH = 34;

/** Takes at least one month, and shows a year of them at a time. */
export function MonthlyChart({ months }: { months: readonly ProfitPoint[] }): ReactElement {
  const wording = useWording();
  const width = useCardWidth();
  const [touchX, setTouchX] = useState(width);
  const [wantedPage, setWantedPage] = useState(0);

  const earliestPage = Math.ceil(months.length / MONTHS_A_PAGE) - 1;
  const page = Math.min(wantedPage, earliestPage);
  const shown = months.slice(0, months.length - page * MONTHS_A_PAGE).slice(-MONTHS_A_PAGE);
  const last = shown.length - 1;

  const band = (width - MARGIN.left - MARGIN.right) / shown.length;
  const barWidth = Math.min(WIDEST_BAR, band * 0.7);
  const middleOf = (i: number): number => MARGIN.left + (i + 0.5) * band;
  const y = profitScale(
    shown.map(({ profitYen }) => profitYen),
    MARGIN.top,
    HEIGHT - MARGIN.bottom,
  );
  const xLabels = shown.flatMap(({ period }, i) =>
    (last - i) % Math.ceil(LABEL_WIDTH / band) === 0
      ? { x: middleOf(i), text: wording.date(period, 'shortMonth'), anchor: 'middle' as const }
      : [],
  );

  const touched = Math.max(0, Math.min(last, Math.floor((touchX - MARGIN.left) / band)));
  const title = wording.t('analysis.monthly');
  const monthLabel = (i: number): string => wording.date(shown[i].period, 'numericMonth');
  return (
    <Card
      title={title}
      aside={<Readout when={monthLabel(touched)} profitYen={shown[touched].profitYen} />}
    >
      <ChartFrame
        label={title}
        width={width}
        height={HEIGHT}
        y={y}
        xLabels={xLabels}
        onTouch={setTouchX}
      >
        {shown.map(({ period, profitYen }, i) => (
          <Rect
            key={period}
            x={middleOf(i) - barWidth / 2}
            y={Math.min(y(0), y(profitYen))}
            width={barWidth}
            height={profitYen === 0 ? 0 : Math.max(2, Math.abs(y(profitYen) - y(0)))}
            rx={3}
            fill={fillOf(profitYen)}
            stroke={i === touched ? COLORS.white : 'none'}
          />
        ))}
      </ChartFrame>
      {earliestPage > 0 && (
        <Stepper
          isFirst={page === earliestPage}
          isLast={page === 0}
          onStep={(step) => setWantedPage(page - step)}
        >
          <Caption>
            {wording.t('unit.range', { from: monthLabel(0), to: monthLabel(last) })}
          </Caption>
        </Stepper>
      )}
    </Card>
  );
}
