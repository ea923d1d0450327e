import { useStore } from 'zustand';

import { Field } from '@/components/ui/Field';
import { useFormatter } from '@/context/FormatterContext';
import { getLookupText } from '@/editor/recordSnapshot';

import type { InputProps } from '../FormScope';
import { useControlField } from './useControlField';
import { ValueBox } from './ValueBox';

export function ReadOnlyControl({ scope, control, field }: InputProps) {
  const { formatValue } = useFormatter();
  const fieldProps = useControlField({ scope, control });
  const value = useStore(scope.form.store, ({ record }) => record.evaluator.getFieldValue(field));
  const lookupText = useStore(scope.form.store, ({ record }) => getLookupText(record, field));
  return (
    <Field {...fieldProps}>
      <ValueBox
        label={fieldProps.label}
        value={lookupText ?? formatValue(control, value)}
        hasError={Boolean(fieldProps.error)}
      />
    </Field>
  );
}
