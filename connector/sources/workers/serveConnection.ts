import { parentPort } from 'node:worker_threads';

import { foldSearchText } from '@rowpad/protocol/search';

import { computeDigest } from '../sql/computeDigest';
import type { RowFilter, SqlResult, SqlStatement, SqlValue } from '../sql/SqlConnection';
import type { WorkerRequest, WorkerResponse } from './workerMessages';

/** A database session whose calls block the thread. */
export interface BlockingSession {
  /** Passes each result row to `visitRow` until it returns false. Returns the affected row count. */
  execute(
    statement: SqlStatement,
    parameters: SqlValue[],
    visitRow: (row: SqlValue[]) => boolean,
  ): number;
  beginTransaction(): void;
  endTransaction(action: 'commit' | 'rollback'): void;
  close(): void;
}

interface BlockingDriver {
  openSession(address: string): BlockingSession;
  classifyError(error: unknown): Extract<WorkerResponse, { failure: unknown }>;
}

const EMPTY_RESULT: SqlResult = { rows: [], affectedRowCount: 0 };

function matchesFilter(row: SqlValue[], { foldedText, indexGroups }: RowFilter): boolean {
  return indexGroups.some((indexes) => {
    let text = '';
    for (const index of indexes) {
      const part = String(row[index] ?? '');
      if (part !== '') text = text === '' ? part : `${text} ${part}`;
    }
    return foldSearchText(text).includes(foldedText);
  });
}

function executeRequest(
  session: BlockingSession,
  { statement, parameters, rowFilter }: Extract<WorkerRequest, { type: 'execute' }>,
): SqlResult {
  const rows: SqlValue[][] = [];
  let lastScannedRow: SqlValue[] | undefined;
  const affectedRowCount = session.execute(statement, parameters, (row) => {
    if (rowFilter) {
      lastScannedRow = row;
      if (matchesFilter(row, rowFilter)) rows.push(row);
      return rows.length < rowFilter.maxMatchCount;
    }
    for (const index of statement.digestIndexes ?? []) {
      const blob = row[index] ?? null;
      if (blob !== null) row[index] = computeDigest(blob instanceof Uint8Array ? blob : `${blob}`);
    }
    rows.push(row);
    return true;
  });
  return { rows, affectedRowCount, lastScannedRow };
}

/** Answers the requests of a WorkerConnection on this worker thread. */
export function serveConnection(driver: BlockingDriver): void {
  let session: BlockingSession | undefined;

  function handleRequest(request: WorkerRequest): SqlResult {
    if (request.type === 'ping') return EMPTY_RESULT;
    if (request.type === 'open') session = driver.openSession(request.address);
    else if (request.type === 'close') session?.close();
    else if (!session) throw new Error(`Received ${request.type} before open`);
    else if (request.type === 'execute') return executeRequest(session, request);
    else if (request.type === 'begin') session.beginTransaction();
    else session.endTransaction(request.type);
    return EMPTY_RESULT;
  }

  parentPort?.on('message', (request: WorkerRequest) => {
    let response: WorkerResponse;
    try {
      response = { result: handleRequest(request) };
    } catch (error) {
      response = driver.classifyError(error);
    }
    parentPort?.postMessage(response);
    if (request.type === 'close') parentPort?.close();
  });
}
