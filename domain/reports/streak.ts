import type { Period } from '../dates';
import { spanOf, type Tickets } from '../ledger';
import type { Ticket } from '../ticket';

/** A hit that pays less than its stake loses too. */
const isLosing = (ticket: Ticket): boolean => (ticket.payoutYen ?? 0) < ticket.stakeYen;

function lossesBefore(tickets: Tickets, index: number): number {
  let losses = 0;
  for (let i = index - 1; i >= 0; i--) {
    if (tickets[i].isAir || tickets[i].status !== 'settled') continue;
    if (!isLosing(tickets[i])) break;
    losses++;
  }
  return losses;
}

/**
 * Called with each real ticket of the period in order, the counter gives the losses in a row
 * just before it. A streak that began before the period carries on into it.
 */
export function lossCounter(tickets: Tickets, period: Period): (ticket: Ticket) => number {
  let losses = lossesBefore(tickets, spanOf(tickets, period)[0]);
  return (ticket) => {
    const before = losses;
    if (ticket.status === 'settled') losses = isLosing(ticket) ? losses + 1 : 0;
    return before;
  };
}
