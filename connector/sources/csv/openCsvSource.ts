import { parse } from 'node:path';

import type { Source, SourceOptions } from '../Source';
import { openFileSource } from '../files/openFileSource';
import { createCsvDocument } from './CsvDraft';
import { parseCsvFile } from './parseCsvFile';

const MAX_CSV_BYTES = 100 * 2 ** 20;

/** The file is one table, named like the file without its extension. */
export function openCsvSource(path: string, options: SourceOptions = {}): Promise<Source> {
  return openFileSource(path, {
    maxFileBytes: MAX_CSV_BYTES,
    async parseDocument(bytes, [previousSchema]) {
      return createCsvDocument(
        await parseCsvFile(bytes, parse(path).name, options, previousSchema),
      );
    },
  });
}
