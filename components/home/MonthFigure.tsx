import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Sparkline } from '@/components/charts/Sparkline';
import { Caption } from '@/components/ui/Caption';
import { ProfitText } from '@/components/ui/ProfitText';
import { Row } from '@/components/ui/Row';
import { LAYOUT } from '@/constants/theme';
import type { IsoDate } from '@/domain/dates';
import { cumulativeProfit, type DailyTotals } from '@/domain/reports/timeline';
import { noTotals, profit } from '@/domain/reports/totals';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useWording } from '@/hooks/useWording';
import { figureWidth } from '@/utils/figureWidth';
import { signedYen } from '@/utils/format';

const LINE_WIDTH = { least: 50, most: 140 };

interface Props {
  days: DailyTotals;
  today: IsoDate;
  isAir: boolean;
}

export function MonthFigure({ days, today, isAir }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const points = cumulativeProfit(days);
  const profitYen = points.at(-1)?.profitYen ?? 0;
  const label = t(isAir ? 'home.airMonthProfit' : 'home.monthProfit', {
    month: wording.date(today, 'monthName'),
  });
  const roomForLine =
    useCardWidth() + LAYOUT.cardPadding - figureWidth(signedYen(profitYen), 'hero');
  return (
    <Row spread wrap>
      <View role="group" aria-label={`${label} ${signedYen(profitYen)}`}>
        <Caption>{label}</Caption>
        <ProfitText size="hero" allowFontScaling={false} profitYen={profitYen} />
        <Caption>
          {t('common.today')} <ProfitText profitYen={profit(days.get(today) ?? noTotals())} />
        </Caption>
      </View>
      {points.length > 0 && roomForLine >= LINE_WIDTH.least && (
        <Sparkline
          label={t('home.monthSoFar')}
          points={points}
          width={Math.min(roomForLine, LINE_WIDTH.most)}
        />
      )}
    </Row>
  );
}
