import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS } from '@/constants/theme';
import type { IsoDate } from '@/domain/dates';
import type { Yen } from '@/domain/money';
import { decidedProfit, type Totals } from '@/domain/reports/totals';
import { useWording } from '@/hooks/useWording';
import { heatColor } from '@/utils/colors';
import { shortAmount, signedYen } from '@/utils/format';
import { joinPresent } from '@/utils/labels';

const ONLY_PENDING = '…';

interface Props {
  date: IsoDate;
  /** Null on a day without tickets, and undefined in a grid without amounts. */
  totals: Totals | null | undefined;
  /** The month's largest profit or loss, which gets the deepest colour. */
  largestSwing: Yen;
  isSelected: boolean;
  isToday: boolean;
  onSelect: (date: IsoDate) => void;
}

export const DayCell = memo(function DayCell({
  date,
  totals,
  largestSwing,
  isSelected,
  isToday,
  onSelect,
}: Props): ReactElement {
  const wording = useWording();
  const profitYen = totals ? decidedProfit(totals) : null;
  const spoken =
    totals && (profitYen === null ? wording.words.outcome.pending : signedYen(profitYen));
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinPresent([wording.date(date, 'day'), spoken])}
      style={[
        styles.cell,
        totals !== undefined && styles.tall,
        profitYen !== null && { backgroundColor: heatColor(profitYen / largestSwing) },
      ]}
      onPress={() => onSelect(date)}
    >
      {isSelected && <View style={styles.ring} />}
      <AppText bold={isToday} style={isToday && styles.today}>
        {Number(date.slice(-2))}
      </AppText>
      {totals && (
        <AppText bold allowFontScaling={false} style={styles.amount}>
          {profitYen === null ? ONLY_PENDING : shortAmount(profitYen, wording.language)}
        </AppText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    flexDirection: 'column',
    gap: 1,
    borderRadius: 6,
    backgroundColor: COLORS.faintGlass,
  },
  tall: { minHeight: 52, justifyContent: 'flex-start', paddingTop: 5 },
  ring: { ...StyleSheet.absoluteFill, borderWidth: 2, borderColor: COLORS.white, borderRadius: 6 },
  today: { textDecorationLine: 'underline' },
  amount: { fontSize: 10, lineHeight: 15, letterSpacing: -0.2 },
});
