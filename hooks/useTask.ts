import { useCallback, useEffect, useRef, useState } from 'react';
import type { Watch } from '@/store/runJob';
import { useToast } from './useToast';

const PROGRESS_STEPS = 50;

export interface Task {
  /** From 0 to 1, and null while nothing runs. */
  progress: number | null;
  /** Does nothing while other work runs. A failure shows `failureMessage`; a cancellation is quiet. */
  run(work: (watch: Watch) => Promise<void>, failureMessage: string): Promise<void>;
  cancel(): void;
}

/** Long work with progress, which ends when the bettor cancels it or the screen closes. */
export function useTask(): Task {
  const toast = useToast();
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef<AbortController | null>(null);
  const cancel = useCallback(() => running.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const run: Task['run'] = useCallback(
    async (work, failureMessage) => {
      if (running.current) return;
      const { signal } = (running.current = new AbortController());
      setProgress(0);
      try {
        await work({
          signal,
          onProgress: (share) => setProgress(Math.round(share * PROGRESS_STEPS) / PROGRESS_STEPS),
        });
      } catch {
        if (!signal.aborted) toast(failureMessage, 'failed');
      } finally {
        running.current = null;
        setProgress(null);
      }
    },
    [toast],
  );

  return { progress, run, cancel };
}
