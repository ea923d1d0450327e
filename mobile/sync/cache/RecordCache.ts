import type { FormDefinition, SubForm } from '@rowpad/protocol/form';
import { getOrCreate } from '@rowpad/protocol/getOrCreate';
import { MAX_PAGE_SIZE } from '@rowpad/protocol/limits';
import type { FormRecord } from '@rowpad/protocol/record';

import { getTimestamp, type ConnectionScope } from '../ConnectionScope';
import { PAGE_FORMAT, PAGE_USAGE_FORMAT, type CachedPage } from '../storage/formats';
import { DocumentCache } from './DocumentCache';
import { FormCache, getPageId, type RecordSelector } from './FormCache';

const PAGE_LIMITS = { maxByteCount: 16 * 1024 * 1024, maxItemCount: 3_000 };

export function createChildSelector(subForm: SubForm, linkValue: string): RecordSelector {
  const { formId, childField } = subForm;
  return { form: formId, filterField: childField, filterValue: linkValue, limit: MAX_PAGE_SIZE };
}

/** One connection's cached pages. */
export class RecordCache {
  readonly documents: DocumentCache<CachedPage>;
  private readonly cachesByFormId = new Map<string, FormCache>();

  constructor(private readonly scope: ConnectionScope) {
    this.documents = new DocumentCache(scope, PAGE_FORMAT, PAGE_USAGE_FORMAT, PAGE_LIMITS);
  }

  getFormCache(formId: string): FormCache {
    return getOrCreate(this.cachesByFormId, formId, () => new FormCache(formId, this.documents));
  }

  /** Loads what `putWrittenRecord` and `putEmptyChildLists` need for `form`. */
  async loadFormCaches(formId: string, form: FormDefinition | undefined): Promise<void> {
    const formIds = [formId, ...(form?.subForms ?? []).map((subForm) => subForm.formId)];
    await Promise.all(formIds.map((id) => this.getFormCache(id).load()));
  }

  putWrittenRecord(formId: string, key: string, record: FormRecord | null): void {
    const fetchedAt = getTimestamp(this.scope.services.clock);
    this.getFormCache(formId).putWrittenRecord(key, record, fetchedAt);
  }

  /** A record that was just inserted has no children, so they are known without a request. */
  putEmptyChildLists(form: FormDefinition, record: FormRecord): void {
    for (const subForm of form.subForms) {
      const linkValue = record.values[subForm.parentField];
      if (typeof linkValue !== 'string') continue;
      const cache = this.getFormCache(subForm.formId);
      const selector = createChildSelector(subForm, linkValue);
      if (cache.getPage(getPageId(selector, 0))) continue;
      cache.putWrittenPage(selector, [], getTimestamp(this.scope.services.clock));
    }
  }
}
