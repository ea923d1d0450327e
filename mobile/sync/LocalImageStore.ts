import { getOrCreate } from '@rowpad/protocol/getOrCreate';
import { getFormatOfPath, type ImageFormat } from '@rowpad/protocol/imageFormat';
import type { FieldValue } from '@rowpad/protocol/record';

import type { ImageData } from '@/api/ConnectorClient';

import { ignoreFailure } from './async/ignoreFailure';
import type { ConnectionScope } from './ConnectionScope';
import { createId } from './ids';

const LOCAL_IMAGE_PATTERN = /^local-image:([\da-f-]{36}\.(?:jpg|png|bmp))$/;

export function isLocalImageValue(value: string): boolean {
  return LOCAL_IMAGE_PATTERN.test(value);
}

/** Images that exist on this device only. Each file lives while a draft or a change owns it. */
export class LocalImageStore {
  private readonly directory: string;
  private readonly ownersByPath = new Map<string, Set<string>>();
  private readonly pathsByOwner = new Map<string, Set<string>>();

  constructor(private readonly scope: ConnectionScope) {
    this.directory = `images/${scope.connectionId}/local`;
  }

  /** Undefined unless `value` names a local image. */
  getPath(value: FieldValue | undefined): string | undefined {
    const fileName = typeof value === 'string' && LOCAL_IMAGE_PATTERN.exec(value)?.[1];
    return fileName ? `${this.directory}/${fileName}` : undefined;
  }

  /** Returns the value for the image's field. */
  importImage(temporaryUri: string, format: ImageFormat): Promise<string> {
    return this.createFile(format, (path) =>
      this.scope.services.files.importFile(temporaryUri, path),
    );
  }

  /** Returns the value for the copy's field. */
  async copyImage(sourcePath: string): Promise<string> {
    const { bytes, format } = await this.readImage(sourcePath);
    return this.createFile(format, (path) => this.scope.services.files.writeBytes(path, bytes));
  }

  async readImage(path: string): Promise<ImageData> {
    return {
      bytes: await this.scope.services.files.readBytes(path),
      format: getFormatOfPath(path),
    };
  }

  /** Adds the images among `values` to those of `owner`. */
  retainImages(owner: string, values: readonly FieldValue[]): void {
    for (const path of values.flatMap((value) => this.getPath(value) ?? [])) {
      getOrCreate(this.pathsByOwner, owner, () => new Set<string>()).add(path);
      getOrCreate(this.ownersByPath, path, () => new Set<string>()).add(owner);
    }
  }

  /** Deletes the files that have no other owner. Never rejects. */
  async releaseImages(owner: string): Promise<void> {
    const paths = [...(this.pathsByOwner.get(owner) ?? [])];
    this.pathsByOwner.delete(owner);
    for (const path of paths) {
      const owners = this.ownersByPath.get(path);
      owners?.delete(owner);
      if (owners?.size === 0) this.ownersByPath.delete(path);
    }
    await this.deleteFiles(paths.filter((path) => !this.ownersByPath.has(path)));
  }

  /** For launch only: an open editor may hold an image that is in no draft yet. */
  async deleteUnownedImages(): Promise<void> {
    await this.deleteFiles((await this.listPaths()).filter((path) => !this.ownersByPath.has(path)));
  }

  async deleteAllImages(): Promise<void> {
    await this.deleteFiles(await this.listPaths());
  }

  private async listPaths(): Promise<string[]> {
    const files = await this.scope.services.files.listFiles(this.directory);
    return files.map(({ path }) => path);
  }

  private async createFile(format: ImageFormat, write: (path: string) => Promise<void>) {
    const fileName = `${createId(this.scope.services.system)}.${format}`;
    await write(`${this.directory}/${fileName}`);
    return `local-image:${fileName}`;
  }

  private async deleteFiles(paths: string[]): Promise<void> {
    const { files } = this.scope.services;
    await Promise.all(paths.map((path) => ignoreFailure(files.deleteFile(path))));
  }
}
