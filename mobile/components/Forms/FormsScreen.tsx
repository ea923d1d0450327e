import { findForm } from '@rowpad/protocol/formFields';

import { ConnectionBanner, isConnectionBlocked } from '@/components/Connections/ConnectionBanner';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { SearchCard } from '@/components/ui/SearchCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { text } from '@/text';

import { DraftCard } from './DraftCard';
import { FormCard } from './FormCard';
import { NoForms } from './NoForms';
import { useFormsScreen } from './useFormsScreen';

export function FormsScreen({ connectionId }: { connectionId: string }) {
  const screen = useFormsScreen(connectionId);
  const { connection, formsState, forms, drafts, search } = screen;
  const refreshControl = useRefreshControl(screen.refresh);
  const isShowingCache = connection.status === 'offline' && formsState.data !== null;
  const hasListHeader = isShowingCache || isConnectionBlocked(connection) || drafts.length > 0;

  const listHeader = (
    <>
      <ConnectionBanner connection={connection} />
      {isShowingCache && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={text.common.offline}
          message={text.forms.offlineWithCache}
        />
      )}
      {drafts.map((draft) => (
        <DraftCard
          key={draft.id}
          draft={draft}
          formName={findForm(formsState.data ?? [], draft.edit.formId)?.name}
          onContinue={() => screen.continueDraft(draft)}
          onDiscard={() => screen.discardDraft(draft)}
        />
      ))}
      {forms.length > 0 && <SectionTitle title={text.forms.count(forms.length)} />}
    </>
  );

  return (
    <Screen
      title={connection.name}
      subtitle={screen.subtitle}
      onBack={screen.goBack}
      pinned={
        screen.isSearchable && (
          <SearchCard label={text.forms.search} value={search} onChange={screen.setSearch} />
        )
      }
    >
      <ScreenList
        data={forms}
        renderItem={({ item: form, index }) => (
          <FormCard
            form={form}
            unsentCount={screen.countUnsentChanges(form.id)}
            isRaised={index === 0 && !hasListHeader && !screen.isSearchable}
            onOpen={() => screen.openForm(form.id)}
          />
        )}
        header={hasListHeader && listHeader}
        ListEmptyComponent={
          <NoForms
            formsState={formsState}
            isSearching={search !== ''}
            onRefresh={() => void screen.refresh()}
          />
        }
        refreshControl={refreshControl}
        hasFloatingControl
      />
    </Screen>
  );
}
