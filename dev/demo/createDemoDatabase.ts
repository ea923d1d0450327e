import Database from 'better-sqlite3';

import { createDemoRows } from './createDemoRows';

const SCHEMA = `
  CREATE TABLE sites (id INTEGER PRIMARY KEY, name TEXT NOT NULL);
  CREATE TABLE customers (id INTEGER PRIMARY KEY, name TEXT NOT NULL);
  CREATE TABLE products (id INTEGER PRIMARY KEY, name TEXT NOT NULL, price DECIMAL(10, 2) NOT NULL);
  CREATE TABLE inspections (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    asset_tag VARCHAR(12) NOT NULL,
    site_id INTEGER NOT NULL REFERENCES sites (id),
    inspected_on DATE,
    pressure DECIMAL(3, 1) NOT NULL,
    result TEXT,
    fault VARCHAR(500),
    guard_rail_secure BOOLEAN,
    photo BLOB,
    location TEXT,
    signature BLOB,
    inspector VARCHAR(100),
    notes TEXT,
    updated_at TEXT,
    updated_by TEXT
  );
  CREATE TABLE orders (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    customer_id INTEGER NOT NULL REFERENCES customers (id),
    taken_at DATETIME,
    deliver_by DATE,
    approved_by VARCHAR(100),
    total DECIMAL(12, 2)
  );
  CREATE TABLE order_lines (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    order_id INTEGER NOT NULL REFERENCES orders (id),
    product_id INTEGER NOT NULL REFERENCES products (id),
    Qty INTEGER NOT NULL,
    Price DECIMAL(10, 2) NOT NULL
  );
  CREATE TABLE stock_items (
    code VARCHAR(12) NOT NULL PRIMARY KEY,
    name VARCHAR(80) NOT NULL,
    aisle TEXT,
    barcode VARCHAR(32) UNIQUE,
    expected INTEGER,
    counted INTEGER
  );
`;

/** Creates the SQLite file that the demo forms are designed for. */
export function createDemoDatabase(databasePath: string): void {
  const database = new Database(databasePath);
  database.transaction(() => {
    database.exec(SCHEMA);
    for (const [table, rows] of Object.entries(createDemoRows())) {
      const columns = Object.keys(rows[0] ?? {});
      const placeholders = columns.map(() => '?').join();
      const insert = database.prepare(
        `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders})`,
      );
      for (const row of rows) {
        insert.run(
          Object.values(row).map((value) => (typeof value === 'boolean' ? Number(value) : value)),
        );
      }
    }
  })();
  database.close();
}
