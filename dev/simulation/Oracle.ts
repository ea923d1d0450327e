import type { FieldValues } from '@rowpad/protocol/record';

import type { Conflict } from '@/models/ChangeSummary';

import { MAX_TOKEN_LENGTH, TOKEN_FIELDS, type Row } from './OfficeDatabase';

export class PromiseViolation extends Error {
  constructor(
    readonly kind: 'duplicate' | 'unseen_overwrite' | 'lost' | 'wrong_parent' | 'stuck',
    message: string,
  ) {
    super(`${kind}: ${message}`);
  }
}

/** A value that a user entered, or a record that they deleted. */
export interface Intention {
  deviceName: string;
  draftId: string | null;
  orderTag: string;
  recordTag: string;
  /** Null for a delete. */
  token: string | null;
  /** The column that holds `token`. */
  field?: string;
  /** The values that were on screen. */
  seenTokens: string[];
  /** Which of the user's Saves submitted it, from 1; 0 while it is only a draft. */
  saveNumber: number;
  /** Set once the app has confirmed the Save. */
  changeId: string | null;
  /** The user discarded it, or the app died before it confirmed anything. */
  isOptional: boolean;
}

export function listTokens(values: FieldValues | Row | undefined): string[] {
  return TOKEN_FIELDS.flatMap((field) => values?.[field]?.toString() ?? []);
}

function getRowId({ tableName, id }: Row): string {
  return `${tableName}/${id}`;
}

/** Judges the database's history by what users saw and chose. It knows nothing of the engine. */
export class Oracle {
  readonly intentions: Intention[] = [];
  private readonly writtenTokens = new Set<string>();
  private readonly deletedTags = new Set<string>();
  /** By token: how many more times "Keep mine" allows it to be written. */
  private readonly rewriteAllowances = new Map<string, number>();
  /** A device's name with a token, or with an order's id, that a conflict let it overwrite. */
  private readonly approvals = new Set<string>();
  private readonly shownTokensByRecord = new Map<string, string[]>();
  private readonly uncertainTags = new Set<string>();

  private lastInsertedRow: Row | undefined;
  private unsettledRow: Row | undefined;

  constructor(private rows: Row[]) {}

  recordConflictChoice(deviceName: string, conflict: Conflict, choice: 'mine' | 'server'): void {
    const { serverRecord, localValues, op, formId } = conflict;
    const recordTag = String(localValues.tag);
    // After a crash, the row that a conflict shows for an insert may be someone else's.
    if (serverRecord && serverRecord.values.tag !== recordTag) this.uncertainTags.add(recordTag);
    if (choice === 'server') {
      const isWholeOrder = formId === 'orders' && serverRecord === null;
      return this.waiveIntentions(
        deviceName,
        (it) => (isWholeOrder ? it.orderTag : it.recordTag) === recordTag,
      );
    }
    if (!serverRecord && op !== 'delete') {
      // Re-creating a record takes back the user's earlier delete of it.
      this.waiveIntentions(deviceName, (it) => it.recordTag === recordTag && it.token === null);
    }
    const recordId = `${deviceName}/${recordTag}`;
    const shownTokens = [
      ...(this.shownTokensByRecord.get(recordId) ?? []),
      ...listTokens(serverRecord?.values),
    ];
    this.shownTokensByRecord.set(recordId, shownTokens);
    const ownTokens = this.intentions
      .filter((it) => it.deviceName === deviceName && it.recordTag === recordTag)
      .flatMap((it) => [...it.seenTokens, it.token ?? '']);
    // A re-creation writes earlier values again, which the user's later edits then replace.
    const approvedTokens = serverRecord ? shownTokens : [...shownTokens, ...ownTokens];
    for (const token of approvedTokens) this.approvals.add(`${deviceName}/${token}`);
    if (op === 'delete' && formId === 'orders')
      this.approvals.add(`${deviceName}/${serverRecord?.key}`);
    this.allowRewrite([...approvedTokens, ...ownTokens]);
  }

  /**
   * The connector died between a COMMIT and its journal. If the desktop deletes the new row before
   * the restart, SQLite holds no trace of the insert, which is then applied again.
   */
  markLastInsertUnsettled(): void {
    this.unsettledRow = this.lastInsertedRow;
  }

  waiveIntentions(deviceName: string, isWaived: (intention: Intention) => boolean): void {
    for (const intention of this.intentions) {
      if (intention.deviceName === deviceName && intention.saveNumber > 0 && isWaived(intention)) {
        intention.isOptional = true;
      }
    }
  }

  /** `deviceName` is null after a write by the desktop, which may do anything. */
  observeRows(rows: Row[], deviceName: string | null): void {
    const previousRows = new Map(this.rows.map((row) => [getRowId(row), row]));
    this.rows = rows;
    this.lastInsertedRow = rows.find((row) => !previousRows.has(getRowId(row)));
    if (deviceName !== null) this.unsettledRow = undefined;
    for (const row of rows) {
      const previous = previousRows.get(getRowId(row));
      previousRows.delete(getRowId(row));
      if (deviceName !== null) this.checkWrite(deviceName, row, previous);
      for (const token of listTokens(row)) this.writtenTokens.add(token);
    }
    for (const row of previousRows.values()) {
      this.deletedTags.add(row.tag);
      if (row.tag === this.unsettledRow?.tag) this.allowRewrite(listTokens(this.unsettledRow));
      if (deviceName !== null) this.checkDelete(deviceName, row);
    }
  }

  /** `isPending` tells whether the device shows an intention as a draft or an unfinished change. */
  checkNothingLost(deviceName: string, isPending: (intention: Intention) => boolean): void {
    for (const intention of this.intentions) {
      const { token, recordTag, isOptional } = intention;
      if (intention.deviceName !== deviceName || isOptional || isPending(intention)) continue;
      const isApplied =
        token === null
          ? this.deletedTags.has(recordTag) || !this.rows.some(({ tag }) => tag === recordTag)
          : this.writtenTokens.has(token) || token.length > MAX_TOKEN_LENGTH;
      if (!isApplied) throw new PromiseViolation('lost', JSON.stringify(intention));
    }
  }

  private allowRewrite(tokens: string[]): void {
    for (const token of new Set(tokens)) {
      this.rewriteAllowances.set(token, (this.rewriteAllowances.get(token) ?? 0) + 1);
    }
  }

  private checkWrite(deviceName: string, row: Row, previous: Row | undefined): void {
    for (const field of TOKEN_FIELDS) {
      const token = row[field];
      if (token === previous?.[field]) continue;
      this.checkFirstWrite(token);
      const intention = this.intentions.find((it) => it.token === token);
      if (!previous) continue;
      if (intention?.seenTokens.includes(previous[field])) continue;
      if (this.approvals.has(`${deviceName}/${previous[field]}`)) continue;
      throw new PromiseViolation('unseen_overwrite', `${token} replaced ${previous[field]}`);
    }
    if (!previous && row.tableName === 'lines') this.checkParent(row);
  }

  private checkFirstWrite(token: string): void {
    if (!this.writtenTokens.has(token)) return;
    const allowance = this.rewriteAllowances.get(token) ?? 0;
    if (allowance === 0) throw new PromiseViolation('duplicate', `${token} was written again`);
    this.rewriteAllowances.set(token, allowance - 1);
  }

  private checkParent(line: Row): void {
    const orderTag = this.intentions.find(({ token }) => token === line.tag)?.orderTag;
    const order = this.rows.find((row) => row.tableName === 'orders' && row.id === line.orderId);
    if (orderTag === undefined || order?.tag === orderTag || this.uncertainTags.size > 0) return;
    throw new PromiseViolation(
      'wrong_parent',
      `${line.tag} is under ${order?.tag}, not ${orderTag}`,
    );
  }

  private checkDelete(deviceName: string, row: Row): void {
    if (row.tableName === 'lines' && this.approvals.has(`${deviceName}/${row.orderId}`)) return;
    const seenTokens = this.intentions
      .filter((it) => it.deviceName === deviceName && it.token === null)
      .flatMap((it) => it.seenTokens);
    const unseenToken = listTokens(row).find(
      (token) => !seenTokens.includes(token) && !this.approvals.has(`${deviceName}/${token}`),
    );
    if (unseenToken)
      throw new PromiseViolation('unseen_overwrite', `${deviceName} deleted ${unseenToken}`);
  }
}
