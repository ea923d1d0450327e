import type { FormDefinition } from '@rowpad/protocol/form';
import { useStore } from 'zustand';

import type { ConnectionSession } from '@/sync/types';

const NO_FORMS: FormDefinition[] = [];

/** Every form of the session, child forms included. Empty until the first load. */
export function useForms(session: ConnectionSession): FormDefinition[] {
  return useStore(session.forms.store, (state) => state.data ?? NO_FORMS);
}
