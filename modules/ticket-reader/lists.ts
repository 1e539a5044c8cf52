/** 0 for no values, and the lower of two in the middle. */
export const median = (values: readonly number[]): number =>
  [...values].sort((a, b) => a - b)[(values.length - 1) >> 1] ?? 0;

/** The first of the items with the lowest cost. */
export function leastBy<T>(items: readonly T[], costOf: (item: T) => number): T | undefined {
  const costs = items.map(costOf);
  return items[costs.indexOf(Math.min(...costs))];
}

/** Cuts the items into runs, wherever an item does not continue the run before it. */
export function runsOf<T>(
  items: readonly T[],
  continues: (run: readonly T[], item: T) => boolean,
): T[][] {
  const runs: T[][] = [];
  for (const item of items) {
    const run = runs[runs.length - 1];
    if (run && continues(run, item)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}
