import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { generateForms } from '@rowpad/connector/forms/generateForms';
import { importForms } from '@rowpad/connector/forms/importForms';
import { initializeDataDirectory } from '@rowpad/connector/state/initializeDataDirectory';

import { createDemoDatabase } from '../demo/createDemoDatabase';
import { demoForms } from '../demo/demoForms';

/** Links the demo database, which is created in `directory` unless it is already there. */
export async function prepareDemo(directory: string) {
  const databasePath = path.join(directory, 'demo.sqlite');
  const dataDirectory = path.join(directory, 'demo-connector');
  mkdirSync(directory, { recursive: true });
  if (!existsSync(databasePath)) createDemoDatabase(databasePath);
  await initializeDataDirectory({ dataDirectory, source: databasePath, name: 'Head office' });
  await importForms(dataDirectory, demoForms);
  return { dataDirectory, databasePath };
}

/** Links `source` and generates a form for each of its tables. */
export async function prepareSource(dataDirectory: string, source: string) {
  await initializeDataDirectory({ dataDirectory, source, name: 'My database' });
  return generateForms(dataDirectory, {});
}
