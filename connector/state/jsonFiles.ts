import { readFileSync, statSync } from 'node:fs';

import { z } from 'zod';

import { describeFileError, getErrorMessage } from './errors';

const MAX_TEXT_FILE_BYTES = 10 * 1024 * 1024;
const UTF16_BYTE_ORDER_MARK = 'fffe';

/**
 * Reads UTF-8, or UTF-16 with a byte order mark, which is what `>` writes in Windows PowerShell.
 * Any other encoding is refused, because decoding it would replace characters.
 */
export function readTextFile(path: string): string {
  try {
    if (statSync(path).size > MAX_TEXT_FILE_BYTES) throw new Error('it is larger than 10 MB');
    const bytes = readFileSync(path);
    return bytes.toString('hex', 0, 2) === UTF16_BYTE_ORDER_MARK
      ? new TextDecoder('utf-16le', { fatal: true }).decode(bytes)
      : new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new Error(`Cannot read ${path}: ${describeFileError(error)}`, { cause: error });
  }
}

export function readJsonFile(path: string): unknown {
  const text = readTextFile(path);
  try {
    return JSON.parse(text);
  } catch (error) {
    // V8 quotes the text around an unexpected token, which may be part of a password.
    const reason = getErrorMessage(error).replace(/, (\.\.\.)?".*$/s, '');
    throw new Error(`${path} is not valid JSON: ${reason}`, { cause: error });
  }
}

export function formatJson(value: unknown): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}

/** A property path in JavaScript notation, such as `controls[3].lookup`. */
export function formatPropertyPath(path: readonly PropertyKey[]): string {
  return z.core.toDotPath(path);
}
