import { DIMENSIONS, keysOf, type DimensionId, type Key, type ReportSource } from './dimensions';
import { totalsBy, type Scope, type Totals } from './totals';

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
  const rowKeys = keysOf(down, source);
  const columnKeys = keysOf(across, source);
  const rowStart = new Map(rowKeys.map((key, i) => [key, i * columnKeys.length]));
  const columnIndex = new Map(columnKeys.map((key, i) => [key, i]));
  const rowOf = DIMENSIONS[down].reader(source.tickets, scope.period);
  const columnOf = DIMENSIONS[across].reader(source.tickets, scope.period);

  const cells = totalsBy(
    source.tickets,
    scope,
    (ticket) => (rowStart.get(rowOf(ticket)) ?? 0) + (columnIndex.get(columnOf(ticket)) ?? 0),
  );

  const grid = rowKeys.map((key, row) => ({
    key,
    cells: columnKeys.map((_, column) => cells.get(row * columnKeys.length + column) ?? null),
  }));
  const isUsed = columnKeys.map((_, column) => grid.some((row) => row.cells[column]));
  return {
    columns: columnKeys.filter((_, column) => isUsed[column]),
    rows: grid
      .filter((row) => row.cells.some(Boolean))
      .map((row) => ({ key: row.key, cells: row.cells.filter((_, column) => isUsed[column]) })),
  };
}
