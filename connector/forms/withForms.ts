import { readConfiguration } from '../state/configuration';
import { openConnectorState } from '../state/connectorState';
import { withSource } from '../state/withSource';
import type { FormProblem } from './checkDesigns';
import { FormStore } from './FormStore';
import { publishFormFiles } from './publishFormFiles';
import { readSourceSchema, type SourceSchema } from './SourceSchema';

export interface FormWorkspace {
  store: FormStore;
  schema: SourceSchema;
  /** Why files that were edited in place are not published. */
  fileProblems: FormProblem[];
}

export async function withFormStore<Result>(
  dataDirectory: string,
  work: (store: FormStore) => Result | Promise<Result>,
): Promise<Result> {
  const state = openConnectorState(dataDirectory);
  try {
    return await work(new FormStore(dataDirectory, state));
  } finally {
    state.close();
  }
}

/** Runs `work` with the live schema, after publishing the files that were edited in place. */
export function withFormWorkspace<Result>(
  dataDirectory: string,
  work: (workspace: FormWorkspace) => Result | Promise<Result>,
): Promise<Result> {
  return withFormStore(dataDirectory, (store) =>
    withSource(readConfiguration(dataDirectory), async (source) => {
      const schema = await readSourceSchema(source);
      return work({ store, schema, fileProblems: await publishFormFiles(store, schema) });
    }),
  );
}
