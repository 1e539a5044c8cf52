import { sumOf } from '@/domain/lists';
import { isStake, type Yen } from '@/domain/money';
import { parseYen } from '@/domain/parse/amount';
import type { PickedLine } from './picks';
import { hasKind, ofKind, type Finding, type Token } from './token';

export interface StakeReading extends Finding<Yen | null> {
  /** For each combination of each line, when the lines show their own stakes. */
  lineStakes: Yen[] | null;
  /** Whether the stake is what the picks would cost. */
  fitsPicks: boolean;
  /** The tokens that it was read from. */
  sources: Token[];
}

const yenOf = (token: Token): Yen => parseYen(token.value) ?? NaN;

/** A line's amount is for the whole line, unless a label or the total says it is for each. */
function stakeOfLines(amounts: Token[], counts: number[], total: Token | undefined): StakeReading {
  const countAt = (token: Token): number => counts[amounts.indexOf(token)];
  const areForEach =
    total && yenOf(total) === sumOf(amounts, (each) => yenOf(each) * countAt(each));
  const unitOf = (token: Token): Yen =>
    yenOf(token) / (areForEach || token.kind === 'unitStake' ? 1 : countAt(token));
  const lineStakes = amounts.map(unitOf);
  const sum = Math.round(sumOf(amounts, (token) => unitOf(token) * countAt(token))) || null;
  const value = total ? parseYen(total.value) : sum;
  const fitsPicks = value === sum && lineStakes.every(isStake);
  return {
    value,
    isDoubtful: !fitsPicks || (!total && amounts.some((token) => token.isDoubtful)),
    lineStakes: fitsPicks ? lineStakes : null,
    fitsPicks,
    sources: total ? [...amounts, total] : amounts,
  };
}

/** The whole stake and the stake for each combination, as far as the ticket shows them. */
function stakeTokens(group: readonly Token[], count: number): { whole?: Token; each?: Token } {
  const [labelled] = ofKind(group, 'stake');
  const [each] = ofKind(group, 'unitStake');
  const [unlabelled] = ofKind(group, 'amount');
  const sum = labelled ?? ofKind(group, 'stakeTotal')[0];
  if (!each && sum && unlabelled && yenOf(unlabelled) * count === yenOf(sum)) {
    return { whole: sum, each: unlabelled };
  }
  return { whole: labelled ?? ofKind(group, 'stakeTotal', 'amount')[0], each };
}

/** Whether another amount has as good a claim. Of two without labels, the second is the payout. */
function hasRival(whole: Token, group: readonly Token[]): boolean {
  const alike = ofKind(group, whole.kind);
  if (whole.kind === 'amount') return alike.length > (hasKind(group, 'payout') ? 1 : 2);
  return whole.kind === 'stake' && alike.some(({ value }) => value !== whole.value);
}

function sharedStake(group: readonly Token[], count: number): StakeReading {
  const { whole, each } = stakeTokens(group, count);
  const sources = [whole, each].filter((token) => token !== undefined);
  const product = (each && yenOf(each) * count) || null;
  const value = whole ? parseYen(whole.value) : product;
  const confirmEachOther = sources.length === 2 && product === value;
  const isMisread = !confirmEachOther && sources.some(({ isDoubtful }) => isDoubtful);
  return {
    value,
    isDoubtful: !isStake(value) || isMisread || (whole !== undefined && hasRival(whole, group)),
    lineStakes: null,
    fitsPicks: value !== null && isStake(value / count) && (!each || product === value),
    sources,
  };
}

/** `counts` holds how many combinations each line has. */
export function readStake(
  group: readonly Token[],
  lines: readonly PickedLine[],
  counts: number[],
): StakeReading {
  const money = ofKind(group, 'unitStake', 'stake', 'amount');
  const beside = lines.flatMap(({ line }) => money.find((token) => token.line === line) ?? []);
  if (lines.length < 2 || new Set(beside).size < lines.length) {
    return sharedStake(
      group,
      sumOf(counts, (count) => count),
    );
  }
  const total = ofKind(group, 'stake', 'stakeTotal').find(({ line }) =>
    lines.every((picked) => picked.line !== line),
  );
  return stakeOfLines(beside, counts, total);
}
