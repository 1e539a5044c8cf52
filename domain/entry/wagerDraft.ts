import type { Bet } from '../expansion';
import { isProblem, totalLines, type Line, type LineTotals } from '../lines';
import { sumOf } from '../lists';
import { STAKE_UNIT } from '../money';
import type { Wager } from '../ticket';
import { blankLine, checkLine, draftOfLine, type CheckedLine, type LineDraft } from './lineDraft';

/** A ticket's lines as the Combination Editor holds them. */
export interface WagerDraft extends Bet {
  /** Never empty. */
  lines: readonly LineDraft[];
  /** The line that the keys change. */
  active: number;
}

const FIRST_LINE = blankLine('formation', String(STAKE_UNIT));

export function startWagerDraft(wager: Wager): WagerDraft {
  const betType = wager.betType ?? 'trifecta';
  const lines =
    wager.lines.length > 0 ? wager.lines.map((line) => draftOfLine(line, betType)) : [FIRST_LINE];
  return { betType, fieldSize: wager.fieldSize, lines, active: lines.length - 1 };
}

export const withActiveLine = (
  draft: WagerDraft,
  change: (line: LineDraft) => LineDraft,
): WagerDraft => ({
  ...draft,
  lines: draft.lines.map((line, i) => (i === draft.active ? change(line) : line)),
});

export function withNewLine(draft: WagerDraft): WagerDraft {
  const { mode, stake } = draft.lines[draft.active];
  return { ...draft, lines: [...draft.lines, blankLine(mode, stake)], active: draft.lines.length };
}

export function withoutLine(draft: WagerDraft, index: number): WagerDraft {
  const lines = draft.lines.filter((_, i) => i !== index);
  if (lines.length === 0) return { ...draft, lines: [FIRST_LINE], active: 0 };
  return {
    ...draft,
    lines,
    active: Math.min(draft.active - Number(index < draft.active), lines.length - 1),
  };
}

export interface CheckedWager extends LineTotals {
  checkedLines: readonly CheckedLine[];
  /** The lines that are sound so far. */
  lines: readonly Line[];
  /** What blocks saving. */
  problem: { code: string } | null;
}

export function checkWager(draft: WagerDraft): CheckedWager {
  const checkedLines = draft.lines.map((line) => checkLine(line, draft));
  const lines = checkedLines.flatMap(({ line }) => line ?? []);
  const faulty = checkedLines.find(({ isBlank, line }) => !isBlank && !line);
  const stakeProblem = faulty?.stakeProblem ? { code: faulty.stakeProblem } : null;
  const totals = totalLines(lines, draft);
  return {
    checkedLines,
    lines,
    combinationCount: sumOf(checkedLines, ({ combinationCount }) => combinationCount),
    stakeYen: sumOf(
      checkedLines,
      ({ line, combinationCount }) => combinationCount * (line?.stakeYen ?? 0),
    ),
    problem: faulty?.picksProblem ?? stakeProblem ?? (isProblem(totals) ? totals : null),
  };
}
