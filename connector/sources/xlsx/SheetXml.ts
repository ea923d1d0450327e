import { getBlockIndex } from '../files/grid/rowBlocks';
import {
  type CellAddress,
  type CellRange,
  containsCell,
  formatAddress,
  formatRange,
  parseColumnPosition,
  parseRange,
} from './cellRange';
import { listInOrder, type RowChunk, type SheetChunks, splitRowChunk } from './sheetChunks';
import {
  createElementPattern,
  getAttribute,
  getStartTag,
  removeAttribute,
  setAttribute,
} from './xmlText';

const CELL_PATTERN = createElementPattern('c');

/** Moves the end of the `ref` of every `localName` element in `xml` out to `address`. */
export function extendReferences(
  xml: string,
  localName: string,
  { rowNumber, position }: CellAddress,
) {
  return xml.replace(new RegExp(`<(?:\\w+:)?${localName}\\s[^>]*>`, 'g'), (startTag) => {
    const reference = getAttribute(startTag, 'ref');
    if (!reference) return startTag;
    const range = parseRange(reference);
    if (range.bottom >= rowNumber) return startTag;
    const right = Math.max(range.right, position);
    return setAttribute(startTag, 'ref', formatRange({ ...range, right, bottom: rowNumber }));
  });
}

function joinRows(rows: Map<number, string>): RowChunk {
  const firstRowNumber = Math.min(...rows.keys());
  const [firstRowXml = '', ...otherRows] = listInOrder(rows);
  const xml = setAttribute(firstRowXml, 'r', `${firstRowNumber}`) + otherRows.join('');
  return { firstRowNumber, bytes: Buffer.from(xml) };
}

/** Replaces single cells in the text of a worksheet part. */
export class SheetXml {
  readonly prefix: string;
  readonly #rowChunks: Map<number, RowChunk>;
  /** The text of each row, for the chunks that have been read. */
  readonly #rowsByBlockIndex = new Map<number, Map<number, string>>();
  readonly #editedRowNumbers = new Set<number>();
  #head: string;
  #tail: string;

  constructor({ prefix, head, rowChunks, tail }: SheetChunks) {
    this.prefix = prefix;
    this.#head = head;
    this.#rowChunks = rowChunks;
    this.#tail = tail;
  }

  getRow(rowNumber: number): string {
    const rowXml = this.#getRows(getBlockIndex(rowNumber)).get(rowNumber);
    return setAttribute(rowXml ?? `<${this.prefix}row/>`, 'r', `${rowNumber}`);
  }

  isRowEdited(rowNumber: number): boolean {
    return this.#editedRowNumbers.has(rowNumber);
  }

  /** Replaces one `c` element. `edit` gets an empty element for a cell that has none. */
  editCell(address: CellAddress, edit: (cellXml: string) => string): void {
    const { rowNumber } = address;
    const rowXml = this.getRow(rowNumber);
    const cells = new Map<number, string>();
    let position = -1;
    for (const [cellXml] of rowXml.matchAll(CELL_PATTERN)) {
      const reference = getAttribute(cellXml, 'r');
      position = reference ? parseColumnPosition(reference) : position + 1;
      cells.set(position, setAttribute(cellXml, 'r', formatAddress({ rowNumber, position })));
    }
    const cellXml = cells.get(address.position);
    cells.set(
      address.position,
      edit(cellXml ?? `<${this.prefix}c r="${formatAddress(address)}"/>`),
    );
    // `spans` is an optional hint at the columns in use, which a new cell may lie outside.
    const startTag = getStartTag(cellXml ? rowXml : removeAttribute(rowXml, 'spans'));
    const editedXml = `${startTag}${listInOrder(cells).join('')}</${this.prefix}row>`;
    this.#getRows(getBlockIndex(rowNumber)).set(rowNumber, editedXml);
    this.#editedRowNumbers.add(rowNumber);
  }

  /** Makes the used range, and a filter on the row `headerRowNumber`, include a new cell. */
  extendRanges(address: CellAddress, headerRowNumber: number): void {
    this.#head = extendReferences(this.#head, 'dimension', address);
    this.#tail = this.#tail.replace(createElementPattern('autoFilter'), (filterXml) => {
      const { top, right } = parseRange(getAttribute(filterXml, 'ref') ?? 'A1');
      if (top !== headerRowNumber) return filterXml;
      return extendReferences(filterXml, 'autoFilter', { ...address, position: right });
    });
  }

  removeHyperlinks(range: CellRange): void {
    const isInside = (linkXml: string) => {
      const { top, bottom, left } = parseRange(getAttribute(linkXml, 'ref') ?? 'A1');
      return top === bottom && containsCell(range, { rowNumber: top, position: left });
    };
    this.#tail = this.#tail
      .replace(createElementPattern('hyperlink'), (linkXml) => (isInside(linkXml) ? '' : linkXml))
      .replace(/<(?:\w+:)?hyperlinks>\s*<\/(?:\w+:)?hyperlinks>/, '');
  }

  /** The part with only the row chunks that were edited, and the whole part. */
  serialize(): { changes: SheetChunks; whole: SheetChunks } {
    const blockIndexes = new Set([...this.#editedRowNumbers].map(getBlockIndex));
    const rowChunks = new Map(
      [...blockIndexes].map((blockIndex) => [blockIndex, joinRows(this.#getRows(blockIndex))]),
    );
    const changes = { prefix: this.prefix, head: this.#head, rowChunks, tail: this.#tail };
    const whole = { ...changes, rowChunks: new Map([...this.#rowChunks, ...rowChunks]) };
    return { changes, whole };
  }

  #getRows(blockIndex: number): Map<number, string> {
    const chunk = this.#rowChunks.get(blockIndex);
    const rows =
      this.#rowsByBlockIndex.get(blockIndex) ??
      (chunk ? splitRowChunk(chunk) : new Map<number, string>());
    this.#rowsByBlockIndex.set(blockIndex, rows);
    return rows;
  }
}
