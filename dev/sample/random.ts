export interface Random {
  /** From 0 up to 1. */
  next(): number;
  chance(probability: number): boolean;
  pick<T>(items: readonly T[]): T;
  shuffle<T>(items: readonly T[]): T[];
  uuid(): string;
}

/** A Park–Miller generator: one seed always gives the same sample. */
export function seededRandom(seed: number): Random {
  const MODULUS = 2 ** 31 - 1;
  let state = (seed * 7919 + 104_729) % MODULUS;
  const next = (): number => (state = (state * 48_271) % MODULUS) / MODULUS;
  const hex = (): string =>
    Math.floor(next() * 0x10000)
      .toString(16)
      .padStart(4, '0');
  return {
    next,
    chance: (probability) => next() < probability,
    pick: (items) => items[Math.floor(next() * items.length)],
    shuffle: (items) =>
      items
        .map((item) => ({ item, rank: next() }))
        .sort((a, b) => a.rank - b.rank)
        .map(({ item }) => item),
    uuid: () => [hex() + hex(), hex(), hex(), hex(), hex() + hex() + hex()].join('-'),
  };
}
