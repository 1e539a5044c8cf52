import Papa from 'papaparse';

export interface Row {
  /** As Excel shows it: empty rows count, and a line break inside a cell does not. */
  number: number;
  cells: readonly string[];
}

export interface Batch {
  /** Those that hold anything. */
  rows: Row[];
  /** The share of the text that is split, from 0 to 1. */
  share: number;
  /** The first row whose quotation marks do not pair up. */
  brokenRow: number | null;
}

const BATCH_LENGTH = 32_768;

function endOfLine(text: string, from: number): number {
  const lineBreak = /\r\n?|\n/g;
  lineBreak.lastIndex = from;
  return lineBreak.test(text) ? lineBreak.lastIndex : text.length;
}

function splitLines(lines: string, delimiter: string): Papa.ParseResult<string[]> {
  // A file that was edited in two programs has two kinds of line break.
  const uniform = lines.replace(/\r\n?/g, '\n');
  const closed = uniform.endsWith('\n') ? uniform : `${uniform}\n`;
  return Papa.parse<string[]>(closed, { delimiter, newline: '\n' });
}

export const isFilled = (cell: string): boolean => cell.trim() !== '';

export function* batchesOf(text: string, delimiter: string): Generator<Batch, void, void> {
  let start = 0;
  let length = BATCH_LENGTH;
  let rowsAbove = 0;
  while (start < text.length) {
    const end = endOfLine(text, start + length);
    const { data, errors } = splitLines(text.slice(start, end), delimiter);
    const endsInsideCell = errors[0]?.code === 'MissingQuotes' && end < text.length;
    if (endsInsideCell) {
      length = 2 * (end - start);
      continue;
    }
    const first = rowsAbove + 1;
    yield {
      rows: data
        .map((cells, i) => ({ number: first + i, cells }))
        .filter(({ cells }) => cells.some(isFilled)),
      share: end / text.length,
      brokenRow: errors.length > 0 ? first + (errors[0].row ?? 0) : null,
    };
    // What follows the closing line break is no row.
    rowsAbove += data.length - 1;
    start = end;
    length = BATCH_LENGTH;
  }
}
