import type { Box } from '../geometry';

/** What a label says of the value beside or under it. */
export type Role =
  | 'date'
  | 'boughtOn'
  | 'venue'
  | 'race'
  | 'betType'
  | 'picks'
  | 'count'
  | 'unitStake'
  | 'stake'
  | 'payout'
  | 'stakeTotal'
  | 'payoutTotal'
  | 'result'
  | 'ignored';

/** An `amount` or a `blank` is one that no label has given a role. */
export type Kind =
  Role | 'label' | 'amount' | 'blank' | 'mode' | 'place' | 'status' | 'fieldSize' | 'unknown';

export interface Meaning {
  kind: Kind;
  /** Repaired, and in a form that the domain's parser for the kind takes. */
  value: string;
}

export interface Token extends Meaning, Box {
  isDoubtful: boolean;
  /** Counted from the top of the screen. */
  line: number;
}

/** A field's value, and whether the user has to check it. */
export interface Finding<T> {
  value: T;
  isDoubtful: boolean;
}

export const ofKind = (tokens: readonly Token[], ...kinds: Kind[]): Token[] =>
  tokens.filter(({ kind }) => kinds.includes(kind));

export const hasKind = (tokens: readonly Token[], ...kinds: Kind[]): boolean =>
  ofKind(tokens, ...kinds).length > 0;

export function findingOf<T>(
  token: Token | undefined,
  parse: (text: string) => T | null,
): Finding<T | null> {
  const value = token ? parse(token.value) : null;
  return { value, isDoubtful: value === null || token?.isDoubtful === true };
}
