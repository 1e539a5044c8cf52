import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Bar } from '@/components/ui/Bar';
import { Caption } from '@/components/ui/Caption';
import { ProfitText } from '@/components/ui/ProfitText';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS } from '@/constants/theme';
import { BREAK_EVEN } from '@/domain/money';
import type { BreakdownRow } from '@/domain/reports/breakdown';
import type { Key } from '@/domain/reports/dimensions';
import { decidedProfit, profit, returnRate } from '@/domain/reports/totals';
import { useWording } from '@/hooks/useWording';
import { fillOf } from '@/utils/colors';
import { percent } from '@/utils/format';
import { countLabel } from '@/utils/labels';

export const NAME_WIDTH = 100;
export const BAR_WIDTH = 52;

interface Props {
  row: BreakdownRow;
  name: string;
  note?: string;
  rateWidth: number;
  profitWidth: number;
  withBar: boolean;
  onOpen: (key: Key) => void;
}

export const BreakdownLine = memo(function BreakdownLine({
  row,
  name,
  note,
  rateWidth,
  profitWidth,
  withBar,
  onOpen,
}: Props): ReactElement {
  const wording = useWording();
  const { key, totals } = row;
  const rate = returnRate(totals);
  return (
    <Touchable style={styles.line} onPress={() => onOpen(key)}>
      <View style={styles.name}>
        <AppText>{name}</AppText>
        <Caption>{countLabel(totals, wording)}</Caption>
        {note !== undefined && <Caption style={styles.note}>{note}</Caption>}
      </View>
      {withBar && rate !== null && (
        <View style={styles.bar}>
          <Bar share={rate / (2 * BREAK_EVEN)} color={fillOf(profit(totals))} />
          <View style={styles.breakEven} />
        </View>
      )}
      <View style={styles.figures}>
        <AppText bold style={[styles.figure, { minWidth: rateWidth }]}>
          {percent(rate)}
        </AppText>
        <ProfitText
          profitYen={decidedProfit(totals)}
          style={[styles.figure, { minWidth: profitWidth }]}
        />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  line: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
    rowGap: 0,
    paddingVertical: 4,
    borderTopWidth: 1,
    borderTopColor: COLORS.glass,
  },
  name: {
    flexGrow: 1,
    flexBasis: NAME_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 5,
  },
  note: { width: '100%' },
  bar: { width: BAR_WIDTH },
  breakEven: {
    position: 'absolute',
    left: '50%',
    top: -3,
    bottom: -3,
    width: 1,
    backgroundColor: COLORS.white,
  },
  figures: { flexDirection: 'row', gap: 6 },
  figure: { textAlign: 'right' },
});
