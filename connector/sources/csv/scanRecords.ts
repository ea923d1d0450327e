import { FileContentError } from '../files/fileErrors';

/** A record with its exact source text, so that a write can keep every field it does not change. */
export interface CsvRecord {
  /** One-based number of its first line. */
  lineNumber: number;
  /** As written, with any quotes and surrounding spaces. */
  rawFields: string[];
  /** With its line end. */
  text: string;
  lineEndCount: number;
  /** Empty if the file ends without one. */
  lineEnd: string;
}

const LINE_END_PATTERN = /\r\n?|\n/g;

export function isQuotedField(rawField: string): boolean {
  return /^[ \t]*"/.test(rawField);
}

function findClosingQuote(text: string, openingOffset: number): number {
  let offset = text.indexOf('"', openingOffset + 1);
  while (offset !== -1 && text[offset + 1] === '"') offset = text.indexOf('"', offset + 2);
  return offset;
}

function skipSpaces(text: string, startOffset: number, delimiter: string): number {
  let offset = startOffset;
  while (text[offset] !== delimiter && (text[offset] === ' ' || text[offset] === '\t')) offset += 1;
  return offset;
}

function isFieldEnd(character: string | undefined, delimiter: string): boolean {
  return character === delimiter || character === '\n' || character === '\r' || !character;
}

function findFieldEnd(text: string, startOffset: number, delimiter: string, lineNumber: number) {
  let offset = skipSpaces(text, startOffset, delimiter);
  if (text[offset] !== '"') {
    while (!isFieldEnd(text[offset], delimiter)) offset += 1;
    return offset;
  }
  const closingOffset = findClosingQuote(text, offset);
  if (closingOffset === -1) {
    throw new FileContentError(`the quote opened in line ${lineNumber} is never closed`);
  }
  offset = skipSpaces(text, closingOffset + 1, delimiter);
  if (isFieldEnd(text[offset], delimiter)) return offset;
  throw new FileContentError(
    `a quoted field that starts in line ${lineNumber} has text after its closing quote. ` +
      'Write a quote inside a field as "", or run init with the right --delimiter',
  );
}

/** Splits RFC 4180 text into records. Line ends may be mixed, and spaces may surround quotes. */
export function* scanRecords(text: string, delimiter: string): Generator<CsvRecord> {
  let offset = 0;
  let nextLineNumber = 1;
  while (offset < text.length) {
    const startOffset = offset;
    const lineNumber = nextLineNumber;
    const rawFields: string[] = [];
    do {
      const fieldStart = rawFields.length === 0 ? offset : offset + 1;
      offset = findFieldEnd(text, fieldStart, delimiter, lineNumber);
      rawFields.push(text.slice(fieldStart, offset));
    } while (text[offset] === delimiter);
    const lineEnd = text.startsWith('\r\n', offset) ? '\r\n' : (text[offset] ?? '');
    offset += lineEnd.length;
    const recordText = text.slice(startOffset, offset);
    const lineEndCount = recordText.match(LINE_END_PATTERN)?.length ?? 0;
    nextLineNumber += lineEndCount;
    yield { lineNumber, rawFields, text: recordText, lineEndCount, lineEnd };
  }
}
