import { FileContentError } from '../files/fileErrors';
import { forEachYielding } from '../files/forEachYielding';
import {
  type CellAddress,
  type CellRange,
  containsCell,
  formatAddress,
  formatRange,
  parseColumnPosition,
  parseRange,
} from './cellRange';
import {
  createElementPattern,
  getAttribute,
  getPrefix,
  getStartTag,
  removeAttribute,
  setAttribute,
} from './xmlText';

const ROW_PATTERN = createElementPattern('row');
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

/** The text of a worksheet part, split into rows so that single cells can be replaced. */
export class SheetXml {
  /** The namespace prefix that the sheet's elements have. */
  readonly prefix: string;
  readonly #rows = new Map<number, string>();
  #head: string;
  #tail: string;

  private constructor(xml: string, sheetData: RegExpExecArray) {
    this.prefix = getPrefix(sheetData[0]);
    this.#head = xml.slice(0, sheetData.index) + getStartTag(sheetData[0]);
    this.#tail = `</${this.prefix}sheetData>${xml.slice(sheetData.index + sheetData[0].length)}`;
  }

  static async split(xml: string): Promise<SheetXml> {
    const sheetData = createElementPattern('sheetData').exec(xml);
    if (!sheetData) throw new FileContentError('a sheet has no sheetData element');
    const sheetXml = new SheetXml(xml, sheetData);
    let rowNumber = 0;
    await forEachYielding(sheetData[0].matchAll(ROW_PATTERN), ([rowXml]) => {
      rowNumber = Number(getAttribute(rowXml, 'r') ?? rowNumber + 1);
      sheetXml.#rows.set(rowNumber, rowXml);
    });
    return sheetXml;
  }

  getRow(rowNumber: number): string {
    return setAttribute(this.#rows.get(rowNumber) ?? `<${this.prefix}row/>`, 'r', `${rowNumber}`);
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
    this.#rows.set(rowNumber, `${startTag}${joinInOrder(cells)}</${this.prefix}row>`);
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

  serialize(): string {
    return this.#head + joinInOrder(this.#rows) + this.#tail;
  }
}

function joinInOrder(xmlByIndex: Map<number, string>): string {
  const indexes = [...xmlByIndex.keys()].sort((left, right) => left - right);
  return indexes.map((index) => xmlByIndex.get(index)).join('');
}
