import type { FormDesign } from '@rowpad/protocol/form';

import { Random } from '../simulation/Random';

const SEED = 20270315;
const DAY_MS = 86_400_000;
const CONSIGNEES = ['Brandt GmbH', 'Osei & Sons', 'ООО Вектор', '山田商事', 'Acme, Inc.', 'Núñez'];
const PORTS = ['Rotterdam', 'Gdańsk', 'Valparaíso', '釜山', 'Durban', 'Мурманск', 'Tauranga'];
const NOTES = [null, 'Call before delivery', 'Pallets are 48" wide', 'Keep dry\nDo not stack'];

/** A search for it matches 1 row in 7. */
export const SHIPMENT_SEARCH_TEXT = 'gdańsk';
/** Every shipment whose id is a multiple of this has the next one as its return. */
export const RETURN_INTERVAL = 10;

/** Without `id`. In a workbook, `total` is a formula. */
export const SHIPMENT_COLUMN_TYPES = {
  reference: 'varchar(20)',
  consignee: 'varchar(60)',
  port: 'varchar(40)',
  original_id: 'integer',
  shipped_on: 'date',
  quantity: 'integer',
  unit_price: 'decimal(10, 2)',
  weight_kg: 'decimal(8, 1)',
  is_fragile: 'boolean',
  notes: 'varchar(200)',
  total: 'decimal(14, 2)',
};

export type Shipment = ReturnType<typeof createShipment>;

function createShipment(id: number, random: Random) {
  const quantity = 1 + random.getInteger(400);
  const priceCents = 50 + random.getInteger(90_000);
  const shippedOn = new Date(Date.UTC(2021, 0, 1) + random.getInteger(2_000) * DAY_MS);
  return {
    id,
    reference: `SH-${random.getInteger(36 ** 4).toString(36)}-${id}`.toUpperCase(),
    consignee: random.pickItem(CONSIGNEES) ?? null,
    port: random.pickItem(PORTS) ?? null,
    original_id: id > 1 && id % RETURN_INTERVAL === 1 ? id - 1 : null,
    shipped_on: shippedOn.toISOString().slice(0, 10),
    quantity,
    unit_price: priceCents / 100,
    weight_kg: random.getInteger(200_000) / 10,
    is_fragile: random.isChosen(0.2),
    notes: random.pickItem(NOTES) ?? null,
    total: (quantity * priceCents) / 100,
  };
}

export function createShipments(rowCount: number): Shipment[] {
  const random = new Random(SEED);
  return Array.from({ length: rowCount }, (_, index) => createShipment(index + 1, random));
}

/** The values of a new record, in the connector's canonical form. */
export function createShipmentValues(sequenceNumber: number) {
  return {
    reference: `NEW-${sequenceNumber}`,
    consignee: 'Osei & Sons',
    port: 'Durban',
    shipped_on: '2027-03-15',
    quantity: '12',
    unit_price: '19.95',
    is_fragile: true,
  };
}

/** One table has the form, its lookup and its sub form, so that a CSV file can serve them too. */
export function createShipmentDesigns(hasPhoto: boolean): FormDesign[] {
  const lookup = { table: 'shipments', valueField: 'id', textField: 'reference' };
  const controls = Object.keys(SHIPMENT_COLUMN_TYPES).map((field) => {
    const control = { id: field, field, label: field, readOnly: field === 'total' };
    if (field === 'original_id') return { ...control, type: 'combo' as const, lookup };
    return { ...control, type: field === 'is_fragile' ? ('checkbox' as const) : ('text' as const) };
  });
  const photoControl = { id: 'photo', type: 'image' as const, field: 'photo', label: 'photo' };
  const design = {
    table: 'shipments',
    keyField: 'id',
    listColumns: ['reference', 'consignee', 'port'],
    controls: hasPhoto ? [...controls, photoControl] : controls,
  };
  const subForm = {
    id: 'Returns',
    formId: 'returns',
    parentField: 'id',
    childField: 'original_id',
  };
  return [
    { ...design, id: 'shipments', name: 'Shipments', subForms: [subForm] },
    { ...design, id: 'returns', name: 'Returns' },
  ];
}
