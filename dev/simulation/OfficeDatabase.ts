import { formDefinitionSchema, type FormDesign } from '@rowpad/protocol/form';
import Database from 'better-sqlite3';

/** Every written value is a unique token, so a value identifies the edit that made it. */
export const TOKEN_FIELDS = ['tag', 'first', 'second'] as const;
/** `tag` is written once, and identifies a record across a re-creation. */
export const EDITED_FIELDS = ['first', 'second'] as const;
export const MAX_TOKEN_LENGTH = 20;

export type Table = 'orders' | 'lines';
export type Tokens = Record<(typeof TOKEN_FIELDS)[number], string>;
export type Row = Tokens & { tableName: Table; id: number; orderId: number };

const COLUMNS = 'id INTEGER PRIMARY KEY AUTOINCREMENT, tag TEXT, first TEXT, second TEXT';

function createForm(table: Table, subForms: FormDesign['subForms']) {
  const controls = TOKEN_FIELDS.map((field) => ({
    id: field,
    type: 'text',
    field,
    maxLength: MAX_TOKEN_LENGTH,
  }));
  return formDefinitionSchema.parse({
    id: table,
    name: table,
    table,
    keyField: 'id',
    listColumns: ['tag'],
    controls,
    subForms,
  });
}

export const FORMS = [
  createForm('orders', [
    { id: 'lines', formId: 'lines', parentField: 'id', childField: 'order_id' },
  ]),
  createForm('lines', []),
];

/** The customer's SQLite database, as a desktop program sees it. */
export class OfficeDatabase {
  private readonly database;
  private readonly selectRows;

  constructor(readonly path: string) {
    this.database = new Database(path);
    this.database.exec(`
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = OFF;
      CREATE TABLE orders (${COLUMNS});
      CREATE TABLE lines (${COLUMNS}, order_id INTEGER NOT NULL REFERENCES orders (id));`);
    this.selectRows = this.database.prepare<[], Row>(`
      SELECT 'orders' AS tableName, id, id AS orderId, tag, first, second FROM orders
      UNION ALL SELECT 'lines', id, order_id, tag, first, second FROM lines`);
  }

  resetRows(): void {
    this.database.exec(`
      BEGIN;
      DELETE FROM lines; DELETE FROM orders; DELETE FROM sqlite_sequence;
      INSERT INTO orders VALUES (1, 'o1', 'o1a', 'o1b'), (2, 'o2', 'o2a', 'o2b');
      INSERT INTO lines VALUES (1, 'l1', 'l1a', 'l1b', 1), (2, 'l2', 'l2a', 'l2b', 1);
      COMMIT;`);
  }

  readRows(): Row[] {
    return this.selectRows.all();
  }

  insertOrder(tokens: Tokens): void {
    this.database.prepare('INSERT INTO orders VALUES (NULL, :tag, :first, :second)').run(tokens);
  }

  insertLine(tokens: Tokens, orderId: number): void {
    this.database
      .prepare('INSERT INTO lines VALUES (NULL, :tag, :first, :second, :orderId)')
      .run({ ...tokens, orderId });
  }

  updateRow({ tableName, id }: Row, field: (typeof EDITED_FIELDS)[number], token: string): void {
    this.database.prepare(`UPDATE ${tableName} SET ${field} = ? WHERE id = ?`).run(token, id);
  }

  deleteRow({ tableName, id }: Row): void {
    if (tableName === 'orders')
      this.database.prepare('DELETE FROM lines WHERE order_id = ?').run(id);
    this.database.prepare(`DELETE FROM ${tableName} WHERE id = ?`).run(id);
  }

  close(): void {
    this.database.close();
  }
}
