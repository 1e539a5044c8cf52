import type { z } from 'zod';
import type { DateOrder } from '../parse/date';
import { parseOutcome } from '../parse/details';
import { cellSchemas, type Cells } from './cellSchemas';
import { COLUMNS, FIELDS, type Field } from './columns';
import type { CsvError, CsvProblem, Refusal } from './errors';
import { errorAt, textOf, type Layout } from './layout';
import { remembering } from './remembering';
import type { Row } from './rows';
import { unprotectText } from './textCell';

export type CellReader = (row: Row) => Cells | Refusal;

interface Checked {
  field: Field;
  value: unknown;
  problem: CsvProblem | null;
}

const REQUIRED: readonly Field[] = ['date', 'stakeYen'];
const FREE_TEXT: readonly Field[] = ['memo', 'site', 'id'];
const DIFFERENT_IN_EACH_ROW: readonly Field[] = ['id', 'createdAt', 'updatedAt', 'enteredAt'];

const EMPTY_CELLS = Object.fromEntries(FIELDS.map((field) => [field, null]));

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
    problem: REQUIRED.includes(field) ? 'required' : null,
  };
  return (text) => {
    if (isVerbatim ? text.trim() === '' : saysNothing(text)) return empty;
    const outcomeInsteadOfAmount = field === 'payoutYen' && parseOutcome(text);
    if (outcomeInsteadOfAmount) {
      return { field: 'outcome', value: outcomeInsteadOfAmount, problem: null };
    }
    const parsed = schema.safeParse(isVerbatim ? unprotectText(text.trim()) : text.trim());
    if (parsed.success) return { field, value: parsed.data, problem: null };
    return isStrict ? { ...empty, problem: parsed.error.issues[0].message as CsvProblem } : empty;
  };
}

/** Checks each cell of the rows below a header by itself. */
export function cellReader(layout: Layout, order: DateOrder | null): CellReader {
  const schemas = cellSchemas(order);
  const columns = layout.fields.flatMap((field) => {
    const schema = schemas[field];
    if (!schema) return [];
    const check = cellChecker(field, schema, layout.isExport);
    return { field, check: DIFFERENT_IN_EACH_ROW.includes(field) ? check : remembering(check) };
  });

  return (row) => {
    const cells: Record<string, unknown> = { ...EMPTY_CELLS };
    const errors: CsvError[] = [];
    for (const column of columns) {
      const { field, value, problem } = column.check(textOf(row, layout, column.field));
      if (problem) errors.push(errorAt(row, layout, field, problem));
      else cells[field] ??= value;
    }
    return errors.length > 0 ? { errors } : (cells as Cells);
  };
}
