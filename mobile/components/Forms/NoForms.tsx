import { EmptyState } from '@/components/ui/EmptyState';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { SkeletonList } from '@/components/ui/Skeleton';
import type { QueryState } from '@/sync/types';
import { text } from '@/text';

interface NoFormsProps {
  formsState: QueryState<unknown>;
  isSearching: boolean;
  onRefresh(): void;
}

/** Why the list of forms is empty. */
export function NoForms({ formsState, isSearching, onRefresh }: NoFormsProps) {
  const { data, errorCode, isLoading } = formsState;
  if (isSearching)
    return <EmptyState icon="search-outline" tone="neutral" title={text.forms.noMatch} />;
  if (data) {
    return (
      <EmptyState
        icon="documents-outline"
        title={text.forms.emptyTitle}
        action={{
          label: text.forms.checkAgain,
          icon: 'refresh',
          isBusy: isLoading,
          onPress: onRefresh,
        }}
      />
    );
  }
  if (!errorCode) return <SkeletonList rowCount={3} />;
  return (
    <LoadFailure
      errorCode={errorCode}
      title={text.forms.loadFailed}
      offlineMessage={text.forms.offlineWithoutCache}
      isRetrying={isLoading}
      onRetry={onRefresh}
    />
  );
}
