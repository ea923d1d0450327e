import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { LiveQuery, QueryState } from '@/sync/types';

/** Runs a memoised `query` while the screen is focused. */
export function useLiveQuery<Data>(query: LiveQuery<Data>): QueryState<Data> {
  useFocusEffect(
    useCallback(() => {
      query.start();
      return () => query.stop();
    }, [query]),
  );
  return useStore(query.store);
}
