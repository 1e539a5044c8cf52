import type { StackScreenProps } from '@react-navigation/stack';
import type { TicketDraft } from '@/domain/entry/ticketDraft';
import type { IsoDate } from '@/domain/dates';
import type { TicketRef } from '@/domain/ledger';
import type { Condition } from '@/domain/reports/selection';
import type { Scope } from '@/domain/reports/totals';
import type { SafetyCopy } from '@/domain/safetyCopies';
import type { ImportRow } from '@/domain/scan/importRow';
import type { Ticket, Wager } from '@/domain/ticket';

export type Routes = {
  Main: undefined;
  QuickAdd: { date?: IsoDate; copy?: TicketDraft } | undefined;
  EditTicket: { ticket: Ticket };
  Combinations: Wager;
  /** With `savedAs`, the ticket is an unsaved edit of that one, and is saved with its result. */
  Result: { ticket: Ticket; savedAs?: TicketRef };
  Tickets: { scope: Scope; conditions: Condition[] };
  Import: undefined;
  ImportRow: Pick<ImportRow, 'draft' | 'flagged' | 'readLines'>;
  Settings: undefined;
  Sites: undefined;
  Backup: undefined;
  Restore: { copy: SafetyCopy } | undefined;
  Plan: undefined;
  Help: undefined;
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library takes its route types
    interface RootParamList extends Routes {}
  }
}
