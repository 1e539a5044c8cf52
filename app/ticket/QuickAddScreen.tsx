import { useCallback, useState, type ReactElement } from 'react';
import { SaveButtons } from '@/components/form/SaveButtons';
import { TicketFormLayout } from '@/components/form/TicketFormLayout';
import type { IsoDate } from '@/domain/dates';
import { recordTicket } from '@/domain/edits';
import { nextDraft } from '@/domain/entry/ticketDraft';
import type { TicketEntry } from '@/domain/ticket';
import { useCommitOnce } from '@/hooks/useCommitOnce';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useStores } from '@/hooks/useStores';
import { useTicketForm } from '@/hooks/useTicketForm';
import { useWording } from '@/hooks/useWording';
import type { ScreenProps } from '../routes';

export function QuickAddScreen({ route: { params } }: ScreenProps<'QuickAdd'>): ReactElement {
  const { t } = useWording();
  const { ledger, view } = useStores();
  const [draft] = useState(() => {
    const { heldDate, today, isAir } = view.getState();
    return (
      params?.copy ?? nextDraft(ledger.getState().ledger, params?.date ?? heldDate ?? today, isAir)
    );
  });
  const form = useTicketForm(draft);
  const guard = useLeaveGuard(form.formState.isDirty);
  const commitOnce = useCommitOnce();

  const holdDate = useCallback(
    (date: IsoDate) => view.setState(({ today }) => ({ heldDate: date === today ? null : date })),
    [view],
  );

  async function save(entry: TicketEntry): Promise<void> {
    if (await commitOnce(recordTicket(entry), t(entry.isAir ? 'form.savedAir' : 'common.saved')))
      guard.leave();
  }

  return (
    <TicketFormLayout
      title={t('form.addTitle')}
      form={form}
      onDatePicked={holdDate}
      actions={<SaveButtons form={form} onSave={save} />}
    />
  );
}
