/** Long work in short steps. Each step yields the share done, from 0 to 1. */
export type Job<T> = Generator<number, T, void>;

export function finishNow<T>(job: Job<T>): T {
  let step = job.next();
  while (!step.done) step = job.next();
  return step.value;
}
