import { createForm } from '@rowpad/protocol/testing/createForm';

const TYPES_BY_ENGINE = {
  sqlite: { serialKey: 'INTEGER PRIMARY KEY', blob: 'BLOB' },
  postgres: { serialKey: 'serial PRIMARY KEY', blob: 'bytea' },
};

/** Orders with lines and line notes. Order 1 has two lines; an invoice refers to order 2. */
function createShopSql(engine) {
  const { serialKey, blob } = TYPES_BY_ENGINE[engine];
  return `
    CREATE TABLE customers (id ${serialKey}, first_name TEXT, last_name TEXT,
      discount NUMERIC(4,2), password TEXT);
    CREATE TABLE orders (id ${serialKey}, reference VARCHAR(12) UNIQUE,
      customer_id INTEGER REFERENCES customers (id), quantity INTEGER, discount NUMERIC(4,2),
      photo ${blob}, scan ${blob}, margin INTEGER);
    CREATE TABLE lines (id ${serialKey}, order_id INTEGER NOT NULL REFERENCES orders (id), item TEXT);
    CREATE TABLE notes (id ${serialKey}, line_id INTEGER NOT NULL REFERENCES lines (id), body TEXT);
    CREATE TABLE invoices (id ${serialKey}, order_id INTEGER NOT NULL REFERENCES orders (id));
    INSERT INTO customers (first_name, last_name, discount, password)
      VALUES ('Leonie', 'Köhler', 0.10, 'hunter2'), ('Иван', 'Петров', NULL, NULL), ('Mia', NULL, NULL, NULL);
    INSERT INTO orders (reference, customer_id, quantity, margin)
      VALUES ('A-1', 1, 4, 30), ('A-2', 2, 5, 30), ('100%', NULL, 6, 30);
    INSERT INTO lines (order_id, item) VALUES (1, 'Valve'), (1, 'Seal'), (2, 'Pump');
    INSERT INTO notes (line_id, body) VALUES (1, 'Urgent');
    INSERT INTO invoices (order_id) VALUES (2);`;
}

const customerLookup = {
  table: 'customers',
  valueField: 'id',
  textField: 'first_name',
  extraTextFields: ['last_name'],
  copyFields: { discount: 'discount' },
};

const ordersForm = createForm(
  [
    { field: 'id', dataType: 'int', readOnly: true },
    { field: 'reference', required: true },
    { field: 'customer_id', type: 'combo', dataType: 'int', lookup: customerLookup },
    { field: 'quantity', dataType: 'int', min: 1 },
    { field: 'discount', dataType: 'decimal' },
    { field: 'photo', type: 'image', dataType: 'blob' },
  ],
  {
    listColumns: ['reference', 'customer_id', 'photo'],
    subForms: [{ id: 'Lines', formId: 'lines', parentField: 'id', childField: 'order_id' }],
  },
);

const linesForm = createForm([{ field: 'item' }], {
  id: 'lines',
  table: 'lines',
  subForms: [{ id: 'Notes', formId: 'notes', parentField: 'id', childField: 'line_id' }],
});

const notesForm = createForm([{ field: 'body' }], { id: 'notes', table: 'notes' });

export const shopFixture = { createSql: createShopSql, forms: [ordersForm, linesForm, notesForm] };

/** A fixture of one form, on the table `orders` that `sql` creates. */
export function createTableFixture(sql, controls, formOverrides = {}) {
  return { createSql: () => sql, forms: [createForm(controls, formOverrides)] };
}
