import { useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { LayoutAnimationConfig, useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/Card';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import type { PageLayout } from '@/editor/pageLayout';
import { spacing } from '@/styles/metrics';

import { ControlSlot } from './ControlSlot';
import type { FormScope } from './FormScope';
import { PageContext, type Page } from './PageContext';
import { createListItems, type ListItem } from './subForms/createListItems';
import { SubFormItem } from './subForms/SubFormItem';

/** Enough for a collapsed sub form with its header and footer. */
const INITIAL_ITEM_COUNT = 26;

interface FormPageProps {
  scope: FormScope;
  page: PageLayout;
  notices: ReactNode;
  isLoadingRows: boolean;
  /** No page pills stand between the screen's header and this page. */
  isUnderHeader: boolean;
}

function renderScrollView(props: ScrollViewProps) {
  return <ScreenScrollView {...props} />;
}

/** One scrolling page: a card of controls, which stays mounted, above virtualised sub form rows. */
export function FormPage({ scope, page, notices, isLoadingRows, isUnderHeader }: FormPageProps) {
  const { isLandscape } = useScreenLayout();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<ListItem>>(null);
  const topRef = useRef<View>(null);
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const childLists = useStore(scope.form.store, ({ record }) => record.childLists);
  const items = useMemo(
    () => createListItems(page, childLists, expandedIds),
    [page, childLists, expandedIds],
  );
  const pageContext = useMemo<Page>(
    () => ({
      controls: page.controls,
      inputsById: new Map(),
      scrollToView(view) {
        topRef.current?.measureInWindow((_topX, topY) => {
          view.measureInWindow((_x, y) => {
            const offset = Math.max(0, y - topY - spacing.xxl);
            listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
          });
        });
      },
    }),
    [page, isMotionReduced],
  );

  const top = (
    <View ref={topRef} collapsable={false} style={styles.top}>
      {notices}
      {page.controls.length > 0 && (
        <Card isFlush isRaised={isUnderHeader} style={styles.card}>
          {page.controls.map((control) => (
            <ControlSlot
              key={control.id}
              scope={scope}
              control={control}
              isHalfWidth={isLandscape && !control.multiline && control.type !== 'label'}
            />
          ))}
        </Card>
      )}
      {page.controls.length === 0 && isUnderHeader && <View style={styles.headerClearance} />}
    </View>
  );
  return (
    <PageContext value={pageContext}>
      <LayoutAnimationConfig skipEntering skipExiting>
        <FlatList
          ref={listRef}
          data={items}
          renderItem={({ item }) => (
            <SubFormItem
              scope={scope}
              item={item}
              isLoading={isLoadingRows}
              onExpand={(subFormId) => setExpandedIds([...expandedIds, subFormId])}
            />
          )}
          ListHeaderComponent={top}
          renderScrollComponent={renderScrollView}
          initialNumToRender={INITIAL_ITEM_COUNT}
          windowSize={7}
          // Clipping on Android takes the focus from an input that scrolls out of view.
          removeClippedSubviews={false}
          contentContainerStyle={styles.content}
        />
      </LayoutAnimationConfig>
    </PageContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  top: { gap: spacing.sm },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 6,
    paddingVertical: spacing.sm,
  },
  headerClearance: { height: spacing.lg },
});
