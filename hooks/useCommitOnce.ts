import { useRef } from 'react';
import type { Edit } from '@/domain/edits';
import { lightHaptic } from '@/utils/haptics';
import { useCommit } from './useCommit';
import { useToast } from './useToast';

/** For a form that closes on saving: a double tap saves once, and a failed save can be tried again. */
export function useCommitOnce(): (edit: Edit, doneMessage: string) => Promise<boolean> {
  const commit = useCommit();
  const toast = useToast();
  const isTaken = useRef(false);
  return async (edit, doneMessage) => {
    if (isTaken.current) return false;
    isTaken.current = true;
    isTaken.current = await commit(edit);
    if (isTaken.current) {
      lightHaptic();
      toast(doneMessage);
    }
    return isTaken.current;
  };
}
