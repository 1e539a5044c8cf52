import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { TicketRow } from '@/components/ticket/TicketRow';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Tag } from '@/components/ui/Tag';
import type { IsoDate } from '@/domain/dates';
import type { Tickets } from '@/domain/ledger';
import type { Ticket } from '@/domain/ticket';
import { useWording } from '@/hooks/useWording';

const ROWS_AT_A_TIME = 12;

const PendingRow = memo(function PendingRow({
  ticket,
  today,
}: {
  ticket: Ticket;
  today: IsoDate;
}): ReactElement {
  const navigation = useNavigation();
  const { t } = useWording();
  return (
    <TicketRow
      ticket={ticket}
      withDate={ticket.date !== today}
      tag={<Tag label={t('result.enter')} tone="warning" />}
      onPress={() => navigation.navigate('Result', { ticket })}
    />
  );
});

export function PendingCard({
  tickets,
  today,
}: {
  tickets: Tickets;
  today: IsoDate;
}): ReactElement {
  const { t } = useWording();
  const [shownCount, setShownCount] = useState(ROWS_AT_A_TIME);
  return (
    <Card list title={t('home.pending', { n: tickets.length })}>
      {tickets.length > shownCount && (
        <MenuRow
          label={t('home.earlierPending')}
          trailingIcon="chevron-up"
          onPress={() => setShownCount(shownCount + ROWS_AT_A_TIME)}
        />
      )}
      {tickets.slice(-shownCount).map((ticket) => (
        <PendingRow key={ticket.id} ticket={ticket} today={today} />
      ))}
    </Card>
  );
}
