import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { runSimulation } from './runSimulation';

const TIMEOUT_MS = 600_000;
/** Ends at the first violation. */
const SEARCH = { firstSeed: 1, scheduleCount: 1_000, maxViolationCount: 1 };

function deleteJournal(dataDirectory) {
  for (const fileName of readdirSync(dataDirectory)) {
    if (fileName.startsWith('journal.')) rmSync(join(dataDirectory, fileName));
  }
}

/** Every row that `target`'s methods return, in a transaction too, has the same version. */
function flattenVersions(target) {
  const flattenRow = (row) => (row?.rowVersion ? { ...row, rowVersion: 'constant' } : row);
  return new Proxy(target, {
    get(_, name) {
      if (name === 'runTransaction') {
        return (work) => target.runTransaction((transaction) => work(flattenVersions(transaction)));
      }
      return async (...args) => {
        const result = await target[name](...args);
        return Array.isArray(result) ? result.map(flattenRow) : flattenRow(result);
      };
    },
  });
}

describe('the sync simulation', { timeout: TIMEOUT_MS }, () => {
  it('finds no violation in 60 schedules that meet every kind of fault', async () => {
    const { violations, eventCounts } = await runSimulation({ firstSeed: 1, scheduleCount: 60 });
    expect(violations).toEqual([]);
    expect(Object.keys(eventCounts).sort()).toEqual([
      'crash after_commit',
      'crash after_intent',
      'dropped request',
      'dropped response',
      'duplicate delivery',
      'status 200',
      'status 204',
      'status 409',
      'status 422',
    ]);
  });

  it('finds a duplicate when a restart loses the journal', async () => {
    const { violations } = await runSimulation({ ...SEARCH, beforeConnectorStart: deleteJournal });
    expect(violations).toMatchObject([{ kind: 'duplicate' }]);
  });

  it('finds an unseen overwrite when versions are never found to differ', async () => {
    const { violations } = await runSimulation({ ...SEARCH, wrapSource: flattenVersions });
    expect(violations).toMatchObject([{ kind: 'unseen_overwrite' }]);
  });
});
