import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { getLookupText } from '@/editor/recordSnapshot';

import { useLookup } from './controls/useLookup';
import type { FormScope, InputProps } from './FormScope';

/** Looks up each value that was not chosen from its list, on any page: a default, or a scan. */
export function LookupCompletions({ scope }: { scope: FormScope }) {
  const controls = useStore(
    scope.form.store,
    useShallow(({ record }) =>
      record.form.controls.filter(
        ({ lookup, field }) =>
          lookup &&
          field &&
          record.edit.values[field] &&
          getLookupText(record, field) === undefined,
      ),
    ),
  );
  return controls.map((control) =>
    control.field ? (
      <LookupCompletion key={control.id} scope={scope} control={control} field={control.field} />
    ) : null,
  );
}

function LookupCompletion(props: InputProps) {
  const { scope, field } = props;
  const value = useStore(scope.form.store, ({ record }) => record.edit.values[field]);
  const { data } = useLookup(props);
  useEffect(() => {
    const option = data?.find((it) => it.value === value);
    if (option) scope.form.completeOption(field, option);
  }, [scope, field, value, data]);
  return null;
}
