import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import type { Edit } from '@/domain/edits';
import { useStores } from './useStores';
import { useToast } from './useToast';
import { useWording } from './useWording';

/** Saves an edit and tells whether it worked. A failure is shown to the bettor here. */
export function useCommit(): (edit: Edit) => Promise<boolean> {
  const { ledger } = useStores();
  const toast = useToast();
  const { t } = useWording();
  return useCallback(
    async (edit) => {
      try {
        await ledger.getState().commit(edit);
        return true;
      } catch {
        // The keyboard would cover the toast.
        Keyboard.dismiss();
        toast(t('common.saveFailed'), 'failed');
        return false;
      }
    },
    [ledger, toast, t],
  );
}
