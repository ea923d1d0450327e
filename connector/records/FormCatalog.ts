import type { FormDefinition } from '@rowpad/protocol/form';

import { ApiError } from '../http/ApiError';
import type { ServerDependencies } from '../http/ServerDependencies';
import type { TableSchema } from '../sources/Source';
import { SourceError } from '../sources/SourceError';
import { coalesceCalls } from './coalesceCalls';
import { FormBinding } from './FormBinding';

const MIN_REFRESH_INTERVAL_MS = 60_000;
/** A refresh waits this many times as long as reading the schema took. */
const REFRESH_INTERVAL_FACTOR = 100;

/** One set of forms against one reading of the schema. A form is bound on first use. */
export class CatalogSnapshot {
  readonly forms: readonly FormDefinition[];
  private readonly tablesByName: Map<string, TableSchema>;
  private readonly bindingsByFormId = new Map<string, FormBinding>();

  constructor(forms: readonly FormDefinition[], tables: TableSchema[]) {
    this.forms = forms;
    this.tablesByName = new Map(tables.map((table) => [table.name, table]));
  }

  getBinding(formId: string): FormBinding {
    const cachedBinding = this.bindingsByFormId.get(formId);
    if (cachedBinding) return cachedBinding;
    const form = this.forms.find(({ id }) => id === formId);
    if (!form) throw new ApiError('unknown_form', `no form has id "${formId}"`);
    const binding = new FormBinding(form, this.forms, this.tablesByName);
    this.bindingsByFormId.set(formId, binding);
    return binding;
  }
}

/** Keeps the forms bound to the source's schema while either of them changes. */
export class FormCatalog {
  private readonly dependencies: ServerDependencies;
  private readonly reload = coalesceCalls(() => this.loadSnapshot());
  private snapshot: CatalogSnapshot | undefined;
  private refreshTime = 0;

  constructor(dependencies: ServerDependencies) {
    this.dependencies = dependencies;
  }

  async getSnapshot(): Promise<CatalogSnapshot> {
    if (this.snapshot?.forms !== this.dependencies.getForms()) return this.reload();
    if (performance.now() >= this.refreshTime) {
      this.refreshTime = performance.now() + MIN_REFRESH_INTERVAL_MS;
      // No request waits for this refresh; if it fails, the present snapshot stays in use.
      this.reload().catch(() => undefined);
    }
    return this.snapshot;
  }

  /** Runs `work`, and once more on the live schema if a table or column has since been dropped. */
  async withSnapshot<Result>(
    work: (snapshot: CatalogSnapshot) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await work(await this.getSnapshot());
    } catch (error) {
      if (!(error instanceof SourceError && error.code === 'unknown_field')) throw error;
      return work(await this.reload());
    }
  }

  withBinding<Result>(
    formId: string,
    work: (binding: FormBinding) => Promise<Result>,
  ): Promise<Result> {
    return this.withSnapshot((snapshot) => work(snapshot.getBinding(formId)));
  }

  private async loadSnapshot(): Promise<CatalogSnapshot> {
    const forms = this.dependencies.getForms();
    const startTime = performance.now();
    this.snapshot = new CatalogSnapshot(forms, await this.dependencies.source.listTables());
    const intervalMs = (performance.now() - startTime) * REFRESH_INTERVAL_FACTOR;
    this.refreshTime = startTime + Math.max(MIN_REFRESH_INTERVAL_MS, intervalMs);
    return this.snapshot;
  }
}
