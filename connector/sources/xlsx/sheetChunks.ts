import { FileContentError } from '../files/fileErrors';
import { forEachYielding } from '../files/forEachYielding';
import { getBlockIndex } from '../files/grid/rowBlocks';
import { decodeXml } from './xml';
import { getAttribute, getPrefix, getStartTag } from './xmlText';

const SHEET_DATA_START_PATTERN = /<(?:\w+:)?sheetData(?=[\s/>])[^>]*>/;
const ROW_START_PATTERN = /<(?:\w+:)?row(?=[\s/>])[^>]*>/g;

/** The `row` elements whose numbers have one block index. */
export interface RowChunk {
  /** A row without an `r` attribute is numbered by its predecessor, which another chunk holds. */
  firstRowNumber: number;
  bytes: Uint8Array;
}

/** A worksheet part, cut so that a save parses and compresses only the chunks that it changes. */
export interface SheetChunks {
  /** The namespace prefix that the sheet's elements have. */
  prefix: string;
  /** Up to the first row. */
  head: string;
  rowChunks: Map<number, RowChunk>;
  /** From the end tag of `sheetData`. */
  tail: string;
}

function* findRowStarts(xml: string, firstRowNumber: number) {
  let nextRowNumber = firstRowNumber;
  for (const { 0: startTag, index: offset } of xml.matchAll(ROW_START_PATTERN)) {
    const rowNumber = Number(getAttribute(startTag, 'r') ?? nextRowNumber);
    if (!(rowNumber >= nextRowNumber)) {
      throw new FileContentError(`row ${rowNumber} of a sheet is out of order`);
    }
    nextRowNumber = rowNumber + 1;
    yield { rowNumber, offset };
  }
}

/** The text of each row, by row number. */
export function splitRowChunk({ firstRowNumber, bytes }: RowChunk): Map<number, string> {
  const xml = decodeXml(bytes);
  const starts = [...findRowStarts(xml, firstRowNumber)];
  return new Map(
    starts.map(({ rowNumber, offset }, index) => [
      rowNumber,
      xml.slice(offset, starts[index + 1]?.offset),
    ]),
  );
}

export async function splitSheetPart(part: Uint8Array): Promise<SheetChunks> {
  // In Latin-1 the offset of a character is that of its byte, and all markup is ASCII.
  const xml = Buffer.from(part.buffer, part.byteOffset, part.length).toString('latin1');
  const sheetData = SHEET_DATA_START_PATTERN.exec(xml);
  if (!sheetData) throw new FileContentError('a sheet has no sheetData element');
  const [startTag] = sheetData;
  const prefix = getPrefix(startTag);
  const endTag = `</${prefix}sheetData`;
  const bodyOffset = sheetData.index + startTag.length;
  const isEmpty = startTag.endsWith('/>');
  const endOffset = isEmpty ? bodyOffset : xml.lastIndexOf(endTag);
  const body = part.subarray(bodyOffset, endOffset);

  const starts: { rowNumber: number; offset: number }[] = [];
  await forEachYielding(findRowStarts(xml.slice(bodyOffset, endOffset), 1), (start) => {
    const previousIndex = getBlockIndex(starts.at(-1)?.rowNumber ?? -1);
    if (getBlockIndex(start.rowNumber) > previousIndex) starts.push(start);
  });
  const rowChunks = new Map(
    starts.map(({ rowNumber, offset }, index) => [
      getBlockIndex(rowNumber),
      { firstRowNumber: rowNumber, bytes: body.subarray(offset, starts[index + 1]?.offset) },
    ]),
  );
  const head = decodeXml(part.subarray(0, bodyOffset + (starts[0]?.offset ?? body.length)));
  const tail = decodeXml(part.subarray(endOffset));
  if (!isEmpty) return { prefix, head, rowChunks, tail };
  const openHead = head.slice(0, -startTag.length) + getStartTag(startTag);
  return { prefix, head: openHead, rowChunks, tail: `${endTag}>${tail}` };
}

export function listInOrder<Item>(itemsByIndex: Map<number, Item>): Item[] {
  return [...itemsByIndex].sort(([left], [right]) => left - right).map(([, item]) => item);
}

export function listChunkBytes({ head, rowChunks, tail }: SheetChunks): Uint8Array[] {
  const rowBytes = listInOrder(rowChunks).map((chunk) => chunk.bytes);
  return [Buffer.from(head), ...rowBytes, Buffer.from(tail)];
}
