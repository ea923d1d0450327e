import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { getVisiblePages } from '@/editor/pageLayout';

import { EditorButtons, type EditorButtonsProps } from './EditorButtons';
import { FormPage } from './FormPage';
import type { FormScope } from './FormScope';
import { LookupCompletions } from './LookupCompletions';
import { PagePills } from './PagePills';
import { PageSwiper } from './PageSwiper';

interface FormScreenProps extends ScreenHeaderProps {
  scope: FormScope;
  buttons: EditorButtonsProps;
  notices?: ReactNode;
  isLoadingRows?: boolean;
  /** Ignores touches on the page, because input made during a save would not be in it. */
  isLocked?: boolean;
}

/** The frame that a record and a sub form's row share: header, page pills, page and buttons. */
export function FormScreen(props: FormScreenProps) {
  const { scope, buttons, notices, isLoadingRows = false, isLocked = false, ...header } = props;
  const { isLandscape } = useScreenLayout();
  const editorButtons = <EditorButtons {...buttons} scope={scope} isInHeader={isLandscape} />;
  const { form } = scope;
  const pages = useStore(
    form.store,
    useShallow((state) => getVisiblePages(state.pages, state.record.evaluator)),
  );
  const pageIndex = useStore(form.store, (state) => state.pageIndex);
  // The nearest earlier page stands in for one that a condition or a new design has removed.
  const position = Math.max(0, pages.filter((page) => page.pageIndex <= pageIndex).length - 1);
  const page = pages[position];

  function showPosition(nextPosition: number): void {
    Keyboard.dismiss();
    form.showPage(pages[nextPosition]?.pageIndex ?? pageIndex);
  }

  return (
    <Screen
      {...header}
      headerActions={
        <>
          {header.headerActions}
          {isLandscape && editorButtons}
        </>
      }
      footer={!isLandscape && editorButtons}
      pinned={
        pages.length > 1 && (
          <PagePills form={form} pages={pages} position={position} onSelect={showPosition} />
        )
      }
    >
      <LookupCompletions scope={scope} />
      <PageSwiper
        position={position}
        pageCount={pages.length}
        isLocked={isLocked}
        onSwipe={showPosition}
      >
        {page && (
          <FormPage
            key={page.pageIndex}
            scope={scope}
            page={page}
            notices={notices}
            isLoadingRows={isLoadingRows}
            isUnderHeader={pages.length === 1}
          />
        )}
      </PageSwiper>
    </Screen>
  );
}
