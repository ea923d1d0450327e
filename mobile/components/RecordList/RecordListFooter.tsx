import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useTheme } from '@/context/ThemeContext';
import { sizes } from '@/styles/metrics';
import type { RecordList } from '@/sync/types';
import { text } from '@/text';

interface RecordListFooterProps {
  list: RecordList | null;
  onLoadMore(): void;
}

/** Pages load on scrolling; the button is for screen readers and for a page that failed. */
export function RecordListFooter({ list, onLoadMore }: RecordListFooterProps) {
  const { colors } = useTheme();
  if (!list?.hasMore) return null;
  if (list.isLoadingMore) {
    return (
      <ActivityIndicator
        aria-label={text.records.loadingMore}
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  return <Button variant="plain" label={text.records.loadMore} onPress={onLoadMore} />;
}

const styles = StyleSheet.create({ spinner: { height: sizes.touchTarget } });
