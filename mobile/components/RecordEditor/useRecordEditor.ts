import { useLayoutEffect, useState } from 'react';

import { useFormatter } from '@/context/FormatterContext';
import { useServices } from '@/context/ServicesContext';
import { RecordEditor } from '@/editor/RecordEditor';
import type { EditorSource } from '@/editor/resolveEditorSource';
import { useConnection } from '@/store/useConnection';
import { useSession } from '@/store/useSession';

import type { EditorNavigation } from './useEditorNavigation';

/** Runs one RecordEditor for as long as the component is mounted. */
export function useRecordEditor({ connectionId, formId }: EditorNavigation, source: EditorSource) {
  const { clock, lifecycle } = useServices();
  const { separators } = useFormatter();
  const session = useSession(connectionId);
  const { user } = useConnection(connectionId);
  const [editor] = useState(
    () => new RecordEditor(formId, source, { session, clock, lifecycle, separators, user }),
  );
  // A layout effect, so that a new record's first frame is its form and not a skeleton.
  useLayoutEffect(() => editor.start(), [editor]);
  return editor;
}
