import type { FormDefinition } from '@rowpad/protocol/form';
import type { FieldValues } from '@rowpad/protocol/record';

import type { ImageData } from '@/api/ConnectorClient';
import { ConnectorError } from '@/api/ConnectorError';

interface Stamp {
  updatedAt: string;
  updatedBy: string;
}

export interface FakeRow {
  values: FieldValues;
  rowVersion: string;
  /** Null unless a device made the latest write. */
  stamp: Stamp | null;
}

/** The customer's tables and the forms over them, in memory. */
export class FakeDatabase {
  forms: FormDefinition[];
  /** By attachment id, which is also the value of a blob column that holds the image. */
  readonly images = new Map<string, ImageData>();
  /** The attachment ids that a change may use. */
  readonly uploadedIds = new Set<string>();
  private readonly rowsByTable = new Map<string, FakeRow[]>();
  private readonly listeners = new Set<() => void>();
  private versionCount = 0;

  constructor(forms: readonly FormDefinition[], rowsByTable: Record<string, FieldValues[]>) {
    this.forms = [...forms];
    for (const [table, rows] of Object.entries(rowsByTable)) {
      for (const values of rows) this.insertRow(table, values, null);
    }
  }

  getForm(formId: string): FormDefinition {
    const form = this.forms.find(({ id }) => id === formId);
    if (!form) throw new ConnectorError('unknown_form', `form "${formId}" does not exist`);
    return form;
  }

  getRows(table: string): FakeRow[] {
    const rows = this.rowsByTable.get(table) ?? [];
    this.rowsByTable.set(table, rows);
    return rows;
  }

  findRows(table: string, match: FieldValues): FakeRow[] {
    const entries = Object.entries(match);
    return this.getRows(table).filter(({ values }) =>
      entries.every(([field, value]) => (values[field] ?? null) === value),
    );
  }

  insertRow(table: string, values: FieldValues, stamp: Stamp | null): FakeRow {
    const row: FakeRow = { values: {}, rowVersion: '', stamp };
    this.getRows(table).push(row);
    this.updateRow(row, values, stamp);
    return row;
  }

  updateRow(row: FakeRow, values: FieldValues, stamp: Stamp | null): void {
    this.versionCount += 1;
    row.values = { ...row.values, ...values };
    row.rowVersion = `version-${this.versionCount}`;
    row.stamp = stamp;
    this.notifyListeners();
  }

  deleteRow(table: string, row: FakeRow): void {
    this.rowsByTable.set(
      table,
      this.getRows(table).filter((other) => other !== row),
    );
    this.notifyListeners();
  }

  /** Returns the attachment id. Equal bytes get the same one. */
  addImage(image: ImageData): string {
    const existingEntry = [...this.images].find(
      ([, { bytes }]) =>
        bytes.length === image.bytes.length &&
        bytes.every((byte, index) => byte === image.bytes[index]),
    );
    this.versionCount += 1;
    const attachmentId = existingEntry?.[0] ?? `image-${this.versionCount}`;
    this.images.set(attachmentId, image);
    return attachmentId;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  notifyListeners(): void {
    for (const listener of [...this.listeners]) listener();
  }
}
