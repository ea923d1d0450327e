import type { SourceOptions, TableSchema } from '../Source';
import type { Grid } from '../files/grid/Grid';
import type { GridTable } from '../files/grid/GridTable';
import {
  hasEnteredValue,
  inferLayout,
  normalizeColumnName,
  readGridTable,
  type TableLayout,
} from '../files/grid/readGridTable';
import { type CellAddress, formatAddress } from './cellRange';
import { getStyleIndex } from './parseSheet';
import type { Sheet, TableObject, Workbook } from './readWorkbook';

export interface SheetTable extends GridTable {
  sheet: Sheet;
  tableObject: TableObject | undefined;
}

export function describeCell(sheet: Sheet, address: CellAddress): string {
  return `cell ${formatAddress(address)} of sheet "${sheet.name}"`;
}

function createGrid(name: string, sheet: Sheet, workbook: Workbook): Grid {
  return {
    name,
    rowNoun: 'row',
    rows: sheet.rows,
    hasNativeTypes: true,
    defaultDecimalSeparator: '.',
    isPointDecimalByDefault: false,
    describeCell: (rowNumber, position) => describeCell(sheet, { rowNumber, position }),
    getFormattedType(rowNumber, position) {
      const row = sheet.rows.find((candidate) => candidate.rowNumber === rowNumber);
      const kind = workbook.numberStyles[getStyleIndex(sheet, row, position)]?.kind;
      if (kind === 'number') return 'decimal';
      return kind === 'date' || kind === 'datetime' ? kind : undefined;
    },
  };
}

function getDeclaredLayout(sheet: Sheet, tableObject: TableObject): TableLayout {
  const { range, columns, headerRowCount, totalsRowCount } = tableObject;
  const namedPositions = columns.map(({ name }, index) => ({
    name: normalizeColumnName(name),
    position: range.left + index,
  }));
  const positions = namedPositions.map(({ position }) => position);
  const firstDataRowNumber = range.top + headerRowCount;
  const lastDataRowNumber = range.bottom - totalsRowCount;
  const recordRows = sheet.rows.filter(
    (row) =>
      row.rowNumber >= firstDataRowNumber &&
      row.rowNumber <= lastDataRowNumber &&
      hasEnteredValue(row, positions),
  );
  const totalsRow = { rowNumber: lastDataRowNumber + 1, needsEmptyRowAbove: false };
  const footer = totalsRowCount > 0 ? totalsRow : undefined;
  return { namedPositions, firstDataRowNumber, recordRows, footer };
}

/** A sheet is one table, unless it has several table objects. One without a header is none. */
export async function readSheetTables(
  workbook: Workbook,
  sheet: Sheet,
  options: SourceOptions,
  previousSchemas: TableSchema[],
): Promise<SheetTable[]> {
  const { tableObjects } = sheet;
  const sheetTables: SheetTable[] = [];
  for (const tableObject of tableObjects.length > 0 ? tableObjects : [undefined]) {
    const name = tableObjects.length > 1 ? `${sheet.name}.${tableObject?.name}` : sheet.name;
    const previousSchema = previousSchemas.find((schema) => schema.name === name);
    const context = { grid: createGrid(name, sheet, workbook), options, previousSchema };
    const layout = tableObject ? getDeclaredLayout(sheet, tableObject) : inferLayout(context);
    if (!layout) continue;
    const gridTable = await readGridTable(context, layout);
    const schema = { ...gridTable.table.schema, isReadOnly: sheet.isProtected };
    sheetTables.push({ ...gridTable, table: { ...gridTable.table, schema }, sheet, tableObject });
  }
  return sheetTables;
}
