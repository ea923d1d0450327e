import { getOrCreate } from '@rowpad/protocol/getOrCreate';
import { IMAGE_FORMATS } from '@rowpad/protocol/imageFormat';

import type { ImageData } from '@/api/ConnectorClient';

import type { ConnectorChannel } from '../connections/ConnectorChannel';
import type { ConnectionScope } from '../ConnectionScope';
import { deriveId } from '../ids';
import { IMAGE_USAGE_FORMAT } from '../storage/formats';
import type { ImageReference } from '../types';
import { LruIndex } from './LruIndex';

const IMAGE_LIMITS = { maxByteCount: 200 * 1024 * 1024, maxItemCount: 2_000 };

/** Files of the server's images. A changed image has another value, and so another file. */
export class ImageCache {
  readonly index: LruIndex;
  private readonly directory: string;
  private readonly downloadsByStem = new Map<string, Promise<string>>();

  constructor(
    private readonly scope: ConnectionScope,
    private readonly channel: ConnectorChannel,
  ) {
    const { files } = scope.services;
    this.directory = `images/${scope.connectionId}/cached`;
    this.index = new LruIndex(
      scope.openCollection(IMAGE_USAGE_FORMAT),
      IMAGE_LIMITS,
      async (paths) => {
        await Promise.all(paths.map((path) => files.deleteFile(path)));
      },
    );
  }

  async load(): Promise<void> {
    const files = await this.scope.services.files.listFiles(this.directory);
    await this.index.load(files.map(({ path }) => path));
  }

  findPath(reference: ImageReference): string | undefined {
    const stem = this.getStem(reference);
    return IMAGE_FORMATS.map((format) => `${stem}.${format}`).find((path) => this.index.has(path));
  }

  async putImage(reference: ImageReference, { bytes, format }: ImageData): Promise<string> {
    const path = `${this.getStem(reference)}.${format}`;
    await this.scope.services.files.writeBytes(path, bytes);
    await this.index.add(path, bytes.length);
    return path;
  }

  async loadImage(reference: ImageReference): Promise<string> {
    const path = this.findPath(reference);
    if (path !== undefined) {
      this.index.markUsed(path);
      return path;
    }
    const stem = this.getStem(reference);
    return getOrCreate(this.downloadsByStem, stem, () =>
      this.downloadImage(reference).finally(() => this.downloadsByStem.delete(stem)),
    );
  }

  private async downloadImage(reference: ImageReference): Promise<string> {
    const query = { form: reference.formId, key: reference.key, field: reference.field };
    const image = await this.channel.sendRequest((client) => client.downloadAttachment(query));
    return this.putImage(reference, image);
  }

  private getStem({ formId, key, field, value }: ImageReference): string {
    return `${this.directory}/${deriveId(JSON.stringify([formId, key, field, value]))}`;
  }
}
