import type { GridRow } from '../files/grid/Grid';
import { type CellAddress, type CellRange, parseColumnPosition, parseRange } from './cellRange';
import { type CellContext, readCell } from './cellValue';
import { isColumnAggregate, shiftFormula } from './formulaText';
import { type Attributes, isTrueAttribute, parseXml, type XmlHandler } from './xml';

export interface SheetRow extends GridRow {
  /** By column position. Absent for the default style. */
  styleIndexes: number[];
}

export interface Formula extends CellAddress {
  /** Empty in a cell that takes it from `sharedFormula`. */
  text: string;
  sharedFormula?: Formula;
  /** The cells that an array formula fills. */
  arrayRange?: CellRange;
  hasResult: boolean;
}

export interface SheetContent {
  rows: SheetRow[];
  formulas: Formula[];
  /** The formulas that hold a shared text, by their `si` attribute. */
  sharedFormulas: Map<string | undefined, Formula>;
  mergedRanges: CellRange[];
  arrayRanges: CellRange[];
  columnStyles: { left: number; right: number; styleIndex: number }[];
  isProtected: boolean;
}

/** The text of `formula` when it is in, or is copied to, the cell at `address`. */
export function getFormulaText(formula: Formula, address: CellAddress = formula): string {
  const { text, rowNumber, position } = formula.sharedFormula ?? formula;
  if (address.rowNumber === rowNumber && address.position === position) return text;
  return shiftFormula(text, address.rowNumber - rowNumber, address.position - position);
}

class SheetHandler implements XmlHandler {
  readonly content: SheetContent = {
    rows: [],
    formulas: [],
    sharedFormulas: new Map(),
    mergedRanges: [],
    arrayRanges: [],
    columnStyles: [],
    isProtected: false,
  };
  readonly #context: CellContext;
  #formula: Formula | undefined;
  #row: SheetRow = { rowNumber: 0, cells: [], styleIndexes: [] };
  #position = -1;
  /** Undefined outside a cell. */
  #cellAttributes: Attributes | undefined;
  #formulaAttributes: Attributes = {};
  #cellText = '';
  #isPhonetic = false;

  constructor(context: CellContext) {
    this.#context = context;
  }

  openElement(name: string, attributes: Attributes): void {
    if (name === 'c') {
      this.#position = attributes.r ? parseColumnPosition(attributes.r) : this.#position + 1;
      this.#cellAttributes = attributes;
      this.#cellText = '';
      this.#formula = undefined;
    } else if (this.#cellAttributes) {
      if (name === 'f') this.#formulaAttributes = attributes;
      if (name === 'v' && this.#formula) this.#formula.hasResult = true;
      if (name === 'rPh') this.#isPhonetic = true;
    } else {
      this.#openSheetElement(name, attributes);
    }
  }

  closeElement(name: string, text: string): void {
    if (!this.#cellAttributes) return;
    if (name === 'c') this.#addCell(this.#cellAttributes);
    else if (name === 'v' && this.#cellAttributes.t !== 'inlineStr') this.#cellText = text;
    else if (name === 't' && !this.#isPhonetic) this.#cellText += text;
    else if (name === 'f') this.#addFormula(text);
    else if (name === 'rPh') this.#isPhonetic = false;
  }

  #openSheetElement(name: string, attributes: Attributes): void {
    const { content } = this;
    if (name === 'row') {
      const rowNumber = Number(attributes.r ?? this.#row.rowNumber + 1);
      this.#row = { rowNumber, cells: [], styleIndexes: [] };
      this.#position = -1;
    } else if (name === 'mergeCell' && attributes.ref) {
      content.mergedRanges.push(parseRange(attributes.ref));
    } else if (name === 'col' && attributes.style) {
      const [left, right] = [Number(attributes.min) - 1, Number(attributes.max) - 1];
      content.columnStyles.push({ left, right, styleIndex: Number(attributes.style) });
    } else if (name === 'sheetProtection') {
      content.isProtected = isTrueAttribute(attributes.sheet);
    }
  }

  #addCell({ t: type, s: style }: Attributes): void {
    const row = this.#row;
    const styleIndex = Number(style ?? 0);
    if (this.content.rows.at(-1) !== row) this.content.rows.push(row);
    if (styleIndex !== 0) row.styleIndexes[this.#position] = styleIndex;
    const cell = readCell(type, styleIndex, this.#cellText, this.#context);
    if (cell !== null) row.cells[this.#position] = cell;
    const numberStyle = this.#context.numberStyles[styleIndex];
    if (numberStyle?.kind === 'number') (row.scales ??= [])[this.#position] = numberStyle.scale;
    this.#cellAttributes = undefined;
  }

  #addFormula(text: string): void {
    const { t: type, si: sharedIndex, ref } = this.#formulaAttributes;
    const row = this.#row;
    const { sharedFormulas } = this.content;
    const formula: Formula = {
      rowNumber: row.rowNumber,
      position: this.#position,
      text,
      hasResult: false,
    };
    this.#formula = formula;
    if (type === 'shared' && text) sharedFormulas.set(sharedIndex, formula);
    if (type === 'shared' && !text) formula.sharedFormula = sharedFormulas.get(sharedIndex);
    if ((type === 'array' || type === 'dataTable') && ref) {
      formula.arrayRange = parseRange(ref);
      if (ref.includes(':')) this.content.arrayRanges.push(formula.arrayRange);
    }
    this.content.formulas.push(formula);
    (row.formulaPositions ??= []).push(this.#position);
    if (isColumnAggregate(text, row.rowNumber, this.#position)) row.hasAggregate = true;
  }
}

/** Parses a worksheet part, or some of its rows. `sharedFormulas` are those of the other rows. */
export async function parseSheet(
  part: Uint8Array,
  context: CellContext,
  sharedFormulas?: SheetContent['sharedFormulas'],
): Promise<SheetContent> {
  const handler = new SheetHandler(context);
  handler.content.sharedFormulas = new Map(sharedFormulas);
  await parseXml(part, handler);
  return handler.content;
}

/** The style of a cell, or that of its column if it has none. */
export function getStyleIndex(sheet: SheetContent, row: SheetRow | undefined, position: number) {
  const columnStyle = sheet.columnStyles.find(
    ({ left, right }) => position >= left && position <= right,
  );
  return row?.styleIndexes[position] ?? columnStyle?.styleIndex ?? 0;
}
