import type { Stamps } from '../edits';
import type { Job } from '../job';
import type { DateOrder } from '../parse/date';
import { cellReader } from './cells';
import { findDateOrder } from './dateOrder';
import { csvError, type CsvError, type Refusal } from './errors';
import { errorAt, isHeader, layoutOf, type Layout } from './layout';
import { hasShiftedCells, holdsNoBet, isLabelledTotal, isSumOf } from './rowKinds';
import type { Row } from './rows';
import { sheetBuilder, type Sheet } from './sheet';
import { during } from './steps';
import { readTable } from './table';

type Reading = { sheet: Sheet } | Refusal;

const MAX_ERRORS = 20;
const ROWS_PER_STEP = 50;
const SHARE_WHEN_SPLIT = 0.15;
const SHARE_WHEN_SURVEYED = 0.2;

function* readRows(
  rows: readonly Row[],
  firstLayout: Layout,
  order: DateOrder | null,
  stamps: Stamps,
): Job<Reading> {
  const { sheet, add } = sheetBuilder(stamps, rows.length);
  let layout = firstLayout;
  let readCells = cellReader(layout, order);

  /** A header that comes again may have its columns in another order. */
  function followHeader(header: Row): CsvError[] {
    const next = layoutOf(header);
    if ('errors' in next) return next.errors;
    layout = next;
    readCells = cellReader(layout, order);
    return [];
  }

  function readRow(row: Row, isLast: boolean): CsvError[] {
    if (isLabelledTotal(row, layout)) return [];
    const cells = readCells(row);
    if ('errors' in cells) {
      if (isHeader(row)) return followHeader(row);
      if (holdsNoBet(row, layout) || (isLast && isSumOf(sheet.tickets, row, layout))) return [];
    }
    if (hasShiftedCells(row, layout)) {
      return [csvError('tooManyCells', row.number, '', row.cells.join(','))];
    }
    if ('errors' in cells) return cells.errors;
    const fault = add(cells, layout.isExport);
    return fault ? [errorAt(row, layout, fault.field, fault.problem)] : [];
  }

  const errors: CsvError[] = [];
  for (let i = 0; i < rows.length && errors.length < MAX_ERRORS; i++) {
    if (i % ROWS_PER_STEP === 0) yield i / rows.length;
    errors.push(...readRow(rows[i], i === rows.length - 1));
  }
  if (errors.length > 0) return { errors: errors.slice(0, MAX_ERRORS) };
  return sheet.tickets.length > 0 ? { sheet } : { errors: [csvError('noTickets')] };
}

/** Reads Rincho's export or a bettor's own sheet. One error refuses the whole file. */
export function* readCsv(bytes: Uint8Array, stamps: Stamps): Job<Reading> {
  const table = yield* during(0, SHARE_WHEN_SPLIT, readTable(bytes));
  if ('errors' in table) return table;
  const { header, rows } = table;
  const layout = layoutOf(header);
  if ('errors' in layout) return layout;
  const order = yield* during(SHARE_WHEN_SPLIT, SHARE_WHEN_SURVEYED, findDateOrder(rows, layout));
  return yield* during(SHARE_WHEN_SURVEYED, 1, readRows(rows, layout, order, stamps));
}
