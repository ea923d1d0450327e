import type { FieldValues } from '@rowpad/protocol/record';

import { CUSTOMERS, FAULTS, INSPECTORS, PRODUCTS, SITES } from './demoCatalog';

const INSPECTION_COUNT = 320;
const FIRST_ASSET_NUMBER = 1039;
const ORDER_COUNT = 64;
const FIRST_ORDER_NUMBER = 10482;
const STOCK_ITEM_COUNT = 72;
const HOUR_MS = 60 * 60 * 1000;
const START_TIME = Date.UTC(2026, 10, 2, 8, 31);

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`items has no element for index ${index}`);
  return item;
}

function getTimestamp(hoursAfterStart: number): string {
  return new Date(START_TIME + hoursAfterStart * HOUR_MS).toISOString();
}

function formatCents(cents: number): string {
  return (cents / 100).toFixed(2);
}

function createNamedRows(names: string[]): FieldValues[] {
  return names.map((name, index) => ({ id: String(index + 1), name }));
}

function createInspection(index: number): FieldValues {
  const result = index % 23 === 9 ? 'Fail' : index % 7 === 1 ? 'Follow up' : 'Pass';
  const inspector = getCyclicItem(INSPECTORS, index + 2);
  const timestamp = getTimestamp(Math.floor(index / 5) * 24 + (index % 5) * 1.45);
  return {
    id: String(index + 1),
    asset_tag: `A-${FIRST_ASSET_NUMBER + index}`,
    site_id: String((index % SITES.length) + 1),
    inspected_on: timestamp.slice(0, 10),
    pressure: (2.1 + ((index * 7) % 38) / 10).toFixed(1),
    result,
    fault: result === 'Pass' ? null : getCyclicItem(FAULTS, index),
    guard_rail_secure: result !== 'Fail',
    photo: null,
    location: null,
    signature: null,
    inspector,
    notes: null,
    updated_at: timestamp.replace('.000', ''),
    updated_by: inspector,
  };
}

/** The first order has two lines: 24 of the first product and 120 of the second. */
function createLineItems(orderIndex: number) {
  return Array.from({ length: 2 + (orderIndex % 4) }, (_, lineIndex) => {
    const productIndex = (orderIndex * 5 + lineIndex) % PRODUCTS.length;
    const quantity = getCyclicItem([24, 120, 6, 12, 2, 40, 8], orderIndex * 3 + lineIndex);
    return { productIndex, quantity, ...getCyclicItem(PRODUCTS, productIndex) };
  });
}

function createOrder(index: number): FieldValues {
  const totalInCents = createLineItems(index).reduce(
    (sum, item) => sum + item.quantity * item.priceInCents,
    0,
  );
  return {
    id: String(FIRST_ORDER_NUMBER + index),
    customer_id: String((index % CUSTOMERS.length) + 1),
    taken_at: getTimestamp(index * 24 + (index % 7)).slice(0, 19),
    deliver_by: getTimestamp((index + 4) * 24).slice(0, 10),
    approved_by: null,
    total: formatCents(totalInCents),
  };
}

function createOrderLines(orderIndex: number): FieldValues[] {
  return createLineItems(orderIndex).map((item) => ({
    order_id: String(FIRST_ORDER_NUMBER + orderIndex),
    product_id: String(item.productIndex + 1),
    Qty: String(item.quantity),
    Price: formatCents(item.priceInCents),
  }));
}

function createStockItem(index: number): FieldValues {
  const expectedCount = 12 + ((index * 17) % 140);
  return {
    code: `SK-${201 + index}`,
    name: getCyclicItem(PRODUCTS, index).name,
    aisle: getCyclicItem(['Aisle A', 'Aisle B', 'Aisle C', 'Cold store'], Math.floor(index / 18)),
    barcode: `0712340${String(562 + index * 7).padStart(5, '0')}`,
    expected: String(expectedCount),
    counted: index < 20 ? String(expectedCount - (index % 3)) : null,
  };
}

function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** The same rows on every call, by table, with referenced tables first. */
export function createDemoRows(): Record<string, FieldValues[]> {
  return {
    sites: createNamedRows(SITES),
    customers: createNamedRows(CUSTOMERS),
    products: PRODUCTS.map(({ name, priceInCents }, index) => ({
      id: String(index + 1),
      name,
      price: formatCents(priceInCents),
    })),
    inspections: createRange(INSPECTION_COUNT).map(createInspection),
    orders: createRange(ORDER_COUNT).map(createOrder),
    order_lines: createRange(ORDER_COUNT)
      .flatMap(createOrderLines)
      .map((line, index) => ({ id: String(index + 1), ...line })),
    stock_items: createRange(STOCK_ITEM_COUNT).map(createStockItem),
  };
}
