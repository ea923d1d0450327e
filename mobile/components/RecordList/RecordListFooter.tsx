import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useTheme } from '@/context/ThemeContext';
import { sizes } from '@/styles/metrics';
import type { QueryState, RecordList } from '@/sync/types';
import { text } from '@/text';

interface RecordListFooterProps {
  listState: QueryState<RecordList>;
  onLoadMore(): void;
}

/** Pages load on scrolling; the button is for screen readers and for a page that failed. */
export function RecordListFooter({
  listState: { data, errorCode },
  onLoadMore,
}: RecordListFooterProps) {
  const { colors } = useTheme();
  if (!data?.hasMore) return null;
  if (data.isLoadingMore) {
    return (
      <ActivityIndicator
        aria-label={text.records.loadingMore}
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  return (
    <>
      {errorCode === 'unreachable' && (
        <AppText variant="caption" color="secondaryText" isCentered>
          {text.records.endOfCache}
        </AppText>
      )}
      <Button variant="plain" label={text.records.loadMore} onPress={onLoadMore} />
    </>
  );
}

const styles = StyleSheet.create({ spinner: { height: sizes.touchTarget } });
