import type { z } from 'zod';
import type { DateOrder } from '../parse/date';
import { parseOutcome } from '../parse/details';
import { remembering } from '../remembering';
import type { Outcome } from '../ticket';
import { cellSchemas, type Cells } from './cellSchemas';
import { COLUMNS, FIELDS, type Field } from './columns';
import type { CsvError, CsvProblem, Refusal } from './errors';
import { errorAt, positionOf, textOf, type Layout } from './layout';
import type { Row } from './rows';
import { unprotectText } from './textCell';

export type CellReader = (row: Row) => Cells | Refusal;

interface Checked {
  field: Field;
  value: unknown;
  problem: CsvProblem | null;
}

const IF_EMPTY: Partial<Record<Field, CsvProblem>> = { date: 'noDate', stakeYen: 'required' };
const FREE_TEXT: readonly Field[] = ['memo', 'site', 'id'];
const DIFFERENT_IN_EACH_ROW: readonly Field[] = ['id', 'createdAt', 'updatedAt', 'enteredAt'];
const OUTCOMES_WITHOUT_AMOUNT: readonly Outcome[] = ['miss', 'refunded', 'pending'];

const EMPTY_CELLS = Object.fromEntries(FIELDS.map((field) => [field, null]));

const WAY_OF_BUYING = /box|ＢＯＸ|ボックス|ﾎﾞｯｸｽ|マルチ|裏表|折り?返し/i;

// Excel's accounting format shows 0 as `¥ -`.
const NOTHING = /^(?:[¥￥\\]?\s*[-－‐–—―−ー]+|なし|無し|不明|n\/?a|null|none)?$/i;

/** Empty, or what people type into a cell that they have nothing for. */
export const saysNothing = (text: string): boolean => NOTHING.test(text.trim());

function cellChecker(
  field: Field,
  schema: z.ZodType,
  isExport: boolean,
): (text: string) => Checked {
  const isVerbatim = isExport && FREE_TEXT.includes(field);
  const isStrict = isExport || COLUMNS[field].unreadable === 'error';
  const empty: Checked = {
    field,
    value: null,
    problem: IF_EMPTY[field] ?? null,
  };
  return (text) => {
    if (isVerbatim ? text.trim() === '' : saysNothing(text)) return empty;
    const outcome = field === 'payoutYen' && parseOutcome(text);
    if (outcome && OUTCOMES_WITHOUT_AMOUNT.includes(outcome)) {
      return { field: 'outcome', value: outcome, problem: null };
    }
    const parsed = schema.safeParse(isVerbatim ? unprotectText(text.trim()) : text.trim());
    if (parsed.success) return { field, value: parsed.data, problem: null };
    return isStrict ? { ...empty, problem: parsed.error.issues[0].message as CsvProblem } : empty;
  };
}

/** Another cell may say how the picks were bought, and then `1-3-5` is no single. */
function withWayOfBuying(cells: Cells, row: Row): Cells {
  if (cells.picks === null || WAY_OF_BUYING.test(cells.picks)) return cells;
  const others = row.cells.filter((cell) => cell.trim() !== cells.memo);
  const way = WAY_OF_BUYING.exec(others.join())?.[0];
  return way ? { ...cells, picks: `${cells.picks} ${way}` } : cells;
}

/** Checks each cell of the rows below a header by itself. */
export function cellReader(layout: Layout, order: DateOrder | null): CellReader {
  const schemas = cellSchemas(order);
  const columns = layout.fields.flatMap((field) => {
    const schema = schemas[field];
    if (!schema) return [];
    const check = cellChecker(field, schema, layout.isExport);
    return {
      field,
      position: positionOf(layout, field),
      isSingle: layout.positions[field]?.length === 1,
      check: DIFFERENT_IN_EACH_ROW.includes(field) ? check : remembering(check),
    };
  });

  return (row) => {
    const cells: Record<string, unknown> = { ...EMPTY_CELLS };
    const errors: CsvError[] = [];
    for (const column of columns) {
      const text = column.isSingle
        ? (row.cells[column.position] ?? '')
        : textOf(row, layout, column.field);
      const { field, value, problem } = column.check(text);
      if (problem) errors.push(errorAt(row, layout, field, problem));
      else if (value !== null) cells[field] = value;
    }
    if (errors.length > 0) return { errors };
    return layout.isExport ? (cells as Cells) : withWayOfBuying(cells as Cells, row);
  };
}
