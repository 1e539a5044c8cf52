import type { Job } from '@/domain/job';

const PACES = {
  awaited: { sliceMs: 50, pauseMs: 0 },
  /** Takes a small part of each frame, so that scrolling stays smooth. */
  gentle: { sliceMs: 4, pauseMs: 12 },
  /** For an app that has been left, where Android fires no timers. */
  unbroken: { sliceMs: Infinity, pauseMs: 0 },
};

export type Pace = keyof typeof PACES;

/** How a caller follows long work and calls it off. */
export interface Watch {
  pace?: Pace;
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
  const { sliceMs, pauseMs } = PACES[watch.pace ?? 'awaited'];
  let sliceEnd = performance.now() + sliceMs;
  for (let step = job.next(); ; step = job.next()) {
    if (step.done) return step.value;
    if (performance.now() < sliceEnd) continue;
    watch.onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve, pauseMs));
    throwIfCancelled(watch);
    sliceEnd = performance.now() + sliceMs;
  }
}
