import Encoding from 'encoding-japanese';
import type { Job } from '../job';
import { csvError, type CsvProblem, type Refusal } from './errors';
import { readHeadings } from './headings';
import { countNamedFields, isHeader, missingColumns } from './layout';
import { MAX_CSV_BYTES, MAX_CSV_ROWS } from './limits';
import { batchesOf, isFilled, type Row } from './rows';

export interface Table {
  header: Row;
  rows: Row[];
}

const DELIMITERS = [',', '\t', ';', '|'];
const MAX_TITLE_ROWS = 50;
const FEWEST_NAMES_OF_A_HEADER = 2;

// Excel obeys a first line of `sep=;` and does not show it.
const PREAMBLE = /^\ufeff?(?:sep=.(?:\r\n?|\n))?/i;

const refuse = (problem: CsvProblem, row?: number): Refusal => ({
  errors: [csvError(problem, row)],
});

/** A title or a total row misleads any count of delimiters, so the one that gives a header wins. */
function findHeader(text: string): { header: Row; delimiter: string } | Refusal {
  let likeliest: Row | null = null;
  let mostNames = FEWEST_NAMES_OF_A_HEADER - 1;
  for (const delimiter of DELIMITERS) {
    const [{ rows }] = batchesOf(text, delimiter);
    for (const row of rows.slice(0, MAX_TITLE_ROWS + 1)) {
      if (isHeader(row)) return { header: row, delimiter };
      const names = countNamedFields(row);
      if (names > mostNames) [likeliest, mostNames] = [row, names];
    }
  }
  return likeliest ? { errors: missingColumns(likeliest) } : refuse('noHeader');
}

/** An export that ends inside a row, whose payout may have lost its last digits. */
const isCutOff = (text: string, header: Row, last: Row): boolean =>
  isFilled(text.slice(-1)) &&
  last.cells.length < header.cells.length &&
  readHeadings(header.cells).isExport;

/** The header and the filled rows below it. A file past a limit is refused before any is checked. */
export function* readTable(bytes: Uint8Array): Job<Table | Refusal> {
  if (bytes.length > MAX_CSV_BYTES) return refuse('fileTooLarge');
  // Decoding is one long step, so progress is shown before it.
  yield 0;
  const decoded = Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });
  const text = decoded.replace(PREAMBLE, '');
  if (!isFilled(text)) return refuse('noTickets');
  yield 0;

  const found = findHeader(text);
  if ('errors' in found) return found;
  const { header, delimiter } = found;
  const rows: Row[] = [];
  for (const batch of batchesOf(text, delimiter)) {
    if (batch.brokenRow !== null) return refuse('brokenQuotes', batch.brokenRow);
    for (const row of batch.rows) if (row.number > header.number) rows.push(row);
    if (rows.length > MAX_CSV_ROWS) return refuse('tooManyRows');
    yield batch.share;
  }
  const last = rows.at(-1) ?? header;
  return isCutOff(text, header, last) ? refuse('cutOff', last.number) : { header, rows };
}
