import { forEachYielding } from '../forEachYielding';
import { type CellKind, classifyCell } from './classifyCell';
import {
  type DateOrder,
  type DateText,
  findDateOrders,
  parseDateText,
  splitDateText,
} from './dateSpelling';
import type { Cell, GridRow } from './Grid';
import { type DecimalSeparator, findDecimalSeparator } from './numberSpelling';

export interface Example {
  text: string;
  rowNumber: number;
}

/** What the cells of one column show about its type and spelling. */
export interface ColumnProfile {
  counts: Record<CellKind, number>;
  nativeCount: number;
  formulaCount: number;
  hasFraction: boolean;
  hasLongInteger: boolean;
  hasTime: boolean;
  hasOffset: boolean;
  /** A number that proves each separator. */
  separatorExamples: Map<DecimalSeparator, Example>;
  ambiguousNumbers: Map<DecimalSeparator, Example>;
  /** A date that proves each order. */
  orderExamples: Map<DateOrder, Example>;
  /** The orders that all dates with several readings allow. */
  ambiguousDate?: Example & { orders: DateOrder[] };
  /** By order, a date valid in it, preferring one that shows a time and unpadded fields. */
  dateTemplates: Map<DateOrder, DateText>;
  booleanExample?: string;
}

function addNumber(profile: ColumnProfile, example: Example): void {
  const { text } = example;
  profile.hasLongInteger ||= /^\d{16,}$/.test(text);
  if (!/[.,]/.test(text)) return;
  profile.hasFraction ||= !/^-?\d+[.,]0{1,2}$/.test(text);
  const separator = findDecimalSeparator(text);
  const examples = separator ? profile.separatorExamples : profile.ambiguousNumbers;
  const key = separator ?? (text.includes('.') ? '.' : ',');
  if (!examples.has(key)) examples.set(key, example);
}

function rankTemplate({ fields, time }: DateText): number {
  return (time ? 2 : 0) + Number(fields.some((field) => field.length === 1));
}

function addDate(profile: ColumnProfile, example: Example): void {
  const dateText = splitDateText(example.text);
  if (!dateText) return;
  profile.hasTime ||= dateText.time !== undefined;
  profile.hasOffset ||= /[Z+-]/i.test(dateText.time ?? '');
  const orders = findDateOrders(dateText);
  for (const order of orders) {
    const template = profile.dateTemplates.get(order);
    if (!template || rankTemplate(dateText) > rankTemplate(template)) {
      profile.dateTemplates.set(order, dateText);
    }
    if (orders.length === 1 && !profile.orderExamples.has(order)) {
      profile.orderExamples.set(order, example);
    }
  }
  if (
    orders.length > 1 &&
    new Set(orders.map((order) => parseDateText(dateText, order))).size > 1
  ) {
    const previous = profile.ambiguousDate ?? { ...example, orders };
    const commonOrders = previous.orders.filter((order) => orders.includes(order));
    profile.ambiguousDate = { ...previous, orders: commonOrders };
  }
}

function addCell(profile: ColumnProfile, cell: Cell | undefined, rowNumber: number): void {
  const kind = classifyCell(cell);
  profile.counts[kind] += 1;
  if (cell === null || cell === undefined) return;
  if (typeof cell !== 'string') {
    profile.nativeCount += 1;
    profile.hasFraction ||= typeof cell === 'number' && !Number.isInteger(cell);
    profile.hasTime ||= typeof cell === 'object' && cell.dataType === 'datetime';
  } else if (kind === 'number') {
    addNumber(profile, { text: cell.trim(), rowNumber });
  } else if (kind === 'date') {
    addDate(profile, { text: cell.trim(), rowNumber });
  } else if (kind === 'bool') {
    profile.booleanExample ??= cell.trim();
  }
}

export async function profileColumn(rows: GridRow[], position: number): Promise<ColumnProfile> {
  const profile: ColumnProfile = {
    counts: { empty: 0, number: 0, date: 0, bool: 0, code: 0, missing: 0, text: 0 },
    nativeCount: 0,
    formulaCount: 0,
    hasFraction: false,
    hasLongInteger: false,
    hasTime: false,
    hasOffset: false,
    separatorExamples: new Map(),
    ambiguousNumbers: new Map(),
    orderExamples: new Map(),
    dateTemplates: new Map(),
  };
  await forEachYielding(rows, (row) => {
    addCell(profile, row.cells[position], row.rowNumber);
    if (row.formulaPositions?.includes(position)) profile.formulaCount += 1;
  });
  return profile;
}
