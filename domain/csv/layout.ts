import { z } from 'zod';
import { COLUMNS, FIELDS, type Field } from './columns';
import { csvError, type CsvError, type CsvProblem, type Refusal } from './errors';
import { readHeadings, type Headings } from './headings';
import { isFilled, type Row } from './rows';

/** What a header says about the rows below it. */
export interface Layout extends Headings {
  headings: readonly string[];
  /** From left to right. */
  fields: readonly Field[];
}

const column = (problem: CsvProblem): z.ZodType => z.array(z.number(), problem);

const headerSchema = z.object({
  date: column('noDateColumn'),
  stakeYen: column('noStakeColumn'),
  payoutYen: column('noPayoutColumn'),
});

/** -1 for a field that has no column. */
export const positionOf = ({ positions }: Headings, field: Field): number =>
  positions[field]?.[0] ?? -1;

export const countNamedFields = ({ cells }: Row): number =>
  Object.keys(readHeadings(cells).positions).length;

/** Empty for a header. */
export function missingColumns(row: Row): CsvError[] {
  const issues = headerSchema.safeParse(readHeadings(row.cells).positions).error?.issues ?? [];
  const names = row.cells.filter(isFilled).join(', ');
  return issues.map(({ message }) => csvError(message as CsvProblem, row.number, '', names));
}

export const isHeader = (row: Row): boolean => missingColumns(row).length === 0;

const mayRepeat = (field: Field): boolean =>
  field === 'memo' || COLUMNS[field].unreadable === 'leftOut';

export function layoutOf({ number, cells }: Row): Layout | Refusal {
  const found = readHeadings(cells);
  const fields = FIELDS.filter((field) => found.positions[field]).sort(
    (a, b) => positionOf(found, a) - positionOf(found, b),
  );
  const errors = fields
    .filter((field) => !mayRepeat(field))
    .map((field) => (found.positions[field] ?? []).map((position) => cells[position]))
    .filter((names) => names.length > 1)
    .map((names) => csvError('duplicateColumn', number, names[1], names.join(', ')));
  return errors.length > 0 ? { errors } : { ...found, headings: cells, fields };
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
  const heading = layout.headings[positionOf(layout, field)];
  return csvError(problem, row.number, heading, textOf(row, layout, field));
}
