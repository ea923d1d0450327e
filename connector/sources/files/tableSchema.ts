import type { ColumnSchema } from '../Source';
import { SourceError } from '../SourceError';
import type { FileTable } from './FileDocument';
import { findNumberedView } from './numberedViews';

export interface IndexedColumn extends ColumnSchema {
  index: number;
}

export function getTable(tables: FileTable[], name: string): FileTable {
  const table = tables.find(({ schema }) => schema.name === name) ?? findNumberedView(tables, name);
  if (!table) throw new SourceError('unknown_field', `The file has no table "${name}"`);
  return table;
}

export function getColumn({ schema }: FileTable, name: string): IndexedColumn {
  const index = schema.columns.findIndex((column) => column.name === name);
  const column = schema.columns[index];
  if (!column) {
    const message = `Table "${schema.name}" has no column "${name}"`;
    throw new SourceError('unknown_field', message, { column: name });
  }
  return { ...column, index };
}

export function getColumns(table: FileTable, names: string[]): IndexedColumn[] {
  return names.map((name) => getColumn(table, name));
}
