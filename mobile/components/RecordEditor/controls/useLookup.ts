import { useMemo } from 'react';

import { useLiveQuery } from '@/store/useLiveQuery';

import type { ControlProps } from '../FormScope';

export function useLookup({ scope, control }: ControlProps) {
  const { session } = scope;
  const formId = scope.form.record.form.id;
  const query = useMemo(
    () => session.createLookupQuery(formId, control.id),
    [session, formId, control.id],
  );
  return { query, ...useLiveQuery(query) };
}
