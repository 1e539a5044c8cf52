import { z } from 'zod';
import type { IsoDate } from '../dates';
import { memoField, payoutField, stakeField } from '../fields';
import { ticketsIn, type Ledger, type Tickets } from '../ledger';
import { isProblem, totalLines, type LineProblem, type LineTotals } from '../lines';
import { groupBy } from '../lists';
import { settleAsRefund, settleByTotal } from '../settle';
import { BLANK_PURCHASE, type Purchase, type TicketEntry, type Wager } from '../ticket';

export type Details = Omit<
  Purchase,
  'date' | 'memo' | 'stakeYen' | 'combinationCount' | keyof Wager
>;

/** A ticket as the form holds it, with its amounts as typed. */
export interface TicketDraft extends Details, Wager {
  /** Blank when a screenshot did not give one. */
  date: IsoDate;
  memo: string;
  stake: string;
  payout: string;
  refunded: boolean;
}

/** The sums of a wager's lines or what is wrong with them, and null when it has none. */
export const totalWager = ({
  betType,
  fieldSize,
  lines,
}: Wager): LineTotals | LineProblem | null =>
  betType && lines.length > 0 ? totalLines(lines, { betType, fieldSize }) : null;

const typedFields = z.object({
  date: z.iso.date('required'),
  memo: memoField,
  stake: stakeField.nullable(),
  payout: payoutField,
});

export const ticketDraftSchema = z
  .custom<TicketDraft>()
  .transform((draft, context): TicketEntry => {
    const { stake, payout, refunded, ...purchase } = draft;
    const totals = totalWager(draft);
    const typed = typedFields.safeParse({
      ...draft,
      stake: totals ? null : stake,
      payout: refunded ? '' : payout,
    });
    typed.error?.issues.forEach(({ message, path }) =>
      context.addIssue({ code: 'custom', message, path }),
    );
    if (totals && isProblem(totals)) {
      context.addIssue({ code: 'custom', message: totals.code, path: ['lines'] });
      return z.NEVER;
    }
    if (!typed.success) return z.NEVER;

    const amounts = totals ?? { combinationCount: 0, stakeYen: typed.data.stake ?? 0 };
    const settlement = refunded
      ? settleAsRefund(amounts.stakeYen)
      : settleByTotal(typed.data.payout);
    return { ...purchase, ...amounts, ...settlement };
  });

export const blankDraft = (date: IsoDate): TicketDraft =>
  draftOf({ ...BLANK_PURCHASE, date, stakeYen: 0, ...settleByTotal(null) });

export function draftOf(entry: TicketEntry): TicketDraft {
  const { date, venueId, raceNo, session, grade, raceClass, fieldSize, meetDay } = entry;
  const { betType, lines, anchorPosition, siteId, isAir, memo } = entry;
  return {
    ...{ date, venueId, raceNo, session, grade, raceClass, fieldSize, meetDay },
    ...{ betType, lines, anchorPosition, siteId, isAir, memo },
    stake: String(entry.stakeYen || ''),
    payout: entry.status === 'settled' ? String(entry.payoutYen) : '',
    refunded: entry.status === 'refunded',
  };
}

export type Meet = Pick<Purchase, 'session' | 'grade' | 'meetDay'>;

/** The venues bet on that day, each with the latest that was entered about its meet. */
export function meetsOn(tickets: Tickets, date: IsoDate): Map<string, Meet> {
  const meets = new Map<string, Meet>();
  const sameDay = date ? ticketsIn(tickets, date) : [];
  for (const [venueId, atVenue] of groupBy(sameDay, (ticket) => ticket.venueId)) {
    const latest = <K extends keyof Meet>(field: K): Meet[K] | null =>
      atVenue.findLast((ticket) => ticket[field] !== null)?.[field] ?? null;
    if (venueId)
      meets.set(venueId, {
        session: latest('session'),
        grade: latest('grade'),
        meetDay: latest('meetDay'),
      });
  }
  return meets;
}

export type Place = Pick<Purchase, 'date' | 'venueId'>;

/**
 * Moves a draft to another day or venue. A known meet brings its own details. Those that came
 * from the meet being left go with it, and those typed by hand stay.
 */
export function movedTo(place: Partial<Place>, draft: TicketDraft, tickets: Tickets): Place & Meet {
  const meetAt = ({ date, venueId }: Place): Meet | undefined =>
    venueId ? meetsOn(tickets, date).get(venueId) : undefined;
  const to = { date: draft.date, venueId: draft.venueId, ...place };
  const left = meetAt(draft);
  const reached = meetAt(to);
  return {
    ...to,
    session: reached?.session ?? draft.session,
    grade: reached?.grade ?? (draft.grade === left?.grade ? null : draft.grade),
    meetDay: reached?.meetDay ?? (draft.meetDay === left?.meetDay ? null : draft.meetDay),
  };
}

export function nextDraft(
  { settings, sites, tickets }: Ledger,
  date: IsoDate,
  isAir: boolean,
): TicketDraft {
  const { lastEntry } = settings;
  const siteId = sites.find(({ id, removed }) => id === lastEntry.siteId && !removed)?.id ?? null;
  const draft = { ...blankDraft(date), ...lastEntry, siteId, isAir };
  return { ...draft, ...movedTo({}, draft, tickets) };
}

/** The same bet again, not yet settled. */
export const copiedDraft = (entry: TicketEntry): TicketDraft =>
  draftOf({ ...entry, ...settleByTotal(null) });
