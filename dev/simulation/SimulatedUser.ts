import type { FieldValues } from '@rowpad/protocol/record';

import type { LocalRecord } from '@/models/LocalRecord';
import type { RecordEdit } from '@/models/RecordEdit';
import type { LiveQuery, RecordDetail, SaveReceipt } from '@/sync/types';

import { EDITED_FIELDS, MAX_TOKEN_LENGTH, TOKEN_FIELDS, type Table } from './OfficeDatabase';
import { listTokens, type Intention, type Oracle } from './Oracle';
import type { Random } from './Random';
import { flushPromises, type SimulatedDevice } from './SimulatedDevice';

const ORDER_LIST = { formId: 'orders', search: '', isDescending: false };
const TOO_LONG_SUFFIX = '!'.repeat(MAX_TOKEN_LENGTH);

type EditContext = Pick<Intention, 'draftId' | 'orderTag'>;

/** Uses a device through the interface that the screens use, and tells the oracle what it saw. */
export class SimulatedUser {
  private tokenCount = 0;
  private saveCount = 0;

  constructor(
    readonly device: SimulatedDevice,
    private readonly oracle: Oracle,
    private readonly random: Random,
  ) {}

  /** Starts reads whose responses arrive at any later step. */
  async browseOrders(): Promise<void> {
    const order = await this.pickOrder();
    if (order) void this.device.session.createRecordQuery('orders', order.key).refresh();
    void this.device.session.createRecordListQuery(ORDER_LIST).refresh();
  }

  async writeDraft(): Promise<void> {
    const { session } = this.device;
    const detail = this.random.isChosen(0.25) ? undefined : await this.openOrder();
    const base = detail?.record ?? null;
    const draftId = session.createId();
    const firstIndex = this.oracle.intentions.length;
    const context = { draftId, orderTag: String(base?.values.tag ?? this.createToken()) };
    const edit = this.createEdit('orders', base, context);
    const line = this.random.pickItem(detail?.children.lines ?? []);
    edit.children.lines = [
      ...(line && this.random.isChosen(0.5) ? [this.createEdit('lines', line, context)] : []),
      ...(this.random.isChosen(0.4) ? [this.createEdit('lines', null, context)] : []),
    ];
    const details = {
      openChild: null,
      replacesChangeId: null,
      decimalSeparator: '.',
      title: '',
      updatedAt: '',
    };
    const intentions = this.oracle.intentions.slice(firstIndex);
    void session.saveDraft({ id: draftId, edit, ...details }).then(() => {
      for (const intention of intentions) intention.isOptional = false;
    });
    await flushPromises();
  }

  saveDraft(): void {
    const { session } = this.device;
    const draft = this.random.pickItem(session.drafts.getState().drafts);
    if (!draft) return;
    const intentions = this.oracle.intentions.filter(({ draftId }) => draftId === draft.id);
    for (const intention of intentions) intention.isOptional = false;
    const tapCount = this.random.isChosen(0.1) ? 2 : 1;
    for (let tap = 0; tap < tapCount; tap += 1) {
      this.submitIntentions(intentions, session.saveRecord(draft.edit, { draftId: draft.id }));
    }
  }

  async deleteOrder(): Promise<void> {
    const { record, children } = (await this.openOrder()) ?? {};
    if (!record || !children) return;
    const orderTag = String(record.values.tag);
    const seenTokens = [record, ...(children.lines ?? [])].flatMap((it) => this.listSeenTokens(it));
    if (record.rowVersion === null)
      this.oracle.waiveIntentions(this.device.name, (it) => it.orderTag === orderTag);
    const intention = this.addIntention({ draftId: null, orderTag }, orderTag, null, seenTokens);
    const receipt = this.device.session.deleteRecord(record, children);
    this.submitIntentions([intention], receipt);
    void receipt.then(() => (intention.isOptional = false));
  }

  resolveConflict(): void {
    const { session, name } = this.device;
    const conflict = this.random.pickItem(session.queue.getState().conflicts);
    if (!conflict) return;
    const choice = this.random.isChosen(0.6) ? 'mine' : 'server';
    this.oracle.recordConflictChoice(name, conflict, choice);
    void session.resolveConflict(conflict.changeId, choice);
  }

  /** Corrects a value that was too long, and discards any other refused change. */
  repairChange(): void {
    const { session } = this.device;
    const change = session.queue
      .getState()
      .changes.find(({ state, failure }) => state === 'failed' && failure?.code !== 'unreachable');
    if (!change) return;
    const edit = change.failure?.code === 'value_too_long' && session.getEditOfChange(change.id);
    if (!edit) return this.discardChange(change.id);
    for (const { values } of [edit, ...(edit.children.lines ?? [])]) this.shortenTokens(values);
    void session.saveRecord(edit, { replacesChangeId: change.id });
  }

  discardChange(changeId = this.pickUnfinishedChangeId()): void {
    if (changeId === undefined) return;
    const { name, session } = this.device;
    // The id is unknown if the app died before it confirmed that Save.
    const discarded = this.oracle.intentions.find((it) => it.changeId === changeId);
    const hasDependents = session.countDependentChanges(changeId) > 0;
    this.oracle.waiveIntentions(name, (it) =>
      discarded && it.changeId !== null
        ? it.changeId === changeId || (hasDependents && it.orderTag === discarded.orderTag)
        : it.changeId === null || hasDependents,
    );
    void session.discardChange(changeId);
  }

  checkNothingLost(): void {
    const { name, session } = this.device;
    const draftIds = session.drafts.getState().drafts.map(({ id }) => id);
    const pendingIds = this.listUnfinishedChangeIds();
    this.oracle.checkNothingLost(name, ({ draftId, changeId }) =>
      changeId === null
        ? pendingIds.length > 0 || draftIds.includes(draftId ?? '')
        : pendingIds.includes(changeId),
    );
  }

  private listUnfinishedChangeIds(): string[] {
    const { changes } = this.device.session.queue.getState();
    return changes.filter(({ state }) => state !== 'done').map(({ id }) => id);
  }

  private pickUnfinishedChangeId(): string | undefined {
    return this.random.pickItem(this.listUnfinishedChangeIds());
  }

  private submitIntentions(intentions: Intention[], receipt: Promise<SaveReceipt>): void {
    this.saveCount += 1;
    for (const intention of intentions) intention.saveNumber = this.saveCount;
    void receipt.then(({ changeId }) => {
      for (const intention of intentions) intention.changeId = changeId;
    });
  }

  private shortenTokens(values: FieldValues): void {
    for (const [field, token] of Object.entries(values)) {
      const intention = this.oracle.intentions.find((it) => it.token === token);
      if (typeof token !== 'string' || !token.endsWith(TOO_LONG_SUFFIX)) continue;
      const shortToken = token.replace(TOO_LONG_SUFFIX, '');
      values[field] = shortToken;
      if (!intention) continue;
      intention.token = shortToken;
      // The correction supersedes this field in the record's later unsent edits.
      this.oracle.waiveIntentions(
        this.device.name,
        (it) =>
          it.recordTag === intention.recordTag &&
          it.field === field &&
          it.saveNumber > intention.saveNumber,
      );
    }
  }

  /** An edit on top of pending changes also builds on what was on screen when those were made. */
  private listSeenTokens(record: LocalRecord | null): string[] {
    const pendingIds = record?.pending ? this.listUnfinishedChangeIds() : [];
    const pendingIntentions = this.oracle.intentions.filter(
      ({ recordTag, changeId }) =>
        recordTag === record?.values.tag && pendingIds.includes(changeId ?? ''),
    );
    const earlierTokens = pendingIntentions.flatMap(({ seenTokens, token }) => [
      ...seenTokens,
      token ?? '',
    ]);
    return [...new Set([...listTokens(record?.values), ...earlierTokens])];
  }

  private createToken(): string {
    this.tokenCount += 1;
    return `${this.device.name}${this.tokenCount}`;
  }

  private addIntention(
    context: EditContext,
    recordTag: string,
    token: string | null,
    seenTokens: string[],
  ) {
    const intention: Intention = {
      ...{ ...context, deviceName: this.device.name, recordTag, token },
      seenTokens: seenTokens.map((seenToken) => seenToken.replace(TOO_LONG_SUFFIX, '')),
      saveNumber: 0,
      changeId: null,
      isOptional: true,
    };
    this.oracle.intentions.push(intention);
    return intention;
  }

  private createEdit(formId: Table, base: LocalRecord | null, context: EditContext): RecordEdit {
    const key = base?.key ?? this.device.session.createTemporaryKey();
    const recordTag =
      formId === 'orders' ? context.orderTag : String(base?.values.tag ?? this.createToken());
    const seenTokens = this.listSeenTokens(base);
    const isDeleted = formId === 'lines' && base !== null && this.random.isChosen(0.25);
    if (isDeleted) this.addIntention(context, recordTag, null, seenTokens);
    const values: FieldValues = {};
    const editedFields = isDeleted ? [] : EDITED_FIELDS.filter(() => this.random.isChosen(0.55));
    for (const field of base ? editedFields : TOKEN_FIELDS) {
      const suffix = this.random.isChosen(0.03) ? TOO_LONG_SUFFIX : '';
      const token = field === 'tag' ? recordTag : this.createToken() + suffix;
      values[field] = token;
      this.addIntention(context, recordTag, token, seenTokens).field = field;
    }
    return { formId, key, base, values, lookupTexts: {}, isDeleted, children: {} };
  }

  /** What a screen shows before any response arrives. */
  private async readCached<Data>(query: LiveQuery<Data>): Promise<Data | null> {
    query.start();
    await flushPromises();
    query.stop();
    return query.store.getState().data;
  }

  private async pickOrder(): Promise<LocalRecord | undefined> {
    const list = await this.readCached(this.device.session.createRecordListQuery(ORDER_LIST));
    return this.random.pickItem(list?.records ?? []);
  }

  private async openOrder(): Promise<RecordDetail | undefined> {
    const order = await this.pickOrder();
    if (!order) return undefined;
    const detail = await this.readCached(
      this.device.session.createRecordQuery('orders', order.key),
    );
    return detail ?? { record: order, children: { lines: null } };
  }
}
