export function oneTo(last: number): number[] {
  const numbers: number[] = [];
  for (let number = 1; number <= last; number++) numbers.push(number);
  return numbers;
}

export const ascending = (numbers: Iterable<number>): number[] =>
  [...numbers].sort((a, b) => a - b);

export const sumOf = <T>(items: readonly T[], valueOf: (item: T) => number): number =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

export const toggled = <T>(items: readonly T[], item: T): T[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

export const areDistinct = <T>(items: readonly T[]): boolean =>
  new Set(items).size === items.length;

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
  continues: (run: readonly T[], item: T, index: number) => boolean,
): T[][] {
  const runs: T[][] = [];
  for (const [index, item] of items.entries()) {
    const run = runs[runs.length - 1];
    if (run && continues(run, item, index)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

export function groupBy<T, K>(items: readonly T[], keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Every way to take one item from each list. */
export function product<T>(lists: readonly (readonly T[])[]): T[][] {
  const rows: T[][] = [];
  const row: T[] = [];
  const fill = (place: number): void => {
    if (place === lists.length) {
      rows.push(row.slice());
      return;
    }
    for (const item of lists[place]) {
      row[place] = item;
      fill(place + 1);
    }
  };
  fill(0);
  return rows;
}

/** Every order of `length` of the items, or of all of them when there are fewer. */
export function permutations<T>(items: readonly T[], length: number = items.length): T[][] {
  const orders: T[][] = [];
  const order: T[] = [];
  const taken = items.map(() => false);
  const fill = (place: number): void => {
    if (place === length || place === items.length) {
      orders.push(order.slice());
      return;
    }
    for (let i = 0; i < items.length; i++) {
      if (taken[i]) continue;
      order[place] = items[i];
      taken[i] = true;
      fill(place + 1);
      taken[i] = false;
    }
  };
  fill(0);
  return orders;
}
