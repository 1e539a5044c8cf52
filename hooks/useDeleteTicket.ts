import { useCallback } from 'react';
import { bringBack, deleteTicket } from '@/domain/edits';
import type { Ticket } from '@/domain/ticket';
import { useCommit } from './useCommit';
import { useStores } from './useStores';
import { useToast } from './useToast';
import { useWording } from './useWording';

/** Deletes a ticket, offers to undo that, and tells whether it worked. */
export function useDeleteTicket(): (ticket: Ticket) => Promise<boolean> {
  const { undoPile } = useStores();
  const commit = useCommit();
  const toast = useToast();
  const { t } = useWording();
  return useCallback(
    async (ticket) => {
      if (!(await commit(deleteTicket(ticket)))) return false;
      const deleted = undoPile.add(ticket);
      const offerUndo = (text: string): void =>
        toast(text, 'undo', { text: t('history.undo'), onPress: undo });
      async function undo(): Promise<void> {
        if (await commit(bringBack(deleted))) undoPile.clear();
        else offerUndo(t('common.saveFailed'));
      }
      offerUndo(
        deleted.length === 1
          ? t('history.deleted')
          : t('history.deletedMany', { n: deleted.length }),
      );
      return true;
    },
    [undoPile, commit, toast, t],
  );
}
