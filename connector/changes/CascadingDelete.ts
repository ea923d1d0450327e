import type { SubForm } from '@rowpad/protocol/form';

import { ApiError } from '../http/ApiError';
import type { FormBinding } from '../records/FormBinding';
import type { CatalogSnapshot } from '../records/FormCatalog';
import type { SourceRow, SourceTransaction } from '../sources/Source';

const CHILD_BATCH_SIZE = 500;

/** Deletes a row and the rows of its sub forms, to any depth, in one transaction. */
export class CascadingDelete {
  readonly childTables = new Set<string>();
  private readonly snapshot: CatalogSnapshot;
  private readonly transaction: SourceTransaction;
  /** Two sub forms may reach the same row, and their links may form a cycle. */
  private readonly visitedRows = new Set<string>();

  constructor(snapshot: CatalogSnapshot, transaction: SourceTransaction) {
    this.snapshot = snapshot;
    this.transaction = transaction;
  }

  /** Whether a sub form named in `baseChildVersions` has a row whose version is not listed. */
  async hasUnseenChild(
    binding: FormBinding,
    row: SourceRow,
    baseChildVersions: Record<string, string[]>,
  ): Promise<boolean> {
    for (const link of binding.form.subForms) {
      if (!Object.hasOwn(baseChildVersions, link.id)) continue;
      const seenVersions = new Set(baseChildVersions[link.id]);
      const children = await this.lockChildren(link, row);
      if (children.some(({ rowVersion }) => !seenVersions.has(rowVersion))) return true;
    }
    return false;
  }

  async deleteRow(binding: FormBinding, row: SourceRow): Promise<void> {
    const rowId = JSON.stringify([binding.table.name, row.key]);
    if (this.visitedRows.has(rowId)) return;
    this.visitedRows.add(rowId);
    if (binding.isReadOnly) {
      const message = `rows of the read-only form "${binding.form.id}" refer to this record`;
      throw new ApiError('still_referenced', message);
    }
    for (const link of binding.form.subForms) {
      const childBinding = this.snapshot.getBinding(link.formId);
      for (const child of await this.lockChildren(link, row)) {
        await this.deleteRow(childBinding, child);
        this.childTables.add(childBinding.table.name);
      }
    }
    await this.transaction.deleteRow(binding.selection, row.key);
  }

  private async lockChildren(link: SubForm, parent: SourceRow): Promise<SourceRow[]> {
    const { selection, table } = this.snapshot.getBinding(link.formId);
    const linkValue = parent.values[link.parentField] ?? null;
    // A view has no rows of its own to delete.
    if (linkValue === null || table.isReadOnly) return [];
    const filter = { column: link.childField, value: String(linkValue) };
    const children: SourceRow[] = [];
    let batch: SourceRow[];
    do {
      const query = { filter, after: children.at(-1)?.key, limit: CHILD_BATCH_SIZE };
      batch = await this.transaction.lockRows(selection, query);
      children.push(...batch);
    } while (batch.length === CHILD_BATCH_SIZE);
    return children;
  }
}
