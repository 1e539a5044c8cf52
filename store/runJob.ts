import type { Job } from '@/domain/job';

const SLICE_MS = 24;

/** How a caller follows long work and calls it off. */
export interface Watch {
  signal?: AbortSignal;
  onProgress?: (shareDone: number) => void;
}

export function throwIfCancelled({ signal }: Watch): void {
  if (signal?.aborted) throw new Error('Cancelled');
}

/** A watch over one stretch of a longer task. */
export const stretchOf = ({ signal, onProgress }: Watch, from: number, to: number): Watch => ({
  signal,
  onProgress: (share) => onProgress?.(from + share * (to - from)),
});

/** Runs a job in slices, leaving the thread free for touches and drawing between them. */
export async function runJob<T>(job: Job<T>, watch: Watch = {}): Promise<T> {
  let sliceEnd = performance.now() + SLICE_MS;
  for (let step = job.next(); ; step = job.next()) {
    if (step.done) return step.value;
    if (performance.now() < sliceEnd) continue;
    watch.onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
    throwIfCancelled(watch);
    sliceEnd = performance.now() + SLICE_MS;
  }
}
