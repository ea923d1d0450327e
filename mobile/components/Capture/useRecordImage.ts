import { useEffect, useState } from 'react';

import { ConnectorError } from '@/api/ConnectorError';
import { useServices } from '@/context/ServicesContext';
import type { ConnectionSession, ImageReference } from '@/sync/types';

type ImageState = { status: 'loading' | 'offline' | 'failed' } | { status: 'loaded'; uri: string };

const LOADING: ImageState = { status: 'loading' };

export function useRecordImage(session: ConnectionSession, image: ImageReference) {
  const { files, network } = useServices();
  const { formId, key, field, value } = image;
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ requestId: string; state: ImageState }>();
  const requestId = JSON.stringify([formId, key, field, value, attemptCount]);
  const state = result?.requestId === requestId ? result.state : LOADING;

  useEffect(() => {
    let isCurrent = true;
    const settle = (settled: ImageState) => isCurrent && setResult({ requestId, state: settled });
    session.loadImage({ formId, key, field, value }).then(
      (path) => settle({ status: 'loaded', uri: files.getUri(path) }),
      (error: unknown) => {
        const isOffline = error instanceof ConnectorError && error.code === 'unreachable';
        settle({ status: isOffline ? 'offline' : 'failed' });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [session, files, formId, key, field, value, requestId]);

  useEffect(() => {
    if (state.status !== 'offline') return;
    return network.subscribe((isConnected) => {
      if (isConnected) setAttemptCount((count) => count + 1);
    });
  }, [network, state.status]);

  return {
    state,
    retry: () => setAttemptCount(attemptCount + 1),
    reportDecodeFailure: () => setResult({ requestId, state: { status: 'failed' } }),
  };
}
