import { DIMENSIONS, keysOf, type DimensionId, type Key, type ReportSource } from './dimensions';
import { addUp, noTotals, ticketCount, type Scope, type Totals } from './totals';

export interface MatrixRow {
  key: Key;
  cells: (Totals | null)[];
}

/** Holds only the rows and columns that have tickets. */
export interface Matrix {
  columns: Key[];
  rows: MatrixRow[];
}

export function matrix(
  source: ReportSource,
  scope: Scope,
  down: DimensionId,
  across: DimensionId,
): Matrix {
  const columnKeys = keysOf(across, source);
  const rows = new Map(
    keysOf(down, source).map((key) => [
      key,
      new Map(columnKeys.map((column) => [column, noTotals()])),
    ]),
  );
  const rowOf = DIMENSIONS[down].reader(source.tickets, scope.period);
  const columnOf = DIMENSIONS[across].reader(source.tickets, scope.period);
  addUp(
    source.tickets,
    scope,
    (ticket) => rows.get(rowOf(ticket))?.get(columnOf(ticket)) ?? noTotals(),
  );

  const grid = Array.from(rows, ([key, cells]) => ({
    key,
    cells: Array.from(cells.values(), (totals) => (ticketCount(totals) > 0 ? totals : null)),
  }));
  const isUsed = columnKeys.map((_, column) => grid.some((row) => row.cells[column]));
  return {
    columns: columnKeys.filter((_, column) => isUsed[column]),
    rows: grid
      .filter((row) => row.cells.some(Boolean))
      .map((row) => ({ key: row.key, cells: row.cells.filter((_, column) => isUsed[column]) })),
  };
}
