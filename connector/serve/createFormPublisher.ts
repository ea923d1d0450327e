import { formatProblem } from '../forms/checkDesigns';
import { checkPublishedForms } from '../forms/checkForms';
import type { FormStore } from '../forms/FormStore';
import { publishFormFiles } from '../forms/publishFormFiles';
import { readSourceSchema } from '../forms/SourceSchema';
import type { Source } from '../sources/Source';
import type { PeriodicTask } from './runPeriodically';

const FILE_POLL_INTERVAL_MS = 1_000;
const SCHEMA_POLL_INTERVAL_MS = 60_000;
const RETRY_INTERVAL_MS = 10_000;

/**
 * Publishes form files that were edited in place, and follows changes of the source's schema. A run
 * that fails, as when the source is down, is repeated until it succeeds.
 */
export function createFormPublisher(store: FormStore, source: Source): PeriodicTask {
  let published = { fileFingerprint: '', schemaText: '', problems: [] as string[] };
  let nextSchemaPollTime = 0;

  async function publishChanges(): Promise<string[]> {
    const fileFingerprint = store.directory.getFingerprint();
    const hasSameFiles = fileFingerprint === published.fileFingerprint;
    if (hasSameFiles && performance.now() < nextSchemaPollTime) return published.problems;

    const schema = await readSourceSchema(source);
    const schemaText = JSON.stringify([...schema.tables.values()]);
    if (!hasSameFiles || schemaText !== published.schemaText) {
      const fileProblems = await publishFormFiles(store, schema);
      const problems = [...fileProblems, ...(await checkPublishedForms(store, schema))];
      published = { fileFingerprint, schemaText, problems: problems.map(formatProblem) };
    }
    nextSchemaPollTime = performance.now() + SCHEMA_POLL_INTERVAL_MS;
    return published.problems;
  }

  return {
    intervalMs: FILE_POLL_INTERVAL_MS,
    retryIntervalMs: RETRY_INTERVAL_MS,
    run: publishChanges,
  };
}
