import { posix } from 'node:path';
import { promisify } from 'node:util';

import { unzip, type Unzipped, unzipSync } from 'fflate';

import { getErrorMessage } from '../../state/errors';
import { FileContentError, formatMebibytes } from '../files/fileErrors';
import { listElements } from './xml';

export const MAX_UNPACKED_BYTES = 200 * 2 ** 20;
/** The first bytes of the container that .xls files and encrypted workbooks use. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/** The files of a workbook's zip archive, by path. */
export type Parts = Unzipped;

export interface Relationship {
  id: string;
  /** The last segment of the type's URI, such as `worksheet`. */
  type: string;
  path: string;
}

/** Reads only the archive's directory. */
function measureUnpackedBytes(bytes: Uint8Array): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter(entry) {
      byteCount += entry.originalSize;
      return false;
    },
  });
  return byteCount;
}

export function assertUnpackedSize(byteCount: number): void {
  if (byteCount <= MAX_UNPACKED_BYTES) return;
  const limit = formatMebibytes(MAX_UNPACKED_BYTES);
  throw new FileContentError(
    `it unpacks to ${formatMebibytes(byteCount)}, and the limit is ${limit}`,
  );
}

export async function unpackParts(bytes: Buffer): Promise<Parts> {
  if (bytes.toString('hex', 0, 4) === COMPOUND_FILE_SIGNATURE) {
    throw new FileContentError(
      'it has a password or the old .xls format. Save it as an .xlsx workbook without a password',
    );
  }
  try {
    assertUnpackedSize(measureUnpackedBytes(bytes));
    return await promisify<Uint8Array, Parts>(unzip)(bytes);
  } catch (error) {
    if (error instanceof FileContentError) throw error;
    const cause = getErrorMessage(error);
    throw new FileContentError(`it is not an .xlsx workbook, or not completely saved (${cause})`);
  }
}

export function getPart(parts: Parts, path: string): Uint8Array {
  const part = parts[path];
  if (!part) throw new FileContentError(`the workbook lacks its part ${path}`);
  return part;
}

export function getRelationshipsPath(partPath: string): string {
  return posix.join(posix.dirname(partPath), '_rels', `${posix.basename(partPath)}.rels`);
}

/** `partPath` is empty for the relationships of the package itself. */
export async function readRelationships(parts: Parts, partPath: string): Promise<Relationship[]> {
  const elements = await listElements(parts[getRelationshipsPath(partPath)]);
  return elements
    .filter(({ name }) => name === 'Relationship')
    .map(({ attributes: { Id = '', Type = '', Target = '' } }) => ({
      id: Id,
      type: posix.basename(Type),
      path: posix.resolve('/', posix.dirname(partPath), Target).slice(1),
    }));
}
