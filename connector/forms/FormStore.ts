import { formDefinitionSchema, type FormDefinition } from '@rowpad/protocol/form';
import type { Statement } from 'better-sqlite3';

import type { StateDatabase } from '../state/openStateDatabase';
import { createServedForms } from './createServedForms';
import { isSameDesign, storedDesignSchema, type StoredDesign } from './formDesign';
import { FormDirectory } from './FormDirectory';
import type { TablesByName } from './SourceSchema';

export interface PublishedForm {
  design: StoredDesign;
  fileName: string;
  /** The design came from `forms generate` and has not been edited since. */
  isGenerated: boolean;
}

export type SaveOutcome = 'created' | 'updated' | 'unchanged';

interface FormRow {
  design: string;
  fileName: string;
  isGenerated: number;
}

function parseStoredDesign(text: string): StoredDesign {
  return storedDesignSchema.parse(JSON.parse(text));
}

/**
 * The published forms: the last design of each that passed its checks, and the definition that
 * devices receive. They are kept apart from the editable files, so that a broken file or an
 * unreachable source withdraws no form.
 */
export class FormStore {
  readonly directory: FormDirectory;
  private readonly state: StateDatabase;
  private readonly selectRevision: Statement<[], number>;
  private cache: { revision?: number; definitions: FormDefinition[] } = { definitions: [] };

  constructor(dataDirectory: string, state: StateDatabase) {
    this.directory = new FormDirectory(dataDirectory);
    this.state = state;
    this.selectRevision = state.prepare<[], number>('SELECT forms_revision FROM connector').pluck();
  }

  /** Increases with every change that any process makes to the published forms. */
  getRevision(): number {
    return this.selectRevision.get() ?? 0;
  }

  /** Returns the same array until a form changes. */
  getDefinitions(): readonly FormDefinition[] {
    const revision = this.getRevision();
    if (revision !== this.cache.revision) {
      const definitions = this.state
        .prepare<[], string>('SELECT definition FROM forms WHERE file_name NOT NULL ORDER BY rowid')
        .pluck()
        .all()
        .map((text) => formDefinitionSchema.parse(JSON.parse(text)));
      this.cache = { revision, definitions };
    }
    return this.cache.definitions;
  }

  listForms(): PublishedForm[] {
    return this.state
      .prepare<[], FormRow>(
        `SELECT design, file_name AS fileName, is_generated AS isGenerated
         FROM forms WHERE file_name NOT NULL ORDER BY rowid`,
      )
      .all()
      .map(({ design, fileName, isGenerated }) => ({
        design: parseStoredDesign(design),
        fileName,
        isGenerated: isGenerated === 1,
      }));
  }

  getForm(formId: string): PublishedForm {
    const form = this.listForms().find(({ design }) => design.id === formId);
    if (!form) throw new Error(`No form has id "${formId}"; "forms list" shows the ids`);
    return form;
  }

  /** Runs `work`, which saves and withdraws forms, and completes every form from `tables`. */
  publish<Result>(tables: TablesByName, work: () => Result): Result {
    const publishInTransaction = this.state.transaction(() => {
      const result = work();
      this.updateDefinitions(tables);
      return result;
    });
    return publishInTransaction.immediate();
  }

  /** Call within `publish`. A design that differs from the last one gets the next version. */
  saveForm(form: PublishedForm): { design: StoredDesign; outcome: SaveOutcome } {
    const row = this.state
      .prepare<[string], { design: string; fileName: string | null; isGenerated: number }>(
        'SELECT design, file_name AS fileName, is_generated AS isGenerated FROM forms WHERE id = ?',
      )
      .get(form.design.id);
    const previous = row && parseStoredDesign(row.design);
    const isUnchanged = previous !== undefined && isSameDesign(previous, form.design);
    const version = previous ? previous.version + (isUnchanged ? 0 : 1) : form.design.version;
    const design = { ...form.design, version };
    const isGenerated = form.isGenerated || (isUnchanged && row?.isGenerated === 1);
    this.state
      .prepare(
        `INSERT INTO forms VALUES (:id, :fileName, :design, '', :isGenerated) ON CONFLICT (id)
         DO UPDATE SET file_name = :fileName, design = :design, is_generated = :isGenerated`,
      )
      .run({
        id: design.id,
        fileName: form.fileName,
        design: JSON.stringify(design),
        isGenerated: Number(isGenerated),
      });
    const outcome = isUnchanged ? 'unchanged' : 'updated';
    return { design, outcome: row?.fileName ? outcome : 'created' };
  }

  /** The row stays, so that a later form with this id continues its version numbers. */
  withdrawForm(formId: string): void {
    this.state.transaction(() => {
      this.state
        .prepare("UPDATE forms SET file_name = NULL, definition = '' WHERE id = ?")
        .run(formId);
      this.incrementRevision();
    })();
  }

  private updateDefinitions(tables: TablesByName): void {
    const update = this.state.prepare(
      'UPDATE forms SET definition = :text WHERE id = :id AND definition <> :text',
    );
    const designs = this.listForms().map(({ design }) => design);
    const changeCounts = createServedForms(designs, tables).map(
      (form) => update.run({ id: form.id, text: JSON.stringify(form) }).changes,
    );
    if (changeCounts.some((changeCount) => changeCount > 0)) this.incrementRevision();
  }

  private incrementRevision(): void {
    this.state.exec('UPDATE connector SET forms_revision = forms_revision + 1');
  }
}
