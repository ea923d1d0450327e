import { shallow } from 'zustand/vanilla/shallow';

import type { LocalRecord } from '@/models/LocalRecord';
import type { RecordDetail } from '@/sync/types';

export type RemoteChange = 'changed' | 'deleted';

/** A version that advances while a row is pending is this device's own write. */
function haveRowsChanged(before: LocalRecord[] | null | undefined, after: LocalRecord[] | null) {
  if (!before || !after || [...before, ...after].some((row) => row.pending)) return false;
  const getVersions = (rows: LocalRecord[]) => rows.map((row) => row.rowVersion);
  return !shallow(getVersions(before), getVersions(after));
}

/** What someone else did between two consecutive reads of a record. */
export function findRemoteChange(before: RecordDetail, after: RecordDetail): RemoteChange | null {
  if (!after.record) return 'deleted';
  const hasChanged =
    haveRowsChanged(before.record && [before.record], [after.record]) ||
    Object.entries(after.children).some(([id, rows]) => haveRowsChanged(before.children[id], rows));
  return hasChanged ? 'changed' : null;
}
