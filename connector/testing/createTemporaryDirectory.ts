import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

/** The directory is removed when the test ends. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'rowpad-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
