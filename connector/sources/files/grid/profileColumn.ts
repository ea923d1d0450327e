import { forEachYielding } from '../forEachYielding';
import { CELL_KINDS, type CellKind, classifyCell } from './classifyCell';
import {
  type DateOrder,
  type DateText,
  findDateOrders,
  parseDateText,
  splitDateText,
} from './dateSpelling';
import type { Cell, GridRow } from './Grid';
import { type DecimalSeparator, findDecimalSeparator } from './numberSpelling';
import type { RowBlock } from './rowBlocks';

export interface Example {
  text: string;
  rowNumber: number;
}

interface AmbiguousDate extends Example {
  orders: DateOrder[];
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
  ambiguousDate?: AmbiguousDate;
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
  addExample(examples, key, example);
}

function rankTemplate({ fields, time }: DateText): number {
  return (time ? 2 : 0) + Number(fields.some((field) => field.length === 1));
}

function addDateTemplate(profile: ColumnProfile, order: DateOrder, dateText: DateText): void {
  const template = profile.dateTemplates.get(order);
  if (!template || rankTemplate(dateText) > rankTemplate(template)) {
    profile.dateTemplates.set(order, dateText);
  }
}

function addAmbiguousDate(profile: ColumnProfile, date: AmbiguousDate): void {
  const firstDate = profile.ambiguousDate ?? date;
  const orders = firstDate.orders.filter((order) => date.orders.includes(order));
  profile.ambiguousDate = { ...firstDate, orders };
}

function addExample<Key>(examples: Map<Key, Example>, key: Key, example: Example): void {
  if (!examples.has(key)) examples.set(key, example);
}

function addDate(profile: ColumnProfile, example: Example): void {
  const dateText = splitDateText(example.text);
  if (!dateText) return;
  profile.hasTime ||= dateText.time !== undefined;
  profile.hasOffset ||= /[Z+-]/i.test(dateText.time ?? '');
  const orders = findDateOrders(dateText);
  for (const order of orders) {
    addDateTemplate(profile, order, dateText);
    if (orders.length === 1) addExample(profile.orderExamples, order, example);
  }
  if (
    orders.length > 1 &&
    new Set(orders.map((order) => parseDateText(dateText, order))).size > 1
  ) {
    addAmbiguousDate(profile, { ...example, orders });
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

function createEmptyProfile(): ColumnProfile {
  return {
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
}

function profileRows(rows: GridRow[], position: number): ColumnProfile {
  const profile = createEmptyProfile();
  for (const row of rows) {
    addCell(profile, row.cells[position], row.rowNumber);
    if (row.formulaPositions?.includes(position)) profile.formulaCount += 1;
  }
  return profile;
}

/** Has the effect of adding each of the cells that `next` describes. */
function addProfile(profile: ColumnProfile, next: ColumnProfile): void {
  for (const kind of CELL_KINDS) profile.counts[kind] += next.counts[kind];
  profile.nativeCount += next.nativeCount;
  profile.formulaCount += next.formulaCount;
  profile.hasFraction ||= next.hasFraction;
  profile.hasLongInteger ||= next.hasLongInteger;
  profile.hasTime ||= next.hasTime;
  profile.hasOffset ||= next.hasOffset;
  profile.booleanExample ??= next.booleanExample;
  for (const entry of next.separatorExamples) addExample(profile.separatorExamples, ...entry);
  for (const entry of next.ambiguousNumbers) addExample(profile.ambiguousNumbers, ...entry);
  for (const entry of next.orderExamples) addExample(profile.orderExamples, ...entry);
  for (const entry of next.dateTemplates) addDateTemplate(profile, ...entry);
  if (next.ambiguousDate) addAmbiguousDate(profile, next.ambiguousDate);
}

export async function profileColumn(blocks: RowBlock[], position: number): Promise<ColumnProfile> {
  const profile = createEmptyProfile();
  await forEachYielding(blocks, ({ rows, profilesByPosition }) => {
    const blockProfile = profilesByPosition.get(position) ?? profileRows(rows, position);
    profilesByPosition.set(position, blockProfile);
    addProfile(profile, blockProfile);
  });
  return profile;
}
