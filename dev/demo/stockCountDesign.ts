import type { FormDesign } from '@rowpad/protocol/form';

export const stockCountDesign: FormDesign = {
  id: 'stock_count',
  name: 'Stock count',
  recordName: 'Item',
  table: 'stock_items',
  keyField: 'code',
  orientation: 'landscape',
  listColumns: ['code', 'name', 'aisle', 'barcode'],
  controls: [
    { id: 'code', type: 'text', field: 'code', label: 'Code', required: true, maxLength: 12 },
    { id: 'name', type: 'text', field: 'name', label: 'Item', required: true, maxLength: 80 },
    { id: 'expected', type: 'text', field: 'expected', label: 'Expected', dataType: 'int', min: 0 },
    { id: 'counted', type: 'text', field: 'counted', label: 'Counted', dataType: 'int', min: 0 },
    {
      id: 'aisle',
      type: 'combo',
      field: 'aisle',
      label: 'Aisle',
      options: ['Aisle A', 'Aisle B', 'Aisle C', 'Cold store'],
    },
    {
      id: 'difference',
      type: 'formula',
      label: 'Difference',
      dataType: 'int',
      expression: '[counted]-[expected]',
    },
    { id: 'barcode', type: 'text', field: 'barcode', label: 'Barcode', maxLength: 32 },
    { id: 'scan', type: 'button', label: 'Scan the shelf label', action: 'scan', field: 'barcode' },
    { id: 'previous', type: 'button', label: 'Previous item', action: 'prev' },
    { id: 'next', type: 'button', label: 'Next item', action: 'next' },
    { id: 'delete', type: 'button', label: 'Delete item', action: 'delete' },
  ],
};
