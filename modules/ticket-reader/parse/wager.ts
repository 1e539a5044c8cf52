import type { BetType } from '@/domain/betTypes';
import { expandPicks } from '@/domain/expansion';
import { isProblem } from '@/domain/lines';
import { sumOf } from '@/domain/lists';
import { ALL } from '@/domain/notation';
import { FIELD_SIZES, type FieldSize } from '@/domain/race';
import type { ScannedLine } from '@/domain/scan/scannedRow';
import { readPicks, type PickedLine } from './picks';
import { readStake, type StakeReading } from './stake';
import { ofKind, type Finding, type Token } from './token';

/** A ticket's picks and stake, each checked against the other. */
export interface Wager {
  lines: Finding<ScannedLine[]>;
  fieldSize: FieldSize | null;
  stake: StakeReading;
  /** False when there are picks, and the bet type cannot have them. */
  fitsBetType: boolean;
}

function wagerFor(
  group: readonly Token[],
  picked: readonly PickedLine[],
  betType: BetType | null,
  fieldSize: FieldSize | null,
): Wager {
  const counts = picked.map(({ picks }) => {
    const expanded = betType ? expandPicks(picks, { betType, fieldSize }) : [];
    return isProblem(expanded) ? 0 : expanded.length;
  });
  const total = sumOf(counts, (count) => count);
  const areSound = total > 0 && !counts.includes(0);
  const shownCounts = ofKind(group, 'count').map(({ value }) => Number(value));
  const expectedCounts = shownCounts.length < counts.length ? [total] : [total, ...counts];
  const matchCount = shownCounts.every((count) => expectedCounts.includes(count));
  const stake = readStake(group, picked, counts);
  const clash = areSound && stake.value !== null && !stake.fitsPicks;
  return {
    lines: {
      value: picked.map(({ picks }, i) => ({ picks, stakeYen: stake.lineStakes?.[i] ?? null })),
      isDoubtful: !areSound || !matchCount || clash || picked.some((line) => line.isDoubtful),
    },
    fieldSize,
    stake: { ...stake, isDoubtful: stake.isDoubtful || clash },
    fitsBetType: picked.every(({ picks }, i) => counts[i] > 0 || picks.includes(ALL)),
  };
}

/** 全 takes the field size that the screen names, or the only one that the count and stake allow. */
export function readWager(group: readonly Token[], betType: BetType | null): Wager {
  const picked = readPicks(group, betType);
  const withSize = (size: FieldSize | null): Wager => wagerFor(group, picked, betType, size);
  if (!picked.some(({ picks }) => picks.includes(ALL))) return withSize(null);
  const [named] = ofKind(group, 'fieldSize');
  const possible = FIELD_SIZES.filter((size) => !named || size === Number(named.value))
    .map(withSize)
    .filter(({ lines }) => !lines.isDoubtful);
  return possible.length === 1 ? possible[0] : withSize(null);
}
