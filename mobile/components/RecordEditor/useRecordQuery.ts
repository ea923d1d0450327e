import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { RecordEditor } from '@/editor/RecordEditor';
import type { QueryState, RecordDetail } from '@/sync/types';

const idleStore = createStore<QueryState<RecordDetail>>(() => ({
  data: null,
  isLoading: false,
  errorCode: null,
  fetchedAt: null,
}));

/** Selects from the read of the stored record, which is idle for a record that is not stored. */
export function useRecordQuery<Selection>(
  editor: RecordEditor,
  selector: (state: QueryState<RecordDetail>) => Selection,
): Selection {
  return useStore(editor.query?.store ?? idleStore, selector);
}
