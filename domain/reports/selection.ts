import { ticketsIn, type Tickets } from '../ledger';
import { inRaceOrder } from '../ticket';
import { DIMENSIONS, type DimensionId, type Key } from './dimensions';
import type { Scope } from './totals';

export interface Condition {
  dimension: DimensionId;
  key: Key;
}

/** The tickets behind a row or a cell, in ledger order. */
export function selectTickets(
  tickets: Tickets,
  { period, isAir }: Scope,
  conditions: readonly Condition[] = [],
): Tickets {
  const readers = conditions.map(({ dimension }) => DIMENSIONS[dimension].reader(tickets, period));
  return ticketsIn(tickets, period).filter((ticket) => {
    if (ticket.isAir !== isAir) return false;
    // No early exit: a streak's reader must see every ticket.
    let matches = true;
    for (let i = 0; i < readers.length; i++)
      if (readers[i](ticket) !== conditions[i].key) matches = false;
    return matches;
  });
}

/** The oldest race first. */
export const pendingTickets = (tickets: Tickets, isAir: boolean): Tickets =>
  tickets.filter((ticket) => ticket.payoutYen === null && ticket.isAir === isAir).sort(inRaceOrder);
