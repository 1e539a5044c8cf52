import type { Job } from '../job';

/** Runs a job as the stretch of a longer one between two shares. */
export function* during<T>(from: number, to: number, job: Job<T>): Job<T> {
  let step = job.next();
  while (!step.done) {
    yield from + (to - from) * step.value;
    step = job.next();
  }
  return step.value;
}

export function* inSteps<T>(
  items: readonly T[],
  itemsPerStep: number,
  work: (items: readonly T[]) => void,
): Job<void> {
  for (let start = 0; start < items.length; start += itemsPerStep) {
    yield start / items.length;
    work(items.slice(start, start + itemsPerStep));
  }
}
