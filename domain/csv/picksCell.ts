import { stakeField } from '../fields';
import type { Bet } from '../expansion';
import { isProblem, spreadStake, totalLines, type Line } from '../lines';
import { STAKE_UNIT, type Yen } from '../money';
import { formatPicks, parsePicks } from '../notation';
import { remembering } from '../remembering';
import type { Purchase } from '../ticket';
import type { CsvProblem } from './errors';

export type Picks = Pick<Purchase, 'lines' | 'combinationCount'>;

const LIST_SEPARATOR = /[\n/;]/;

/** Spaces and commas also stand inside a line, so they part lines only where nothing else reads. */
const LINE_SEPARATORS = [LIST_SEPARATOR, /[\s/;]/, /[\s/;,、・]/];

/** `1-2-3@100 / 1357BOX@200`. The amount also keeps Excel from taking `1-2-3` for a date. */
export const formatPriced = (items: readonly (readonly [string, Yen])[]): string =>
  items.map(([picks, yen]) => `${picks}@${yen}`).join(' / ');

/** The picks of each item, and then whatever follows an `@`. */
export const splitPriced = (text: string, separator: RegExp = LIST_SEPARATOR): string[][] =>
  text
    .normalize('NFKC')
    .split(separator)
    .filter((item) => item.trim() !== '')
    .map((item) => item.split('@'));

const tidyPicks = remembering((text: string) => {
  const selection = parsePicks(text);
  return selection && formatPicks(selection);
});

const readStake = remembering((text: string) => stakeField.safeParse(text).data ?? null);

function readItems(items: readonly string[][], bet: Bet, stakeYen: Yen): Picks | CsvProblem {
  const isPriced = items.some((item) => item.length > 1);
  const lines: Line[] = [];
  for (const [text, ...prices] of items) {
    const picks = tidyPicks(text);
    const each = isPriced ? readStake(prices.join('@')) : STAKE_UNIT;
    if (!picks || !each) return 'unreadablePicks';
    lines.push({ picks, stakeYen: each });
  }
  if (lines.length === 0) return 'unreadablePicks';

  const totals = totalLines(lines, bet);
  if (isProblem(totals)) return totals.code;
  const { combinationCount } = totals;
  if (totals.stakeYen === stakeYen) return { lines, combinationCount };
  if (isPriced) return 'stakeNotSumOfLines';
  const picks = lines.map((line) => line.picks);
  const spread = spreadStake(picks, bet, stakeYen);
  return spread ? { lines: spread, combinationCount } : 'unevenStake';
}

/** Lines that add up to the stake. Those without amounts of their own share it evenly. */
export function readPicks(text: string, bet: Bet, stakeYen: Yen): Picks | CsvProblem {
  const problems: CsvProblem[] = [];
  for (const separator of LINE_SEPARATORS) {
    const read = readItems(splitPriced(text, separator), bet, stakeYen);
    if (typeof read !== 'string') return read;
    problems.push(read);
  }
  return problems.find((problem) => problem !== 'unreadablePicks') ?? 'unreadablePicks';
}
