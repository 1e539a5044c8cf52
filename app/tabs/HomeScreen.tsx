import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TotalsCard } from '@/components/history/TotalsCard';
import { BudgetCard } from '@/components/home/BudgetCard';
import { FirstSteps } from '@/components/home/FirstSteps';
import { HomeActions } from '@/components/home/HomeActions';
import { MonthFigure } from '@/components/home/MonthFigure';
import { PendingCard } from '@/components/home/PendingCard';
import { Body } from '@/components/ui/Body';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { Wordmark } from '@/components/ui/Wordmark';
import { monthOf } from '@/domain/dates';
import { pendingTickets } from '@/domain/reports/selection';
import { dailyTotals } from '@/domain/reports/timeline';
import { spending, totalsOf } from '@/domain/reports/totals';
import { useIsAir, useLedger, useToday } from '@/hooks/useScreenState';
import { useWording } from '@/hooks/useWording';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { t } = useWording();
  const ledger = useLedger();
  const isAir = useIsAir();
  const today = useToday();
  const { tickets, settings } = ledger;
  const month = { period: monthOf(today), isAir };
  const totals = totalsOf(tickets, month);
  const realTotals = isAir ? totalsOf(tickets, { ...month, isAir: false }) : totals;
  const pending = useMemo(() => pendingTickets(tickets, isAir), [tickets, isAir]);
  return (
    <Screen>
      <TabHeader title={<Wordmark />}>
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          style={styles.settings}
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
      <Body>
        <MonthFigure days={dailyTotals(tickets, month)} today={today} isAir={isAir} />
        <HomeActions oldestPending={pending[0]} />
        <TotalsCard totals={totals} />
        {tickets.length === 0 && <FirstSteps ledger={ledger} />}
        <BudgetCard spentYen={spending(realTotals)} budgetYen={settings.monthlyBudgetYen} />
        {pending.length > 0 && <PendingCard tickets={pending} today={today} />}
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({ settings: { marginRight: -10 } });
