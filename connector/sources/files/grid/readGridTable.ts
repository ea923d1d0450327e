import { inferPrimaryKey } from '../inferPrimaryKey';
import { decodeCell } from './ColumnFormat';
import { findHeader, type Header } from './findHeader';
import { type GridRow, isFilledCell } from './Grid';
import { decodeBlocks, type GridTable } from './GridTable';
import { type InferenceContext, inferColumns, type NamedPosition } from './inferColumns';
import { splitIntoBlocks } from './rowBlocks';
import { type Footer, splitFooter } from './splitFooter';

/** Where a table is. A workbook's table object declares it; otherwise it is inferred. */
export interface TableLayout {
  namedPositions: NamedPosition[];
  firstDataRowNumber: number;
  recordRows: GridRow[];
  footer: Footer | undefined;
}

/** Formulas filled down in advance do not make a row a record. */
export function hasEnteredValue(row: GridRow, positions: number[]): boolean {
  return positions.some(
    (position) => isFilledCell(row.cells[position]) && !row.formulaPositions?.includes(position),
  );
}

export function normalizeColumnName(name: string): string {
  return name.replace(/\s+/g, ' ').trim();
}

/** A column without a heading counts if it has values and lies left of the last heading. */
function nameColumns({ row, firstDataRowNumber }: Header, rows: GridRow[]): NamedPosition[] {
  const namedPositions: NamedPosition[] = [];
  const usedNames = new Set<string>();
  for (let position = 0; position <= row.cells.findLastIndex(isFilledCell); position += 1) {
    const cell = decodeCell(row.cells[position], { name: '', isNative: false, dataType: 'string' });
    const heading = normalizeColumnName(String(cell ?? ''));
    const isUsed = (other: GridRow) =>
      other.rowNumber >= firstDataRowNumber && isFilledCell(other.cells[position]);
    if (!heading && !rows.some(isUsed)) continue;
    const baseName = heading || `Column ${position + 1}`;
    let name = baseName;
    for (let suffix = 2; usedNames.has(name); suffix += 1) name = `${baseName} ${suffix}`;
    usedNames.add(name);
    namedPositions.push({ name, position });
  }
  return namedPositions;
}

/** Undefined if the grid has no row of column names. */
export function inferLayout({ grid, options }: InferenceContext): TableLayout | undefined {
  const filledRows = grid.rows.filter((row) => row.cells.some(isFilledCell));
  const header = findHeader(grid, filledRows, options.headerRow);
  if (!header) return undefined;
  const { firstDataRowNumber } = header;
  const namedPositions = nameColumns(header, filledRows);
  const positions = namedPositions.map(({ position }) => position);
  const bodyRows = grid.rows.filter((row) => row.rowNumber >= firstDataRowNumber);
  const enteredRows = bodyRows.filter((row) => row.hasAggregate || hasEnteredValue(row, positions));
  // A report that consists of formulas alone has no entered values to go by.
  const formulaRows = () => filledRows.filter((row) => row.rowNumber >= firstDataRowNumber);
  const isReport =
    enteredRows.length === 0 &&
    positions.every((position) => bodyRows[0]?.formulaPositions?.includes(position));
  const rows = isReport ? formulaRows() : enteredRows;
  return { namedPositions, firstDataRowNumber, ...splitFooter(rows, positions.length) };
}

export async function readGridTable(
  context: InferenceContext,
  layout: TableLayout,
): Promise<GridTable> {
  const { namedPositions, recordRows, firstDataRowNumber, footer } = layout;
  const { name, rowNoun } = context.grid;
  const blocks = splitIntoBlocks(recordRows);
  const { columns, schemas } = await inferColumns(
    context,
    namedPositions,
    blocks,
    firstDataRowNumber,
  );
  const table = await inferPrimaryKey({
    schema: { name, columns: schemas, primaryKey: [], foreignKeys: [], isReadOnly: false },
    rows: await decodeBlocks(blocks, columns),
    rowNoun,
  });
  return { table, columns, recordRows, firstDataRowNumber, footer };
}
