import type { ReactElement } from 'react';
import { SaveButtons } from '@/components/form/SaveButtons';
import { TicketFormLayout } from '@/components/form/TicketFormLayout';
import { VerdictCard } from '@/components/result/VerdictCard';
import { PillActions } from '@/components/ui/PillActions';
import { reviseTickets } from '@/domain/edits';
import { rejudge } from '@/domain/entry/rejudge';
import { copiedDraft, draftOf } from '@/domain/entry/ticketDraft';
import type { TicketEntry } from '@/domain/ticket';
import { useCommitOnce } from '@/hooks/useCommitOnce';
import { useDeleteTicket } from '@/hooks/useDeleteTicket';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useStores } from '@/hooks/useStores';
import { useTicketForm } from '@/hooks/useTicketForm';
import { useWording } from '@/hooks/useWording';
import type { ScreenProps } from '../routes';

export function EditTicketScreen({ navigation, route }: ScreenProps<'EditTicket'>): ReactElement {
  const { ticket } = route.params;
  const { t } = useWording();
  const { replies } = useStores();
  const form = useTicketForm(draftOf(ticket));
  const guard = useLeaveGuard(form.formState.isDirty);
  const commitOnce = useCommitOnce();
  const deleteTicket = useDeleteTicket();

  function openResult(rejudged: TicketEntry): void {
    replies.expect('revisionSaved', guard.release);
    navigation.navigate('Result', { ticket: { ...ticket, ...rejudged }, savedAs: ticket });
  }

  async function save(edited: TicketEntry): Promise<void> {
    const { entry, needsConfirming } = rejudge(ticket, edited);
    if (needsConfirming) openResult(entry);
    else if (await commitOnce(reviseTickets([{ of: ticket, entry }]), t('common.saved')))
      guard.leave();
  }

  async function remove(): Promise<void> {
    if (await deleteTicket(ticket)) guard.leave();
  }

  const lead = (
    <PillActions
      actions={[
        {
          icon: 'flag-outline',
          label: t(ticket.status === 'pending' ? 'result.enter' : 'result.correct'),
          onPress: () => form.handleSubmit((edited) => openResult(rejudge(ticket, edited).entry))(),
        },
        {
          icon: 'copy-outline',
          label: t('form.copy'),
          onPress: () => navigation.replace('QuickAdd', { copy: copiedDraft(ticket) }),
        },
        { icon: 'trash-outline', label: t('common.delete'), onPress: remove },
      ]}
    />
  );

  return (
    <TicketFormLayout
      offersRefund
      title={t('form.editTitle')}
      form={form}
      lead={lead}
      actions={<SaveButtons form={form} onSave={save} />}
    >
      <VerdictCard ticket={ticket} />
    </TicketFormLayout>
  );
}
