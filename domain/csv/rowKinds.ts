import type { Tickets } from '../ledger';
import { sumOf } from '../lists';
import { STAKE_UNIT } from '../money';
import { parseYen } from '../parse/amount';
import { parseDate } from '../parse/date';
import { saysNothing } from './cells';
import { FIELDS, type Field } from './columns';
import { positionOf, textOf, type Layout } from './layout';
import { isFilled, type Row } from './rows';

const SUMMARY_WORD =
  /[合小総累集]\s*計|(?:^|[\s\d日週月年間期度【])計[\s:：】]*$|平均|回収率|的中率|収支$|\b(?:(?:sub)?totals?|sum|average)\b/i;
const TOTAL_ALONE =
  /^[\s【]*(?:(?:[\d０-９]*[年月]\s*)?(?:[合小総累日週]\s*)?計|(?:sub|daily |grand )?total)[\s:：】]*$/i;
const THOUSANDS = /^[¥￥\\]?[1-9]\d{0,2}$/;
const LAST_THREE_DIGITS = /^\d{3}(?:\.0+)?円?$/;

const AMOUNTS = ['stakeYen', 'payoutYen'] as const;
const PARTS_OF_A_BET: readonly Field[] = ['venueId', 'raceNo', 'betType', 'picks'];

const namesABet = (row: Row, layout: Layout): boolean =>
  PARTS_OF_A_BET.map((field) => textOf(row, layout, field)).some(
    (text) => !saysNothing(text) && !TOTAL_ALONE.test(text),
  );

/** A comma in an amount or a memo, typed without quotation marks, moves every later cell. */
export function hasShiftedCells({ cells }: Row, layout: Layout): boolean {
  const surplus = cells.slice(layout.headings.length);
  if (surplus.some(isFilled)) return true;
  const position = positionOf(layout, 'payoutYen');
  const [payout = '', next = ''] = cells.slice(position, position + 2);
  if (!LAST_THREE_DIGITS.test(next) || !THOUSANDS.test(payout)) return false;
  return surplus.length > 0 || Number(parseYen(payout)) < STAKE_UNIT;
}

const hasHeading = ({ headings }: Layout, position: number): boolean =>
  isFilled(headings[position] ?? '');

const isBeside = (layout: Layout, position: number): boolean =>
  position > positionOf(layout, 'stakeYen') && !hasHeading(layout, position);

/**
 * A row with a date or a bet is a total only where the bare word heads its amounts.
 * In its memo, or in a summary that stands beside the table, the word proves nothing.
 */
export function isLabelledTotal(row: Row, layout: Layout): boolean {
  if (textOf(row, layout, 'id') !== '') return false;
  const date = textOf(row, layout, 'date');
  if (SUMMARY_WORD.test(date)) return true;
  if (saysNothing(date) && !namesABet(row, layout)) {
    return row.cells.some(
      (cell, position) => SUMMARY_WORD.test(cell) && !isBeside(layout, position),
    );
  }
  return row.cells
    .slice(0, positionOf(layout, 'stakeYen'))
    .some(
      (cell, position) =>
        TOTAL_ALONE.test(cell) &&
        hasHeading(layout, position) &&
        !layout.positions.memo?.includes(position),
    );
}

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
