import type { ChangeRequest, RecordsQuery } from '@rowpad/protocol/api';
import { MAX_WAIT_SECONDS } from '@rowpad/protocol/limits';

import { REQUEST_TIMEOUT_MS, type ConnectorClient } from '@/api/ConnectorClient';
import { ConnectorError } from '@/api/ConnectorError';
import type { Clock } from '@/device/types';

import type { FakeServer } from './FakeServer';
import { readLookupOptions, readRecords } from './readRecords';

/** `timeout` holds each request for REQUEST_TIMEOUT_MS of the clock, or until it is changed. */
export type Reachability = 'reachable' | 'unreachable' | 'timeout';

/** What happens between a device and the server. */
export interface FakeTransport {
  reachability: Reachability;
  /** This many changes are applied, and their responses lost. */
  droppedResponseCount: number;
  /** Every change that reached the server, replays included. */
  receivedChanges: ChangeRequest[];
}

export function createFakeClient(
  { server, transport, clock }: { server: FakeServer; transport: FakeTransport; clock: Clock },
  deviceToken: string | undefined,
): ConnectorClient {
  const { database } = server;

  /** Resolves with false if `timeoutMs` passes, or `signal` aborts, before `isReady` holds. */
  function waitUntil(isReady: () => boolean, timeoutMs: number, signal?: AbortSignal) {
    return new Promise<boolean>((resolve) => {
      const finish = (result: boolean) => {
        cancelTimer();
        unsubscribe();
        resolve(result);
      };
      const cancelTimer = clock.startTimer(timeoutMs, () => finish(false));
      const unsubscribe = database.subscribe(() => isReady() && finish(true));
      signal?.addEventListener('abort', () => finish(false));
    });
  }

  async function connect(signal?: AbortSignal): Promise<void> {
    if (transport.reachability === 'timeout') {
      await waitUntil(() => transport.reachability !== 'timeout', REQUEST_TIMEOUT_MS, signal);
    }
    if (signal?.aborted) throw new ConnectorError('cancelled', 'the request was aborted');
    if (transport.reachability !== 'reachable') {
      throw new ConnectorError('unreachable', 'the connector did not respond');
    }
  }

  async function sendRequest<Result>(handle: (user: string) => Result, signal?: AbortSignal) {
    await connect(signal);
    return handle(server.authenticateDevice(deviceToken));
  }

  function getRecords(query: RecordsQuery, signal?: AbortSignal) {
    return sendRequest(() => readRecords(database, query), signal);
  }

  return {
    async pairDevice(request) {
      await connect();
      return server.pairDevice(request);
    },
    getStatus: () => sendRequest((user) => ({ ...server.getInfo(user), time: server.getTime() })),
    getForms: () => sendRequest(() => [...database.forms]),
    getRecords,
    async watchRecords(query, etag, signal) {
      let hasTimedOut = false;
      for (;;) {
        const update = waitUntil(() => true, MAX_WAIT_SECONDS * 1000, signal);
        const page = await getRecords(query, signal);
        if (page.etag !== etag) return page;
        if (hasTimedOut) return null;
        hasTimedOut = !(await update);
      }
    },
    getLookupOptions: (query, signal) =>
      sendRequest(() => readLookupOptions(database, query), signal),
    sendChange: (change) =>
      sendRequest((user) => {
        transport.receivedChanges.push(change);
        const result = server.receiveChange(change, user);
        if (transport.droppedResponseCount === 0) return result;
        transport.droppedResponseCount -= 1;
        throw new ConnectorError('unreachable', 'the response was lost');
      }),
    uploadAttachment: (image, onProgress) =>
      sendRequest(() => {
        onProgress?.(1);
        return server.receiveAttachment(image);
      }),
    downloadAttachment: (query) => sendRequest(() => server.readAttachment(query)),
  };
}
