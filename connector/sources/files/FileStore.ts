import { setTimeout } from 'node:timers/promises';

import pLimit from 'p-limit';

import type { TableSchema } from '../Source';
import type { FileDocument, FileFormat } from './FileDocument';
import { convertFileError, FileContentError, formatMebibytes } from './fileErrors';
import {
  assertSignature,
  computeFileDigest,
  type FileContent,
  readSignature,
  readStableFile,
} from './readStableFile';
import { assertFileIsWritable, replaceFile } from './replaceFile';

/** A changed file must stay the same this long before it counts as completely saved. */
const SETTLE_DELAY_MS = 100;

export interface FileSnapshot {
  document: FileDocument;
  digest: string;
}

/** Keeps the parsed content of one file, and parses it again when the file changes. */
export class FileStore {
  readonly path: string;
  readonly #format: FileFormat;
  readonly #runExclusively = pLimit(1);
  #snapshot: FileSnapshot | undefined;
  /** Those of the last snapshot, which outlive it. */
  #schemas: TableSchema[] = [];
  /** While the file has this signature, it holds the bytes of #snapshot. */
  #verifiedSignature: string | undefined;
  /** Saves parsing a faulty file again on every request. */
  #failure: { digest: string; error: FileContentError } | undefined;
  #queuedLoad: Promise<FileSnapshot> | undefined;

  constructor(path: string, format: FileFormat) {
    this.path = path;
    this.#format = format;
  }

  /** The file as it is at the time of this call, or later. Waiting callers share one check. */
  loadSnapshot(): Promise<FileSnapshot> {
    this.#queuedLoad ??= this.#runExclusively(() => {
      this.#queuedLoad = undefined;
      return this.#refreshSnapshot().catch((error: unknown) => {
        throw convertFileError(error, 'read', this.path);
      });
    });
    return this.#queuedLoad;
  }

  /** Writes `bytes`, which parse to `document`, unless the file has changed since `base`. */
  async replaceContent(base: FileSnapshot, bytes: Buffer, document: FileDocument): Promise<void> {
    const { maxFileBytes } = this.#format;
    if (bytes.length > maxFileBytes) {
      throw new FileContentError(`the size limit is ${formatMebibytes(maxFileBytes)}`);
    }
    const digest = await computeFileDigest(bytes);
    await this.#runExclusively(async () => {
      await replaceFile(this.path, bytes, async () => {
        const content = await this.#readContent();
        if (content.digest !== base.digest) throw new Error('another program changed it meanwhile');
        await assertFileIsWritable(this.path);
        await assertSignature(this.path, content.signature);
      });
      this.#snapshot = { document, digest };
      this.#verifiedSignature = undefined;
    });
  }

  #readContent(): Promise<FileContent> {
    return readStableFile(this.path, this.#format.maxFileBytes);
  }

  async #refreshSnapshot(): Promise<FileSnapshot> {
    if (this.#snapshot && this.#verifiedSignature === (await readSignature(this.path))) {
      return this.#snapshot;
    }
    const content = await this.#readContent();
    if (this.#failure?.digest === content.digest) throw this.#failure.error;
    if (this.#snapshot?.digest !== content.digest) {
      this.#releaseSnapshot();
      this.#snapshot = { document: await this.#parseContent(content), digest: content.digest };
    }
    this.#verifiedSignature = content.isSignatureReliable ? content.signature : undefined;
    return this.#snapshot;
  }

  /** Frees the old rows before a parse, so that a large file is not in memory twice. */
  #releaseSnapshot(): void {
    this.#schemas = this.#snapshot?.document.tables.map((table) => table.schema) ?? this.#schemas;
    this.#snapshot = undefined;
  }

  async #parseContent(content: FileContent): Promise<FileDocument> {
    const settleDelay = setTimeout(content.isSignatureReliable ? 0 : SETTLE_DELAY_MS);
    try {
      const document = await this.#format.parseDocument(content.bytes, this.#schemas);
      await settleDelay;
      await assertSignature(this.path, content.signature);
      return document;
    } catch (error) {
      if (error instanceof FileContentError) this.#failure = { digest: content.digest, error };
      throw error;
    }
  }
}
