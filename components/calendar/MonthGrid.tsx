import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '@/components/ui/Caption';
import { weeksOf, type IsoDate, type IsoMonth } from '@/domain/dates';
import type { DailyTotals } from '@/domain/reports/timeline';
import { profit } from '@/domain/reports/totals';
import { useWording } from '@/hooks/useWording';
import { DayCell } from './DayCell';

interface Props {
  month: IsoMonth;
  selected: IsoDate | null;
  today: IsoDate;
  /** Left out where the grid only picks a date. */
  days?: DailyTotals;
  onSelect: (date: IsoDate) => void;
}

export function MonthGrid({ month, selected, today, days, onSelect }: Props): ReactElement {
  const wording = useWording();
  const weeks = useMemo(() => weeksOf(month), [month]);
  const largestSwing = Math.max(
    1,
    ...Array.from(days?.values() ?? [], (totals) => Math.abs(profit(totals))),
  );
  const [, fullWeek] = weeks;
  return (
    <View style={styles.grid}>
      <View style={styles.week}>
        {fullWeek.map((date) => (
          <Caption key={date} centered style={styles.slot}>
            {date && wording.date(date, 'weekday')}
          </Caption>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((date, weekday) =>
            date ? (
              <DayCell
                key={weekday}
                date={date}
                totals={days && (days.get(date) ?? null)}
                largestSwing={largestSwing}
                isSelected={date === selected}
                isToday={date === today}
                onSelect={onSelect}
              />
            ) : (
              <View key={weekday} style={styles.slot} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 3 },
  week: { flexDirection: 'row', gap: 3 },
  slot: { flex: 1 },
});
