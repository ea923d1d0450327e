import type { StoredDesign } from './formDesign';
import { getFormFileName } from './formFileName';
import type { SaveOutcome } from './FormStore';
import type { FormWorkspace } from './withForms';

export interface SavedDesign {
  design: StoredDesign;
  outcome: SaveOutcome;
}

/** Publishes checked designs together, and writes each to its file. */
export function saveDesigns(
  { store, schema }: FormWorkspace,
  designs: StoredDesign[],
  { isGenerated }: { isGenerated: boolean },
): SavedDesign[] {
  return store.publish(schema.tables, () => {
    const fileNamesById = new Map(store.listForms().map((form) => [form.design.id, form.fileName]));
    const usedFileNames = new Set(
      store.directory.listFileNames().map((name) => name.toLowerCase()),
    );

    /** A new form never overwrites a file: it may hold another form, or unfinished work. */
    function createFileName(formId: string): string {
      let fileName = getFormFileName(formId);
      for (let suffix = 2; usedFileNames.has(fileName); suffix++) {
        fileName = getFormFileName(`${formId} ${suffix}`);
      }
      usedFileNames.add(fileName);
      return fileName;
    }

    return designs.map((design) => {
      const fileName = fileNamesById.get(design.id) ?? createFileName(design.id);
      const saved = store.saveForm({ design, fileName, isGenerated });
      store.directory.writeFile(fileName, saved.design);
      return saved;
    });
  });
}
