import { sumOf } from '@/domain/lists';
import { MAX_STAKE, STAKE_UNIT, type Yen } from '@/domain/money';
import { parseYen } from '@/domain/parse/amount';
import type { PickedLine } from './picks';
import { findingOf, hasKind, ofKind, type Finding, type Token } from './token';

export interface StakeReading extends Finding<Yen | null> {
  /** For each combination of each line, when the lines show their own stakes. */
  lineStakes: Yen[] | null;
  /** Whether the stake is what the picks would cost. */
  fitsPicks: boolean;
  /** The tokens that it was read from. */
  sources: Token[];
}

const isStake = (yen: Yen | null): yen is Yen =>
  yen !== null && yen > 0 && yen <= MAX_STAKE && yen % STAKE_UNIT === 0;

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

function sharedStake(group: readonly Token[], count: number): StakeReading {
  const [labelled, ...others] = ofKind(group, 'stake');
  const [total] = ofKind(group, 'stakeTotal');
  const [loose] = ofKind(group, 'amount');
  const isLooseForEach =
    loose && (labelled ?? total) && yenOf(loose) * count === yenOf(labelled ?? total);
  const unit = ofKind(group, 'unitStake')[0] ?? (isLooseForEach ? loose : undefined);
  const stated = labelled ?? (isLooseForEach ? total : ofKind(group, 'stakeTotal', 'amount')[0]);
  const product = unit && (yenOf(unit) * count || null);
  const { value, isDoubtful } =
    stated || !unit ? findingOf(stated, parseYen) : { ...unit, value: product };
  const isConfirmed = stated && product === value;
  const unlabelled = ofKind(group, 'amount').length - (hasKind(group, 'payout') ? 0 : 1);
  const hasRival =
    stated === loose ? unlabelled > 1 : others.some((other) => yenOf(other) !== value);
  return {
    value,
    isDoubtful: !isStake(value) || hasRival || (isDoubtful && !isConfirmed),
    lineStakes: null,
    fitsPicks: value !== null && isStake(value / count) && (!unit || product === value),
    sources: [stated, unit].filter(Boolean),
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
