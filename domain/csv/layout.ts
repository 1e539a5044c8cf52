import { z } from 'zod';
import { COLUMNS, type Field } from './columns';
import { csvError, type CsvError, type CsvProblem, type Refusal } from './errors';
import { fieldsNamedIn } from './headings';
import type { Row } from './rows';

/** What a header says about the rows below it. */
export interface Layout {
  headings: readonly string[];
  /** Rincho's own export, as opposed to a bettor's own sheet. */
  isExport: boolean;
  /** The fields that are read, from left to right. */
  fields: readonly Field[];
  positions: Partial<Record<Field, readonly number[]>>;
}

const MAX_COLUMNS = 256;

const column = (problem: CsvProblem): z.ZodType => z.array(z.number(), problem);

const headerSchema = z.object({
  date: column('noDateColumn'),
  stakeYen: column('noStakeColumn'),
  payoutYen: column('noPayoutColumn'),
});

const namedIn = ({ cells }: Row): Map<Field, number[]> =>
  fieldsNamedIn(cells.slice(0, MAX_COLUMNS));

export const countNamedFields = (row: Row): number => namedIn(row).size;

/** Empty for a header. */
export function missingColumns(row: Row): CsvError[] {
  const issues = headerSchema.safeParse(Object.fromEntries(namedIn(row))).error?.issues ?? [];
  const names = row.cells.filter((cell) => cell !== '').join(', ');
  return issues.map(({ message }) => csvError(message as CsvProblem, row.number, '', names));
}

export const isHeader = (row: Row): boolean => missingColumns(row).length === 0;

const mayRepeat = (field: Field): boolean =>
  field === 'memo' || COLUMNS[field].unreadable === 'leftOut';

export function layoutOf(header: Row): Layout | Refusal {
  const named = namedIn(header);
  const isExport = named.has('id');
  const columns = [...named]
    .filter(([field]) => isExport || COLUMNS[field].unreadable)
    .sort(([, a], [, b]) => a[0] - b[0]);
  const errors = columns
    .filter(([field, positions]) => positions.length > 1 && !mayRepeat(field))
    .map(([, positions]) => positions.map((position) => header.cells[position]))
    .map((names) => csvError('duplicateColumn', header.number, names[1], names.join(', ')));
  if (errors.length > 0) return { errors };
  return {
    headings: header.cells,
    isExport,
    fields: columns.map(([field]) => field),
    positions: Object.fromEntries(columns),
  };
}

export const joinTexts = (texts: readonly (string | null | undefined)[]): string =>
  texts.filter((text) => text?.trim()).join(' / ');

/** Memos and picks may be spread over several columns. Of any other field the first counts. */
export function textOf({ cells }: Row, layout: Layout, field: Field): string {
  const positions = layout.positions[field];
  if (!positions) return '';
  if (positions.length > 1 && (field === 'memo' || field === 'picks')) {
    return joinTexts(positions.map((position) => cells[position]));
  }
  return cells[positions[0]] ?? '';
}

export function errorAt(row: Row, layout: Layout, field: Field, problem: CsvProblem): CsvError {
  const heading = layout.headings[layout.positions[field]?.[0] ?? -1];
  return csvError(problem, row.number, heading, textOf(row, layout, field));
}
