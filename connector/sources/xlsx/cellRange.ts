export const MAX_ROW_NUMBER = 1_048_576;
export const MAX_COLUMN_POSITION = 16_383;

export interface CellAddress {
  /** One-based. */
  rowNumber: number;
  /** Zero-based. */
  position: number;
}

/** Inclusive. */
export interface CellRange {
  top: number;
  bottom: number;
  left: number;
  right: number;
}

/** The zero-based position of the column letters that `address` starts with; -1 without any. */
export function parseColumnPosition(address: string): number {
  let columnNumber = 0;
  for (let index = 0; address.charCodeAt(index) >= 65; index += 1) {
    columnNumber = columnNumber * 26 + address.charCodeAt(index) - 64;
  }
  return columnNumber - 1;
}

export function formatColumnLetters(position: number): string {
  const letter = String.fromCharCode(65 + (position % 26));
  return position < 26 ? letter : formatColumnLetters(Math.floor(position / 26) - 1) + letter;
}

export function formatAddress({ rowNumber, position }: CellAddress): string {
  return `${formatColumnLetters(position)}${rowNumber}`;
}

/** Accepts `B2`, `$B$2:C9`, `B:C` and `2:9`. */
export function parseRange(text: string): CellRange {
  const corners = text.replaceAll('$', '').split(':');
  const positions = corners.map(parseColumnPosition);
  const rowNumbers = corners.map((corner) => Number(corner.replace(/\D/g, '')));
  const isWholeRows = positions.includes(-1);
  const isWholeColumns = rowNumbers.includes(0);
  return {
    top: isWholeColumns ? 1 : Math.min(...rowNumbers),
    bottom: isWholeColumns ? MAX_ROW_NUMBER : Math.max(...rowNumbers),
    left: isWholeRows ? 0 : Math.min(...positions),
    right: isWholeRows ? MAX_COLUMN_POSITION : Math.max(...positions),
  };
}

export function formatRange({ top, bottom, left, right }: CellRange): string {
  return `${formatColumnLetters(left)}${top}:${formatColumnLetters(right)}${bottom}`;
}

export function containsCell(range: CellRange, { rowNumber, position }: CellAddress): boolean {
  const { top, bottom, left, right } = range;
  return rowNumber >= top && rowNumber <= bottom && position >= left && position <= right;
}
