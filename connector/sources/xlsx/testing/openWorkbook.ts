import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { openTestFile, type TestTableOptions } from '../../files/testing/testFiles';
import { buildWorkbook, type TestSheet, type TestWorkbookOptions } from './buildWorkbook';

/** The text of each part, by path. */
function readParts(bytes: Uint8Array): Record<string, string> {
  const entries = Object.entries(unzipSync(bytes));
  return Object.fromEntries(entries.map(([path, part]) => [path, strFromU8(part)]));
}

export async function openWorkbookBytes(bytes: Uint8Array, options?: TestTableOptions) {
  const file = await openTestFile('book.xlsx', bytes, options);
  const originalParts = readParts(bytes);
  const readPart = (path: string) => readParts(readFileSync(file.path))[path];
  return {
    ...file,
    originalParts,
    readPart,
    readCellXml: (address: string, sheetNumber = 1) =>
      readPart(`xl/worksheets/sheet${sheetNumber}.xml`).match(
        new RegExp(`<c[^>]* r="${address}"[^>]*?(?:/>|>.*?</c>)`, 's'),
      )?.[0],
    listChangedParts() {
      const parts = readParts(readFileSync(file.path));
      const paths = new Set([...Object.keys(originalParts), ...Object.keys(parts)]);
      return [...paths].filter((path) => parts[path] !== originalParts[path]).sort();
    },
  };
}

export function openWorkbook(
  sheets: TestSheet[],
  options: TestWorkbookOptions & TestTableOptions = {},
) {
  return openWorkbookBytes(buildWorkbook(sheets, options), options);
}
