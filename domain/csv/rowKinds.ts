import type { Tickets } from '../ledger';
import { sumOf } from '../lists';
import { STAKE_UNIT } from '../money';
import { parseYen } from '../parse/amount';
import { parseDate } from '../parse/date';
import { saysNothing } from './cells';
import { FIELDS, type Field } from './columns';
import { textOf, type Layout } from './layout';
import { isFilled, type Row } from './rows';

const TOTAL_LABEL =
  /[合小総累集]\s*計|(?:^|[\s\d日週月年間期度【])計[\s:：】]*$|平均|回収率|的中率|収支$|\b(?:(?:sub)?totals?|sum|average)\b/i;
const THOUSANDS = /^[¥￥\\]?[1-9]\d{0,2}$/;
const LAST_THREE_DIGITS = /^\d{3}(?:\.0+)?円?$/;

const AMOUNTS = ['stakeYen', 'payoutYen'] as const;
const PARTS_OF_A_BET: readonly Field[] = ['venueId', 'raceNo', 'betType', 'picks'];

const positionOf = (layout: Layout, field: Field): number => layout.positions[field]?.[0] ?? -1;

/** A comma in an amount or a memo, typed without quotation marks, moves every later cell. */
export function hasShiftedCells({ cells }: Row, layout: Layout): boolean {
  const surplus = cells.slice(layout.headings.length);
  if (surplus.some(isFilled)) return true;
  const position = positionOf(layout, 'payoutYen');
  const [payout = '', next = ''] = cells.slice(position, position + 2);
  if (!LAST_THREE_DIGITS.test(next) || !THOUSANDS.test(payout)) return false;
  return surplus.length > 0 || Number(parseYen(payout)) < STAKE_UNIT;
}

/**
 * A label counts where it heads the row's own amounts. In a dated row's memo, or in a summary
 * that stands beside the table, it does not.
 */
export function isLabelledTotal(row: Row, layout: Layout): boolean {
  if (textOf(row, layout, 'id') !== '') return false;
  return row.cells.some((cell, position) => {
    if (!TOTAL_LABEL.test(cell)) return false;
    if (position === positionOf(layout, 'date')) return true;
    const isBeforeStake = position < positionOf(layout, 'stakeYen');
    const isInTable = isFilled(layout.headings[position] ?? '');
    const isMemo = layout.positions.memo?.includes(position);
    if (!saysNothing(textOf(row, layout, 'date'))) return isBeforeStake && isInTable && !isMemo;
    return isMemo ? !namesABet(row, layout) : isBeforeStake || isInTable;
  });
}

const namesABet = (row: Row, layout: Layout): boolean =>
  PARTS_OF_A_BET.some((field) => !saysNothing(textOf(row, layout, field)));

/** A row of sums without a label, known by its amounts. */
export const isSumOf = (tickets: Tickets, row: Row, layout: Layout): boolean =>
  tickets.length > 1 &&
  saysNothing(textOf(row, layout, 'date')) &&
  !namesABet(row, layout) &&
  AMOUNTS.every(
    (field) =>
      parseYen(textOf(row, layout, field)) === sumOf(tickets, (ticket) => ticket[field] ?? 0),
  );

/** A whole row in one cell, because it was typed with another delimiter. */
function isUnsplitRow(text: string): boolean {
  const words = text.split(/[\s,;|、，]+/, FIELDS.length);
  return (
    words.length > AMOUNTS.length &&
    words.some((word) => 'date' in parseDate(word)) &&
    words.some((word) => parseYen(word))
  );
}

/** A heading, a note, or a day of a prepared calendar on which nothing was bought. */
export function holdsNoBet(row: Row, layout: Layout): boolean {
  const filled = row.cells.filter(isFilled);
  if (filled.length === 1 && parseYen(filled[0]) === null) return !isUnsplitRow(filled[0]);
  if (namesABet(row, layout) || isFilled(textOf(row, layout, 'id'))) return false;
  const amounts = AMOUNTS.map((field) => textOf(row, layout, field));
  return amounts.every(saysNothing) || amounts.every((text) => parseYen(text) === 0);
}
