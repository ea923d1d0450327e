import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { describeErrorCode } from '@/format/describeError';
import type { LiveQuery } from '@/sync/types';
import { text } from '@/text';

import { showToast } from './showToast';

/** The `refreshControl` of a list. It spins for a pull only, never for a background load. */
export function useRefreshControl(refresh: () => Promise<void>) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.secondaryText}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}

/** Refreshes `query` and reports a failure in a toast, as cached data stays on screen. */
export async function refreshQuery(
  query: Pick<LiveQuery<unknown>, 'store' | 'refresh'>,
): Promise<void> {
  await query.refresh();
  const { errorCode } = query.store.getState();
  if (errorCode) showToast('warning', text.common.refreshFailed, describeErrorCode(errorCode));
}
