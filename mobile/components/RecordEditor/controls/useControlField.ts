import { getControlFields } from '@rowpad/protocol/formFields';
import { useController, useFormState } from 'react-hook-form';
import { useStore } from 'zustand';

import { useFormatter } from '@/context/FormatterContext';
import { getInputName } from '@/editor/inputValues';
import { getFieldLabel } from '@/format/getFieldLabel';

import type { ControlProps, InputProps } from '../FormScope';
import { describeFieldError } from './describeFieldError';

/** The label, hint, required mark and error of a control, as the props of a Field. */
export function useControlField({ scope, control }: ControlProps) {
  const { store, inputs, record } = scope.form;
  const formatter = useFormatter();
  const fields = getControlFields(control);
  const names = fields.map(getInputName);
  const { errors } = useFormState({ control: inputs.control, name: names, exact: true });
  const isRequired = useStore(store, (state) => state.record.evaluator.isRequired(control));
  const error = names.map((name) => errors[name]).find(Boolean);
  const isReadOnly = scope.isReadOnly || Boolean(control.readOnly) || control.type === 'label';
  const [field] = fields;
  return {
    label: control.label || (field === undefined ? '' : getFieldLabel(record.form, field)),
    hint: control.hint,
    error: error && describeFieldError(error, control, formatter),
    isRequired: isRequired && !isReadOnly && control.type !== 'formula',
    isReadOnly,
  };
}

/** The same, with the value of the control's column and a function that changes it. */
export function useControlInput({ scope, control, field }: InputProps) {
  const name = getInputName(field);
  const { value, onChange } = useController({ control: scope.form.inputs.control, name }).field;
  return { fieldProps: useControlField({ scope, control }), value, onChange };
}
