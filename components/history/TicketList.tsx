import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, LAYOUT, RADII } from '@/constants/theme';
import { yearOf } from '@/domain/dates';
import type { Tickets } from '@/domain/ledger';
import type { Yen } from '@/domain/money';
import { decidedProfit, totalsOf } from '@/domain/reports/totals';
import type { Ticket } from '@/domain/ticket';
import { useDeleteTicket } from '@/hooks/useDeleteTicket';
import { useToday } from '@/hooks/useScreenState';
import { DayHeading } from './DayHeading';
import { DeletableTicketRow, type RowActions } from './DeletableTicketRow';

interface SliceProps extends RowActions {
  ticket: Ticket;
  opensDay: boolean;
  closesDay: boolean;
  withYear: boolean;
  dayProfitYen: Yen | null;
}

/** One ticket's slice of its day's card, so that a long day is virtualised too. */
const DaySlice = memo(function DaySlice({
  opensDay,
  closesDay,
  withYear,
  dayProfitYen,
  ...row
}: SliceProps): ReactElement {
  return (
    <View style={[styles.slice, opensDay && styles.opening, closesDay && styles.closing]}>
      {opensDay && (
        <DayHeading date={row.ticket.date} withYear={withYear} profitYen={dayProfitYen} />
      )}
      <DeletableTicketRow {...row} />
    </View>
  );
});

interface Props {
  /** In ledger order, and all real or all air. */
  tickets: Tickets;
  header: ReactElement | null;
  empty: ReactElement;
}

/** Tickets by day, latest first. */
export function TicketList({ tickets, header, empty }: Props): ReactElement {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const thisYear = yearOf(useToday());
  const deleteTicket = useDeleteTicket();
  const openTicket = useCallback(
    (ticket: Ticket) => navigation.navigate('EditTicket', { ticket }),
    [navigation],
  );
  const latestFirst = useMemo(() => tickets.slice().reverse(), [tickets]);

  const renderItem: ListRenderItem<Ticket> = ({ item: ticket, index }) => {
    const { date, isAir } = ticket;
    const opensDay = latestFirst[index - 1]?.date !== date;
    return (
      <DaySlice
        ticket={ticket}
        opensDay={opensDay}
        closesDay={latestFirst[index + 1]?.date !== date}
        withYear={yearOf(date) !== thisYear}
        dayProfitYen={opensDay ? decidedProfit(totalsOf(tickets, { period: date, isAir })) : null}
        onOpen={openTicket}
        onDelete={deleteTicket}
      />
    );
  };

  return (
    <FlatList
      data={latestFirst}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      initialNumToRender={3}
      maxToRenderPerBatch={4}
      windowSize={3}
      contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: LAYOUT.gutter },
  header: { gap: LAYOUT.gap, marginBottom: LAYOUT.gap },
  slice: {
    overflow: 'hidden',
    paddingHorizontal: LAYOUT.cardPadding,
    backgroundColor: COLORS.card,
  },
  opening: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  closing: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    paddingBottom: 4,
    marginBottom: LAYOUT.gap,
  },
});
