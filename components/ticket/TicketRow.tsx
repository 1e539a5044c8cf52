import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { COLORS } from '@/constants/theme';
import type { Ticket } from '@/domain/ticket';
import { TicketFigure } from './TicketFigure';
import { TicketSummary } from './TicketSummary';

interface Props extends TouchableProps {
  ticket: Ticket;
  withDate?: boolean;
  tag?: ReactNode;
}

export const TicketRow = ({ ticket, withDate, tag, ...props }: Props): ReactElement => (
  <Touchable style={styles.row} {...props}>
    <TicketSummary ticket={ticket} withDate={withDate} />
    <TicketFigure entry={ticket} tag={tag} />
  </Touchable>
);

const styles = StyleSheet.create({
  row: { paddingVertical: 10, borderTopWidth: 1, borderTopColor: COLORS.glass },
});
