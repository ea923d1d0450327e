import type { LookupOption } from '@rowpad/protocol/record';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { Field } from '@/components/ui/Field';
import { FullScreenOverlay } from '@/components/ui/FullScreenOverlay';
import { useFormatter } from '@/context/FormatterContext';
import { findSelectedOption } from '@/editor/inputValues';
import { getLookupText } from '@/editor/recordSnapshot';
import { useLiveQuery } from '@/store/useLiveQuery';
import { text } from '@/text';

import type { InputProps } from '../FormScope';
import { OptionPicker, type OptionPickerProps } from './OptionPicker';
import { useControlInput } from './useControlField';
import { ValueBox } from './ValueBox';

type PickerProps = InputProps & Pick<OptionPickerProps, 'title' | 'value' | 'onSelect' | 'onClose'>;

export function ComboControl(props: InputProps) {
  const { scope, control, field } = props;
  const { formatValue } = useFormatter();
  const { fieldProps, value } = useControlInput(props);
  const lookupText = useStore(scope.form.store, ({ record }) => getLookupText(record, field));
  const isEdited = useStore(scope.form.store, ({ record }) => field in record.edit.values);
  const [isOpen, setIsOpen] = useState(false);
  const selectedValue = findSelectedOption(control, value);
  const Picker = control.lookup ? LookupPicker : FixedOptionPicker;

  function selectOption(option: LookupOption | null): void {
    scope.form.selectOption(field, option);
    setIsOpen(false);
  }

  return (
    <Field {...fieldProps}>
      <ValueBox
        label={fieldProps.label}
        value={selectedValue === null ? '' : (lookupText ?? formatValue(control, value))}
        placeholder={text.editor.controls.choose}
        icon="chevron-down"
        hasError={Boolean(fieldProps.error)}
        onPress={() => setIsOpen(true)}
      />
      {control.lookup && isEdited && selectedValue !== null && lookupText === undefined && (
        <LookupCompletion {...props} value={selectedValue} />
      )}
      <FullScreenOverlay isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <Picker
          {...props}
          title={fieldProps.label}
          value={selectedValue}
          onSelect={selectOption}
          onClose={() => setIsOpen(false)}
        />
      </FullScreenOverlay>
    </Field>
  );
}

function useLookup({ scope, control }: InputProps) {
  const { session } = scope;
  const formId = scope.form.record.form.id;
  const query = useMemo(
    () => session.createLookupQuery(formId, control.id),
    [session, formId, control.id],
  );
  return { query, ...useLiveQuery(query) };
}

function LookupPicker(props: PickerProps) {
  const { query, data, isLoading } = useLookup(props);
  const retry = () => void query.refresh();
  return <OptionPicker {...props} options={data} isLoading={isLoading} onRetry={retry} />;
}

function FixedOptionPicker(props: PickerProps) {
  const { control } = props;
  const { formatValue } = useFormatter();
  const options = useMemo(
    () => (control.options ?? []).map((value) => ({ value, text: formatValue(control, value) })),
    [control, formatValue],
  );
  return <OptionPicker {...props} options={options} />;
}

/** Looks up a value that was not chosen from the list: a default, or a scanned code. */
function LookupCompletion(props: InputProps & { value: string }) {
  const { scope, field, value } = props;
  const { data } = useLookup(props);
  useEffect(() => {
    const option = data?.find((it) => it.value === value);
    if (option) scope.form.completeOption(field, option);
  }, [scope, field, value, data]);
  return null;
}
