import { afterAll, beforeAll } from 'vitest';

import { openSource } from '../openSource';
import type { Source } from '../Source';
import type { TestDriver } from './describeEachDriver';
import type {
  Capability,
  FixtureColumn,
  FixtureTable,
  FixtureValue,
  SourceHarness,
} from './SourceHarness';
import { createTestDatabase, type Engine, type TestDatabase } from './testDatabases';

const COMMON_TYPES = {
  text: 'varchar(100)',
  int: 'integer',
  bigint: 'bigint',
  decimal: 'decimal(10,2)',
  date: 'date',
  datetime: 'datetime',
  bool: 'boolean',
};
const TYPES_BY_ENGINE = {
  sqlite: { ...COMMON_TYPES, blob: 'blob', autoIncrement: 'integer' },
  postgres: { ...COMMON_TYPES, datetime: 'timestamp', blob: 'bytea', autoIncrement: 'serial' },
  mysql: { ...COMMON_TYPES, blob: 'longblob', autoIncrement: 'integer auto_increment' },
};
const SQL_CAPABILITIES: Capability[] = [
  'multipleTables',
  'constraints',
  'blobs',
  'bigIntegers',
  'emptyText',
  'unicodeNames',
];

function quoteName(engine: Engine, name: string): string {
  const quote = engine === 'mysql' ? '`' : '"';
  return quote + name.replaceAll(quote, quote + quote) + quote;
}

function formatLiteral(engine: Engine, column: FixtureColumn, value: FixtureValue): string {
  if (value instanceof Uint8Array) {
    const hex = Buffer.from(value).toString('hex');
    return engine === 'postgres' ? `'\\x${hex}'` : `x'${hex}'`;
  }
  if (typeof value !== 'string') return String(value);
  const text = column.type === 'datetime' ? value.replace('T', ' ') : value;
  return `'${(engine === 'mysql' ? text.replaceAll('\\', '\\\\') : text).replaceAll("'", "''")}'`;
}

function buildTableScript(engine: Engine, { name, columns, key, rows }: FixtureTable): string {
  const quote = (identifier: string) => quoteName(engine, identifier);
  const definitions = columns.map((column) => {
    const type = TYPES_BY_ENGINE[engine][column.isAutoIncrement ? 'autoIncrement' : column.type];
    const constraints = `${column.isRequired ? 'not null' : ''} ${column.isUnique ? 'unique' : ''}`;
    return `${quote(column.name)} ${type} ${constraints}`;
  });
  definitions.push(`primary key (${key.map(quote)})`);
  for (const { name: column, references } of columns.filter((item) => item.references)) {
    definitions.push(
      `foreign key (${column}) references ${references.table} (${references.column})`,
    );
  }
  const tuples = rows.map(
    (row) => `(${row.map((value, index) => formatLiteral(engine, columns[index], value))})`,
  );
  const insert = rows.length > 0 ? `insert into ${quote(name)} values ${tuples};` : '';
  return `create table ${quote(name)} (${definitions}); ${insert}`;
}

/** Call it in a suite. Its tests share one database, because creating one is slow. */
export function createSqlHarness({ engine, getSourceText }: TestDriver): SourceHarness {
  let database: TestDatabase;
  let source: Source;
  let otherSource: Source | undefined;
  beforeAll(async () => {
    database = await createTestDatabase(engine);
    source = await openSource(getSourceText(database));
  });
  afterAll(async () => {
    await source?.close();
    await otherSource?.close();
    await database.drop();
  });
  let tableNames: string[] = [];
  async function dropTables() {
    for (const name of tableNames.splice(0).reverse()) {
      await database.execute(`drop table if exists ${quoteName(engine, name)}`);
    }
  }
  return {
    capabilities: SQL_CAPABILITIES,
    async createFixture(tables) {
      await dropTables();
      tableNames = tables.map((table) => table.name);
      await database.execute(tables.map((table) => buildTableScript(engine, table)).join(''));
      async function openOtherSource() {
        otherSource ??= await openSource(getSourceText(database));
        await otherSource.listTables();
        return otherSource;
      }
      return { source, openOtherSource, dispose: dropTables };
    },
  };
}
