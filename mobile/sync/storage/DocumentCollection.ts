import { z } from 'zod';

import type { ChunkedStorage } from './ChunkedStorage';

export interface DocumentFormat<Data> {
  name: string;
  version: number;
  schema: z.ZodType<Data>;
}

export type DocumentStorage = Pick<ChunkedStorage, 'listKeys' | 'read' | 'write' | 'remove'>;

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

export function serializeDocument<Data>({ version }: DocumentFormat<Data>, data: Data): string {
  return JSON.stringify({ version, data });
}

/** The documents of one format in one scope. Each has its version, and is validated on read. */
export class DocumentCollection<Data> {
  private readonly prefix: string;

  constructor(
    private readonly storage: DocumentStorage,
    scope: string,
    private readonly format: DocumentFormat<Data>,
  ) {
    this.prefix = `${scope}/${format.name}/`;
  }

  listIds(): string[] {
    return this.storage.listKeys(this.prefix).map((key) => key.slice(this.prefix.length));
  }

  /** An id whose document is absent, damaged or of another version is in `unreadableIds`. */
  async read(ids: readonly string[] = this.listIds()) {
    const texts = await this.storage.read(ids.map((id) => this.prefix + id));
    const documents = new Map<string, Data>();
    const unreadableIds: string[] = [];
    for (const [index, id] of ids.entries()) {
      const data = this.parseDocument(texts[index] ?? '');
      if (data === undefined) unreadableIds.push(id);
      else documents.set(id, data);
    }
    return { documents, unreadableIds };
  }

  write(id: string, data: Data): Promise<void> {
    return this.writeText(id, serializeDocument(this.format, data));
  }

  /** `text` is the result of `serializeDocument`. */
  writeText(id: string, text: string): Promise<void> {
    return this.storage.write(this.prefix + id, text);
  }

  remove(ids: readonly string[]): Promise<void> {
    return this.storage.remove(ids.map((id) => this.prefix + id));
  }

  private parseDocument(text: string): Data | undefined {
    try {
      const { version, data } = envelopeSchema.parse(JSON.parse(text));
      return version === this.format.version ? this.format.schema.parse(data) : undefined;
    } catch {
      return undefined;
    }
  }
}
