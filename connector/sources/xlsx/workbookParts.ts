import { posix } from 'node:path';
import { promisify } from 'node:util';

import {
  type AsyncZipOptions,
  type AsyncZippable,
  unzip,
  type Unzipped,
  unzipSync,
  zip,
} from 'fflate';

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

export async function unpackParts(bytes: Buffer): Promise<Parts> {
  if (bytes.toString('hex', 0, 4) === COMPOUND_FILE_SIGNATURE) {
    throw new FileContentError(
      'it has a password or the old .xls format. Save it as an .xlsx workbook without a password',
    );
  }
  try {
    const byteCount = measureUnpackedBytes(bytes);
    if (byteCount <= MAX_UNPACKED_BYTES) return await promisify<Uint8Array, Parts>(unzip)(bytes);
    const limit = formatMebibytes(MAX_UNPACKED_BYTES);
    throw new FileContentError(
      `it unpacks to ${formatMebibytes(byteCount)}, and the limit is ${limit}`,
    );
  } catch (error) {
    if (error instanceof FileContentError) throw error;
    const cause = getErrorMessage(error);
    throw new FileContentError(`it is not an .xlsx workbook, or not completely saved (${cause})`);
  }
}

/** Uses the fastest compression level, because a save waits for it. */
export function packParts(parts: Parts): Promise<Uint8Array> {
  return promisify<AsyncZippable, AsyncZipOptions, Uint8Array>(zip)(parts, { level: 1 });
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
