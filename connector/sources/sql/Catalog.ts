import { LRUCache } from 'lru-cache';

import type { RowSelection, TableSchema } from '../Source';
import { SourceError } from '../SourceError';
import type { CompiledStatement } from './compileStatement';
import { computeDigest } from './computeDigest';
import type { SqlValue } from './SqlConnection';
import type { SqlColumn, SqlDialect, SqlTable } from './SqlDialect';

const MAX_STATEMENTS_PER_SELECTION = 100;
const MAX_CACHED_DIGEST_ROWS = 20_000;

export interface ResolvedLookup {
  column: SqlColumn;
  table: SqlTable;
  valueColumn: SqlColumn;
  textColumns: SqlColumn[];
}

/** A RowSelection whose names exist in the schema. */
export interface ResolvedSelection {
  dialect: SqlDialect;
  catalogId: string;
  table: SqlTable;
  keyColumns: SqlColumn[];
  /** `keyColumns` include the primary key. */
  isKeyEnforced: boolean;
  columns: SqlColumn[];
  forwardedColumns: SqlColumn[];
  /** What the rowVersion covers: every column of the table, or none. */
  versionColumns: SqlColumn[];
  lookups: ResolvedLookup[];
  statements: LRUCache<string, CompiledStatement>;
}

export function findColumn(table: SqlTable, name: string): SqlColumn {
  const column = table.columns.find((candidate) => candidate.schema.name === name);
  if (column) return column;
  throw new SourceError('unknown_field', `Table "${table.name}" has no column "${name}"`, {
    column: name,
  });
}

/** One reading of a database's schema, with the caches that are valid for it. */
export class Catalog {
  /** A row's blob digests, by its table, key and `rowIdentity`. */
  readonly blobDigests = new LRUCache<string, SqlValue[]>({ max: MAX_CACHED_DIGEST_ROWS });
  /** Equal for equal schemas. */
  readonly id: string;
  private readonly tableByName: Map<string, SqlTable>;
  private readonly resolvedSelections = new WeakMap<RowSelection, ResolvedSelection>();

  constructor(
    readonly dialect: SqlDialect,
    tables: SqlTable[],
  ) {
    this.id = computeDigest(
      JSON.stringify(tables, (_, value: unknown) => (value instanceof Map ? [...value] : value)),
    );
    this.tableByName = new Map(tables.map((table) => [table.name, table]));
  }

  listTables(): TableSchema[] {
    return [...this.tableByName.values()].map((table) => ({
      name: table.name,
      columns: table.columns.map((column) => column.schema),
      primaryKey: table.primaryKey,
      foreignKeys: table.foreignKeys,
      isReadOnly: table.isReadOnly,
    }));
  }

  resolveSelection(selection: RowSelection): ResolvedSelection {
    const cachedSelection = this.resolvedSelections.get(selection);
    if (cachedSelection) return cachedSelection;
    const table = this.findTable(selection.table);
    const resolvedSelection: ResolvedSelection = {
      dialect: this.dialect,
      catalogId: this.id,
      table,
      keyColumns: selection.keyColumns.map((name) => findColumn(table, name)),
      isKeyEnforced:
        table.primaryKey.length > 0 &&
        table.primaryKey.every((name) => selection.keyColumns.includes(name)),
      columns: selection.columns.map((name) => findColumn(table, name)),
      forwardedColumns: selection.forwardedColumns?.map((name) => findColumn(table, name)) ?? [],
      versionColumns: selection.omitsRowVersion ? [] : table.columns,
      lookups: selection.lookups.map((lookup) => {
        const lookupTable = this.findTable(lookup.table);
        return {
          column: findColumn(table, lookup.column),
          table: lookupTable,
          valueColumn: findColumn(lookupTable, lookup.valueColumn),
          textColumns: lookup.textColumns.map((name) => findColumn(lookupTable, name)),
        };
      }),
      statements: new LRUCache({ max: MAX_STATEMENTS_PER_SELECTION }),
    };
    this.resolvedSelections.set(selection, resolvedSelection);
    return resolvedSelection;
  }

  private findTable(name: string): SqlTable {
    const table = this.tableByName.get(name);
    if (!table) throw new SourceError('unknown_field', `The source has no table "${name}"`);
    return table;
  }
}
