import { randomBytes } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Database from 'better-sqlite3';
import mysql from 'mysql2/promise';
import pg from 'pg';

export type Engine = 'sqlite' | 'postgres' | 'mysql';

/** A temporary database, and a session of its own that acts as a desktop program. */
export interface TestDatabase {
  engine: Engine;
  /** The argument of `openSource`. */
  sourceText: string;
  /** Runs a script of one or more statements. */
  execute(script: string): Promise<void>;
  query(sql: string): Promise<Record<string, unknown>[]>;
  drop(): Promise<void>;
}

const createDatabaseName = () => `rowpad_test_${randomBytes(6).toString('hex')}`;

function replaceDatabaseName(serverUrl: string | undefined, name: string): string {
  const url = new URL(String(serverUrl));
  url.pathname = name;
  return url.href;
}

async function createSqliteDatabase(content?: Buffer): Promise<TestDatabase> {
  const directory = mkdtempSync(join(tmpdir(), 'rowpad-test-'));
  const sourceText = join(directory, 'test.sqlite');
  if (content) writeFileSync(sourceText, content);
  const database = new Database(sourceText);
  database.pragma('synchronous = off');
  return {
    engine: 'sqlite',
    sourceText,
    execute: async (script) => void database.exec(script),
    query: async (sql) => database.prepare<[], Record<string, unknown>>(sql).all(),
    async drop() {
      database.close();
      rmSync(directory, { recursive: true, force: true });
    },
  };
}

async function executeOnPostgresServer(sql: string): Promise<void> {
  const client = new pg.Client(process.env.TEST_POSTGRES_URL);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** The default is the C locale, in which the server folds the case of ASCII letters only. */
export async function createPostgresDatabase(encoding = 'UTF8'): Promise<TestDatabase> {
  const name = createDatabaseName();
  await executeOnPostgresServer(
    `create database ${name} template template0 encoding '${encoding}' locale 'C'`,
  );
  const sourceText = replaceDatabaseName(process.env.TEST_POSTGRES_URL, name);
  const client = new pg.Client(sourceText);
  await client.connect();
  await client.query("set client_encoding = 'UTF8'");
  return {
    engine: 'postgres',
    sourceText,
    execute: async (script) => void (await client.query(script)),
    query: async (sql) => (await client.query(sql)).rows,
    async drop() {
      await client.end();
      await executeOnPostgresServer(`drop database ${name} with (force)`);
    },
  };
}

async function createMysqlDatabase(): Promise<TestDatabase> {
  const name = createDatabaseName();
  const connection = await mysql.createConnection({
    uri: process.env.TEST_MYSQL_URL,
    multipleStatements: true,
    dateStrings: true,
  });
  await connection.query(`create database ${name} character set utf8mb4; use ${name}`);
  return {
    engine: 'mysql',
    sourceText: replaceDatabaseName(process.env.TEST_MYSQL_URL, name),
    execute: async (script) => void (await connection.query(script)),
    query: async (sql) => (await connection.query<mysql.RowDataPacket[]>(sql))[0],
    async drop() {
      await connection.query(`rollback; drop database ${name}`).finally(() => connection.end());
    },
  };
}

/** PostgreSQL needs TEST_POSTGRES_URL, and MySQL needs TEST_MYSQL_URL. */
export function createTestDatabase(engine: Engine): Promise<TestDatabase> {
  if (engine === 'sqlite') return createSqliteDatabase();
  return engine === 'postgres' ? createPostgresDatabase() : createMysqlDatabase();
}

/** Needs SAMPLE_DATA_DIRECTORY. Names are snake_case on PostgreSQL, and PascalCase otherwise. */
export async function createChinookDatabase(engine: Engine): Promise<TestDatabase> {
  const readSample = (fileName: string) =>
    readFileSync(join(String(process.env.SAMPLE_DATA_DIRECTORY), 'chinook', fileName));
  if (engine === 'sqlite') {
    return createSqliteDatabase(readSample('Chinook_Sqlite_AutoIncrementPKs.sqlite'));
  }
  const script = readSample(
    engine === 'postgres'
      ? 'Chinook_PostgreSql_SerialPKs.sql'
      : 'Chinook_MySql_AutoIncrementPKs.sql',
  ).toString();
  const database = await createTestDatabase(engine);
  // The script begins by dropping, creating and selecting a database with a fixed name.
  await database.execute(script.slice(script.indexOf('CREATE TABLE')));
  return database;
}
