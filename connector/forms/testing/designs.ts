/** Designs for the shop schema of `createInstallation`, with only what a design must state. */
export function createOrdersDesign(overrides = {}) {
  return {
    id: 'orders',
    name: 'Orders',
    table: 'orders',
    keyField: 'id',
    listColumns: ['id', 'total'],
    controls: [{ id: 'note', type: 'text', field: 'note', label: 'Note' }],
    ...overrides,
  };
}

export function createLinesDesign(overrides = {}) {
  return {
    id: 'lines',
    name: 'Lines',
    table: 'order_lines',
    keyField: 'id',
    listColumns: ['quantity'],
    controls: [
      { id: 'quantity', type: 'text', field: 'quantity' },
      { id: 'price', type: 'text', field: 'price' },
    ],
    ...overrides,
  };
}

export function createOrdersWithLinesDesign(linkOverrides = {}) {
  return createOrdersDesign({
    controls: [
      {
        id: 'total',
        type: 'formula',
        field: 'total',
        expression: 'SUM([Lines.quantity] * [Lines.price])',
      },
    ],
    subForms: [
      { id: 'Lines', formId: 'lines', parentField: 'id', childField: 'order_id', ...linkOverrides },
    ],
  });
}
