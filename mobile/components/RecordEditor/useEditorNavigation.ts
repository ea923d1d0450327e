import { useMemo, useState } from 'react';

import type { RootScreenProps } from '@/app/routes';
import type { EditorSource } from '@/editor/resolveEditorSource';
import type { RecordListOptions } from '@/sync/types';

export interface EditorNavigation {
  connectionId: string;
  formId: string;
  /** The list that previous and next follow. */
  list: RecordListOptions;
  /** Shows another record on this screen, which keeps its orientation lock. */
  open(source: EditorSource): void;
  close(): void;
  showConflicts(): void;
}

/** `opening.id` changes with every `open`, so it can key the view of one record. */
export function useEditorNavigation({ navigation, route }: RootScreenProps<'RecordEditor'>) {
  const { connectionId, formId, target } = route.params;
  const [opening, setOpening] = useState<{ id: number; source: EditorSource }>({
    id: 0,
    source: target,
  });
  const editorNavigation = useMemo<EditorNavigation>(
    () => ({
      connectionId,
      formId,
      list: (target.kind === 'existing' && target.list) || {
        formId,
        search: '',
        isDescending: false,
      },
      open: (source) => setOpening(({ id }) => ({ id: id + 1, source })),
      close: () => navigation.goBack(),
      showConflicts: () => navigation.replace('Conflicts', { connectionId }),
    }),
    [navigation, connectionId, formId, target],
  );
  return { opening, editorNavigation };
}
