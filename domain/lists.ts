export const oneTo = (last: number): number[] => Array.from({ length: last }, (_, i) => i + 1);

export const ascending = (numbers: Iterable<number>): number[] =>
  [...numbers].sort((a, b) => a - b);

export const sumOf = <T>(items: readonly T[], valueOf: (item: T) => number): number =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

export const toggled = <T>(items: readonly T[], item: T): T[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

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
  return lists.reduce<T[][]>(
    (rows, list) => rows.flatMap((row) => list.map((item) => [...row, item])),
    [[]],
  );
}

/** Every order of `length` of the items, or of all of them when there are fewer. */
export function permutations<T>(items: readonly T[], length: number = items.length): T[][] {
  if (length === 0 || items.length === 0) return [[]];
  return items.flatMap((item, i) => {
    const others = items.filter((_, j) => j !== i);
    return permutations(others, length - 1).map((rest) => [item, ...rest]);
  });
}
