import type { SubForm } from '@rowpad/protocol/form';
import { shallow } from 'zustand/vanilla/shallow';

import type { LocalRecord } from '@/models/LocalRecord';
import type { ConnectionSession, RecordDetail } from '@/sync/types';

import type { EvaluatedRecord } from './EditEvaluator';

type RecordId = Pick<LocalRecord, 'formId' | 'key'>;

interface NestedList {
  parent: LocalRecord;
  subForm: SubForm;
}

interface StoredRowsOptions {
  session: Pick<ConnectionSession, 'createChildrenQuery'>;
  getRoot(): EvaluatedRecord;
  /** The key of the row whose editor is on top; its lists are read first. */
  getOpenKey(): string;
  onChange(): void;
}

function getListKey({ formId, key }: RecordId, subFormId: string): string {
  return JSON.stringify([formId, key, subFormId]);
}

/** The sub forms of `record`'s stored descendants. A form is never followed into itself. */
function findNestedLists(record: EvaluatedRecord, ancestorIds: string[]): NestedList[] {
  const formIds = [...ancestorIds, record.form.id];
  return record.childLists
    .filter(({ form }) => form.subForms.length > 0)
    .flatMap(({ rows }) => rows)
    .flatMap((row) => {
      const parent = row.edit.base;
      const subForms = row.form.subForms.filter(({ formId }) => !formIds.includes(formId));
      const ownLists = parent ? subForms.map((subForm) => ({ parent, subForm })) : [];
      return [...ownLists, ...findNestedLists(row, formIds)];
    });
}

/** The stored rows of every sub form in an editor. The record's query supplies its own lists. */
export class StoredRows {
  private readonly options: StoredRowsOptions;
  private readonly rowsByListKey = new Map<string, LocalRecord[]>();
  private readonly requestedListKeys = new Set<string>();
  private isReading = false;
  private isStopped = false;

  constructor(options: StoredRowsOptions) {
    this.options = options;
  }

  getRows(parent: RecordId, subFormId: string): LocalRecord[] | null {
    return this.rowsByListKey.get(getListKey(parent, subFormId)) ?? null;
  }

  /** Returns whether any list changed. A null list keeps the rows that are known. */
  setLists(parent: RecordId, lists: RecordDetail['children']): boolean {
    let hasChanged = false;
    for (const [subFormId, rows] of Object.entries(lists)) {
      if (!rows || shallow(rows, this.getRows(parent, subFormId))) continue;
      this.rowsByListKey.set(getListKey(parent, subFormId), rows);
      hasChanged = true;
    }
    return hasChanged;
  }

  /** Reads the lists of rows that have sub forms of their own, once each and one at a time. */
  async readNestedLists(): Promise<void> {
    this.requestedListKeys.clear();
    this.isStopped = false;
    if (this.isReading) return;
    this.isReading = true;
    for (let lists = this.findUnreadLists(); lists.length > 0; lists = this.findUnreadLists()) {
      await this.readLists(lists);
    }
    this.isReading = false;
  }

  stop(): void {
    this.isStopped = true;
  }

  private findUnreadLists(): NestedList[] {
    if (this.isStopped) return [];
    return findNestedLists(this.options.getRoot(), []).filter(
      ({ parent, subForm }) =>
        !this.requestedListKeys.has(getListKey(parent, subForm.id)) &&
        !this.getRows(parent, subForm.id),
    );
  }

  /** Reports once at the end, because each report evaluates every row again. */
  private async readLists(lists: NestedList[]): Promise<void> {
    const { session, getOpenKey, onChange } = this.options;
    const isOpen = ({ parent }: NestedList) => parent.key === getOpenKey();
    while (!this.isStopped) {
      const [list] = lists.splice(Math.max(0, lists.findIndex(isOpen)), 1);
      if (!list) return;
      const { parent, subForm } = list;
      this.requestedListKeys.add(getListKey(parent, subForm.id));
      const query = session.createChildrenQuery(subForm, parent);
      await query.refresh();
      this.setLists(parent, { [subForm.id]: query.store.getState().data });
      if (isOpen(list) || lists.length === 0) onChange();
    }
  }
}
