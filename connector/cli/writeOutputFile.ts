import { writeFileSync, type WriteFileOptions } from 'node:fs';

import { describeFileError } from '../state/errors';

export function writeOutputFile(path: string, content: string, options?: WriteFileOptions): void {
  try {
    writeFileSync(path, content, options);
  } catch (error) {
    throw new Error(`Cannot write ${path}: ${describeFileError(error)}`, { cause: error });
  }
}
