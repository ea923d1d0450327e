import { findForm } from '@rowpad/protocol/formFields';

import type { RootScreenProps } from '@/app/routes';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { text } from '@/text';

import { ConflictCard } from './ConflictCard';
import { useConflictsScreen } from './useConflictsScreen';

const INITIAL_CARD_COUNT = 3;

export function ConflictsScreen({ navigation, route }: RootScreenProps<'Conflicts'>) {
  const { session, forms, conflicts, isResolving, resolveConflict } = useConflictsScreen(
    route.params.connectionId,
  );
  return (
    <Screen
      title={text.conflicts.title}
      subtitle={conflicts.length > 0 ? text.conflicts.count(conflicts.length) : undefined}
      onBack={navigation.goBack}
    >
      <ScreenList
        data={conflicts}
        keyExtractor={({ changeId }) => changeId}
        initialNumToRender={INITIAL_CARD_COUNT}
        renderItem={({ item: conflict }) => (
          <ConflictCard
            session={session}
            form={findForm(forms, conflict.formId)}
            conflict={conflict}
            isDisabled={isResolving}
            onResolve={(choice) => void resolveConflict(conflict, choice)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done-outline"
            title={text.conflicts.noneTitle}
            message={text.conflicts.noneMessage}
            action={{ label: text.common.done, onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
