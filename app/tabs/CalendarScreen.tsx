import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { MonthStepper } from '@/components/calendar/MonthStepper';
import { TicketList } from '@/components/history/TicketList';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { ProfitText } from '@/components/ui/ProfitText';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { monthOf, type IsoDate, type IsoMonth } from '@/domain/dates';
import { selectTickets } from '@/domain/reports/selection';
import { dailyTotals } from '@/domain/reports/timeline';
import { decidedProfit, totalsOf } from '@/domain/reports/totals';
import { useIsAir, useLedger, useToday } from '@/hooks/useScreenState';
import { useWording } from '@/hooks/useWording';

export function CalendarScreen(): ReactElement {
  const navigation = useNavigation();
  const wording = useWording();
  const { t } = wording;
  const { tickets } = useLedger();
  const isAir = useIsAir();
  const today = useToday();
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);
  const date = chosenDate ?? today;
  const month = monthOf(date);
  const days = useMemo(
    () => dailyTotals(tickets, { period: month, isAir }),
    [tickets, month, isAir],
  );
  const ticketsOfDay = useMemo(
    () => selectTickets(tickets, { period: date, isAir }),
    [tickets, date, isAir],
  );
  const showMonth = (shown: IsoMonth): void =>
    setChosenDate(shown === monthOf(today) ? null : `${shown}-01`);

  const header = (
    <>
      <Card style={styles.grid}>
        <MonthGrid
          month={month}
          selected={date}
          today={today}
          days={days}
          onSelect={setChosenDate}
        />
        <Row spread style={styles.total}>
          <Caption>{t('home.monthProfit', { month: wording.date(month, 'monthName') })}</Caption>
          <ProfitText profitYen={decidedProfit(totalsOf(tickets, { period: month, isAir }))} />
        </Row>
      </Card>
      <Card list>
        <MenuRow
          icon="add"
          label={t('calendar.add', { day: wording.date(date, 'day') })}
          onPress={() => navigation.navigate('QuickAdd', { date })}
        />
      </Card>
    </>
  );

  return (
    <Screen>
      <TabHeader
        title={
          <View style={styles.month}>
            <MonthStepper month={month} onChange={showMonth} />
          </View>
        }
      />
      <TicketList
        tickets={ticketsOfDay}
        header={header}
        empty={
          <Card>
            <AppText tone="secondary">{t('calendar.emptyDay')}</AppText>
          </Card>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  month: { marginLeft: -12, flexShrink: 1 },
  grid: { padding: 6, paddingVertical: 10 },
  total: { paddingHorizontal: 9 },
});
