import { BET_RULES, type BetType } from '../betTypes';
import { stakeField } from '../fields';
import { everyNumber, expandPicks, strayNumber, type Bet } from '../expansion';
import { isProblem, type Line, type LineProblem } from '../lines';
import { ascending, oneTo, toggled } from '../lists';
import { ALL, formatPicks, parsePicks, type Column, type Joint, type Selection } from '../notation';

export const LINE_MODES = ['single', 'formation', 'box'] as const;
export type LineMode = (typeof LINE_MODES)[number];

/** A line as the editor holds it, finished or not. */
export interface LineDraft {
  mode: LineMode;
  columns: readonly Column[];
  joints: readonly Joint[];
  /** The notation as it was typed, until a key changes the line. */
  typed: string | null;
  stake: string;
}

export const blankLine = (mode: LineMode, stake: string): LineDraft => ({
  mode,
  columns: [],
  joints: [],
  typed: null,
  stake,
});

const isSingleNumber = (column: Column): boolean => column !== ALL && column.length === 1;

const modeOf = ({ isBox, columns }: Selection): LineMode =>
  isBox ? 'box' : columns.every(isSingleNumber) ? 'single' : 'formation';

export function withTyped(draft: LineDraft, typed: string): LineDraft {
  if (typed.trim() === '') return { ...blankLine(draft.mode, draft.stake), typed };
  const selection = parsePicks(typed);
  if (!selection) return { ...draft, typed };
  // Every formation starts out looking like a single, so typing never narrows the mode.
  const mode = draft.mode === 'formation' && !selection.isBox ? 'formation' : modeOf(selection);
  return { ...draft, mode, columns: selection.columns, joints: selection.joints, typed };
}

export function draftOfLine({ picks, stakeYen }: Line, betType: BetType): LineDraft {
  const draft = withTyped(blankLine('single', String(stakeYen)), picks);
  const keyed = { ...draft, joints: BET_RULES[betType].ordered ? draft.joints : [], typed: null };
  return notationOf(keyed, betType) === picks ? keyed : draft;
}

/** One column for each place of the bet, or the one of a box. */
export const columnsOf = ({ mode, columns }: LineDraft, betType: BetType): Column[] =>
  Array.from({ length: mode === 'box' ? 1 : BET_RULES[betType].size }, (_, i) => columns[i] ?? []);

function keyedNotation(draft: LineDraft, betType: BetType): string {
  const columns = columnsOf(draft, betType);
  if (columns.every((column) => column.length === 0)) return '';
  const joints = columns
    .slice(1)
    .map((_, i) => (BET_RULES[betType].ordered ? (draft.joints[i] ?? '-') : '='));
  return formatPicks({ isBox: draft.mode === 'box', columns, joints });
}

export const notationOf = (draft: LineDraft, betType: BetType): string =>
  draft.typed ?? keyedNotation(draft, betType);

export function withMode(draft: LineDraft, mode: LineMode, betType: BetType): LineDraft {
  if (mode === draft.mode) return draft;
  const blank = blankLine(mode, draft.stake);
  const shown = columnsOf(draft, betType);
  const columns = draft.mode === 'box' ? oneTo(BET_RULES[betType].size).map(() => shown[0]) : shown;
  if (mode === 'formation') return { ...draft, mode, columns, typed: null };
  if (mode === 'single')
    return { ...blank, columns: columns.map((c) => (isSingleNumber(c) ? c : [])) };
  const numbers = ascending(new Set(columns.flatMap((column) => (column === ALL ? [] : column))));
  return { ...blank, columns: [numbers] };
}

export const numbersIn = (column: Column, { betType, fieldSize }: Bet): readonly number[] =>
  column !== ALL ? column : fieldSize ? everyNumber(betType, fieldSize) : [];

export function withKey(
  draft: LineDraft,
  place: number,
  key: number | typeof ALL,
  bet: Bet,
): LineDraft {
  const columns = columnsOf(draft, bet.betType);
  if (key === ALL) columns[place] = columns[place] === ALL ? [] : ALL;
  else {
    const numbers = ascending(toggled(numbersIn(columns[place], bet), key));
    columns[place] = draft.mode === 'single' ? numbers.filter((number) => number === key) : numbers;
  }
  return {
    ...draft,
    columns,
    joints: BET_RULES[bet.betType].ordered ? draft.joints : [],
    typed: null,
  };
}

export interface CheckedLine {
  isBlank: boolean;
  /** Set when both the picks and the stake are sound. */
  line: Line | null;
  combinationCount: number;
  picksProblem: LineProblem | { code: 'unfinishedLine' } | null;
  stakeProblem: string | null;
}

export function checkLine(draft: LineDraft, bet: Bet): CheckedLine {
  const notation = notationOf(draft, bet.betType);
  const stake = stakeField.safeParse(draft.stake);
  const checked = {
    isBlank: notation.trim() === '',
    line: null,
    combinationCount: 0,
    picksProblem: null,
    stakeProblem: stake.error?.issues[0].message ?? null,
  };
  if (checked.isBlank) return checked;

  const expanded = strayNumber(columnsOf(draft, bet.betType), bet) ?? expandPicks(notation, bet);
  if (isProblem(expanded)) {
    const needsMoreKeys =
      draft.typed === null &&
      (expanded.code === 'unreadablePicks' ||
        (expanded.code === 'noCombinations' && draft.mode === 'box'));
    return { ...checked, picksProblem: needsMoreKeys ? { code: 'unfinishedLine' } : expanded };
  }
  const line = stake.success
    ? { picks: keyedNotation(draft, bet.betType), stakeYen: stake.data }
    : null;
  return { ...checked, line, combinationCount: expanded.length };
}
