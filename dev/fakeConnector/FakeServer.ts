import type {
  AttachmentQuery,
  ChangeRequest,
  LicenceState,
  PairRequest,
  PairResponse,
} from '@rowpad/protocol/api';
import type { ErrorCode } from '@rowpad/protocol/errors';
import { getKeyFields } from '@rowpad/protocol/formFields';
import { MAX_ATTACHMENT_BYTES } from '@rowpad/protocol/limits';
import type { FormRecord } from '@rowpad/protocol/record';

import type { ImageData } from '@/api/ConnectorClient';
import { ConnectorError } from '@/api/ConnectorError';
import type { Clock } from '@/device/types';

import { DEV_PAIRING_CODE } from '../devPairingCode';
import { applyChange } from './applyChange';
import type { FakeDatabase } from './FakeDatabase';
import { findRowByKey } from './readRecords';

const TRIAL_DURATION_MS = 10 * 24 * 60 * 60 * 1000;

export interface Refusal {
  code: ErrorCode;
  field?: string;
}

interface FakeServerOptions {
  connectorId: string;
  name: string;
  user: string | undefined;
  clock: Clock;
}

/** The connector's own state: devices, licence and journal. */
export class FakeServer {
  licenceState: LicenceState = 'trial';
  /** Every new update or delete finds its row changed. */
  isConflicting = false;
  changeRefusal: Refusal | null = null;
  pairingRefusal: ErrorCode | null = null;
  readonly usersByToken = new Map<string, string>();
  private readonly journal = new Map<string, { payload: string; result: FormRecord | null }>();
  private readonly trialEndsAt: string;
  private tokenCount = 0;

  constructor(
    readonly database: FakeDatabase,
    private readonly options: FakeServerOptions,
  ) {
    this.trialEndsAt = new Date(options.clock.getNow() + TRIAL_DURATION_MS).toISOString();
  }

  getTime(): string {
    return new Date(this.options.clock.getNow()).toISOString();
  }

  getInfo(user: string): Omit<PairResponse, 'deviceToken'> {
    const { connectorId, name } = this.options;
    const trialEndsAt = this.licenceState === 'licensed' ? null : this.trialEndsAt;
    return { connectorId, name, user, licenceState: this.licenceState, trialEndsAt };
  }

  pairDevice({ code, deviceName }: PairRequest): PairResponse {
    this.checkLicence();
    if (this.pairingRefusal) throw new ConnectorError(this.pairingRefusal, 'pairing refused');
    if (code !== DEV_PAIRING_CODE) {
      throw new ConnectorError('pairing_code_incorrect', 'code is incorrect or expired');
    }
    this.tokenCount += 1;
    const deviceToken = `token-${this.options.connectorId}-${this.tokenCount}`;
    const user = this.options.user ?? deviceName;
    this.usersByToken.set(deviceToken, user);
    return { deviceToken, ...this.getInfo(user) };
  }

  /** Returns the device's user. */
  authenticateDevice(deviceToken = ''): string {
    const user = this.usersByToken.get(deviceToken);
    if (user === undefined) throw new ConnectorError('unauthorized', 'deviceToken is unknown');
    return user;
  }

  receiveChange(change: ChangeRequest, user: string): FormRecord | null {
    const payload = JSON.stringify(change);
    const journalEntry = this.journal.get(change.id);
    if (journalEntry?.payload === payload) return this.createReplay(journalEntry.result);
    if (journalEntry) {
      throw new ConnectorError('change_id_reused', `id "${change.id}" has another payload`);
    }
    this.checkLicence();
    if (this.changeRefusal) {
      throw new ConnectorError(this.changeRefusal.code, 'change refused', this.changeRefusal);
    }
    if (this.isConflicting && change.key) {
      const row = findRowByKey(this.database, this.database.getForm(change.formId), change.key);
      if (row) this.database.updateRow(row, {}, null);
    }
    const stamp = { updatedAt: this.getTime(), updatedBy: user };
    const result = applyChange(this.database, change, stamp);
    this.journal.set(change.id, { payload, result });
    return result;
  }

  receiveAttachment(image: ImageData): string {
    this.checkLicence();
    if (image.bytes.length > MAX_ATTACHMENT_BYTES) {
      throw new ConnectorError('too_large', `body exceeds ${MAX_ATTACHMENT_BYTES} bytes`);
    }
    const attachmentId = this.database.addImage(image);
    this.database.uploadedIds.add(attachmentId);
    return attachmentId;
  }

  readAttachment({ form, key, field }: AttachmentQuery): ImageData {
    const row = findRowByKey(this.database, this.database.getForm(form), key);
    const image = this.database.images.get(String(row?.values[field]));
    if (!image) throw new ConnectorError('not_found', `field "${field}" holds no image`);
    return image;
  }

  /** The journal holds no record values, so a row that has changed since gives only its keys. */
  private createReplay(result: FormRecord | null): FormRecord | null {
    if (!result) return null;
    const form = this.database.getForm(result.formId);
    const row = findRowByKey(this.database, form, result.key);
    if (row?.rowVersion === result.rowVersion) return result;
    const linkFields = row ? form.subForms.map(({ parentField }) => parentField) : [];
    const fields = [...getKeyFields(form), ...linkFields];
    const values = Object.fromEntries(fields.map((field) => [field, result.values[field] ?? null]));
    return { ...result, values, lookupTexts: {} };
  }

  private checkLicence(): void {
    if (this.licenceState === 'expired') {
      throw new ConnectorError('licence_expired', 'the evaluation period has ended');
    }
  }
}
