import { hash, randomUUID } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { ApiError } from '../http/ApiError';
import type { ServerDependencies } from '../http/ServerDependencies';
import type { ServerLimits } from '../http/serverLimits';

const UPLOAD_LIFETIME_MS = 60 * 60_000;
const EXPIRY_CHECK_INTERVAL_MS = 60_000;

interface StagedUpload {
  path: string;
  byteCount: number;
  expiryTime: number;
  writeResult: Promise<void>;
}

type UploadsById = Map<string, StagedUpload>;

/**
 * Keeps each device's uploaded images until a change stores them in the source. Nothing survives
 * a restart: the device keeps its own copy until the change is done, and uploads it again.
 */
export class UploadStore {
  private readonly dependencies: ServerDependencies;
  private readonly limits: ServerLimits;
  private readonly directory: string;
  private readonly uploadsByDeviceId = new Map<string, UploadsById>();
  private readonly expiryTimer: NodeJS.Timeout;

  constructor(dependencies: ServerDependencies, limits: ServerLimits) {
    this.dependencies = dependencies;
    this.limits = limits;
    this.directory = join(dependencies.dataDirectory, 'uploads');
    rmSync(this.directory, { recursive: true, force: true });
    mkdirSync(this.directory, { mode: 0o700 });
    this.expiryTimer = setInterval(() => void this.deleteExpired(), EXPIRY_CHECK_INTERVAL_MS);
    this.expiryTimer.unref();
  }

  /** Resolves with the attachment id. Staging the same bytes again only extends their lifetime. */
  async stageUpload(deviceId: string, bytes: Buffer): Promise<string> {
    await this.deleteExpired();
    const attachmentId = hash('sha256', bytes);
    const uploads = this.getUploads(deviceId);
    const upload = uploads.get(attachmentId) ?? this.writeUpload(uploads, bytes);
    upload.expiryTime = this.dependencies.getNow().getTime() + UPLOAD_LIFETIME_MS;
    uploads.set(attachmentId, upload);
    try {
      await upload.writeResult;
    } catch (error) {
      await this.deleteUpload(deviceId, attachmentId);
      throw error;
    }
    return attachmentId;
  }

  /** Resolves with undefined if the device has no such upload, or its file cannot be read. */
  async readUpload(deviceId: string, attachmentId: string): Promise<Buffer | undefined> {
    const upload = this.getUploads(deviceId).get(attachmentId);
    if (!upload) return undefined;
    try {
      await upload.writeResult;
      return await readFile(upload.path);
    } catch {
      await this.deleteUpload(deviceId, attachmentId);
      return undefined;
    }
  }

  async deleteUpload(deviceId: string, attachmentId: string): Promise<void> {
    const uploads = this.getUploads(deviceId);
    const upload = uploads.get(attachmentId);
    uploads.delete(attachmentId);
    // A file that cannot be deleted now, such as one that a virus scanner holds, goes on closing.
    if (upload) await rm(upload.path).catch(() => undefined);
  }

  async close(): Promise<void> {
    clearInterval(this.expiryTimer);
    await rm(this.directory, { recursive: true, force: true });
  }

  private getUploads(deviceId: string): UploadsById {
    const uploads = this.uploadsByDeviceId.get(deviceId) ?? new Map<string, StagedUpload>();
    this.uploadsByDeviceId.set(deviceId, uploads);
    return uploads;
  }

  private writeUpload(uploads: UploadsById, bytes: Buffer): StagedUpload {
    const { stagedUploadsPerDevice, stagedBytesPerDevice } = this.limits;
    const stagedBytes = [...uploads.values()].reduce((sum, { byteCount }) => sum + byteCount, 0);
    if (
      uploads.size >= stagedUploadsPerDevice ||
      stagedBytes + bytes.length > stagedBytesPerDevice
    ) {
      throw new ApiError(
        'rate_limited',
        `a device can stage at most ${stagedUploadsPerDevice} uploads and ${stagedBytesPerDevice} bytes`,
      );
    }
    const path = join(this.directory, randomUUID());
    const writeResult = writeFile(path, bytes, { mode: 0o600 });
    return { path, byteCount: bytes.length, expiryTime: Infinity, writeResult };
  }

  private async deleteExpired(): Promise<void> {
    const now = this.dependencies.getNow().getTime();
    for (const [deviceId, uploads] of this.uploadsByDeviceId) {
      for (const [attachmentId, { expiryTime }] of uploads) {
        if (expiryTime <= now) await this.deleteUpload(deviceId, attachmentId);
      }
    }
  }
}
