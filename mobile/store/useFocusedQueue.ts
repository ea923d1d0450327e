import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { ConnectionSession, QueueState } from '@/sync/types';

/** Follows the queue only while the screen is focused, so covered screens do not slow a save. */
export function useFocusedQueue({ queue }: ConnectionSession): QueueState {
  const [queueState, setQueueState] = useState(queue.getState);
  useFocusEffect(
    useCallback(() => {
      setQueueState(queue.getState());
      return queue.subscribe((state) => setQueueState(state));
    }, [queue]),
  );
  return queueState;
}
