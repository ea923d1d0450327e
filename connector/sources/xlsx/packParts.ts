import { promisify } from 'node:util';
import { constants, crc32, deflateRaw, deflateRawSync } from 'node:zlib';

import { Zip, type ZipInputFile } from 'fflate';
import pLimit from 'p-limit';

import { assertUnpackedSize } from './workbookParts';

const DEFLATE_METHOD = 8;
const FINAL_DEFLATE_BLOCK = deflateRawSync('');
/** Chunks that end in a sync flush concatenate to one stream. A save waits, hence level 1. */
const DEFLATE_OPTIONS = { level: 1, finishFlush: constants.Z_SYNC_FLUSH };
/** Leaves half of Node's thread pool to the file reads of other requests. */
const limitDeflation = pLimit(2);

const deflatedChunks = new WeakMap<Uint8Array, Buffer<ArrayBuffer>>();

async function deflateChunk(chunk: Uint8Array) {
  const deflatedChunk =
    deflatedChunks.get(chunk) ??
    // zlib returns a view of a larger buffer, which a copy does not retain.
    Buffer.from(await limitDeflation(() => promisify(deflateRaw)(chunk, DEFLATE_OPTIONS)));
  deflatedChunks.set(chunk, deflatedChunk);
  return deflatedChunk;
}

function countBytes(chunks: Uint8Array[]): number {
  return chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
}

/** Zips parts that are given in chunks. A chunk that an earlier call had is not deflated again. */
export async function packParts(chunksByPath: Map<string, Uint8Array[]>): Promise<Buffer> {
  assertUnpackedSize(countBytes([...chunksByPath.values()].flat()));
  const output: Uint8Array[] = [];
  const archive = new Zip((error, data) => {
    if (error) throw error;
    output.push(data);
  });
  for (const [filename, chunks] of chunksByPath) {
    const crc = chunks.reduce((checksum, chunk) => crc32(chunk, checksum), 0);
    const size = countBytes(chunks);
    const entry: ZipInputFile = { filename, size, crc, compression: DEFLATE_METHOD };
    archive.add(entry);
    for (const data of await Promise.all(chunks.map(deflateChunk))) {
      entry.ondata?.(null, data, false);
    }
    entry.ondata?.(null, FINAL_DEFLATE_BLOCK, true);
  }
  archive.end();
  return Buffer.concat(output);
}
