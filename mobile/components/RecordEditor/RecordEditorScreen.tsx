import { findForm } from '@rowpad/protocol/formFields';
import { useStore } from 'zustand';

import type { RootScreenProps } from '@/app/routes';
import type { EditorSource } from '@/editor/resolveEditorSource';
import { useForms } from '@/store/useForms';
import { useSession } from '@/store/useSession';

import { OpenRecord } from './OpenRecord';
import { UnopenedRecord } from './UnopenedRecord';
import { useEditorNavigation, type EditorNavigation } from './useEditorNavigation';
import { useOrientationLock } from './useOrientationLock';
import { useRecordEditor } from './useRecordEditor';

export function RecordEditorScreen(props: RootScreenProps<'RecordEditor'>) {
  const { connectionId, formId } = props.route.params;
  const { opening, editorNavigation } = useEditorNavigation(props);
  useOrientationLock(findForm(useForms(useSession(connectionId)), formId)?.orientation);
  return <RecordLoader key={opening.id} source={opening.source} navigation={editorNavigation} />;
}

interface RecordLoaderProps {
  source: EditorSource;
  navigation: EditorNavigation;
}

function RecordLoader({ source, navigation }: RecordLoaderProps) {
  const editor = useRecordEditor(navigation, source);
  const stack = useStore(editor.store, (state) => state.stack);
  return stack ? (
    <OpenRecord editor={editor} stack={stack} navigation={navigation} />
  ) : (
    <UnopenedRecord editor={editor} onClose={navigation.close} />
  );
}
