import { getControlFields } from '@rowpad/protocol/formFields';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { ImageField } from '@/components/Capture/ImageField';
import { LocationField } from '@/components/Capture/LocationField';
import { SignatureField } from '@/components/Capture/SignatureField';
import { Field } from '@/components/ui/Field';

import type { ControlProps, InputProps } from '../FormScope';
import { useControlField, useControlInput } from './useControlField';

export function ImageControl(props: InputProps) {
  const { scope, control, field } = props;
  const { fieldProps, value, onChange } = useControlInput(props);
  const { formId, key } = scope.form.record.edit;
  const image = useMemo(
    () => (typeof value === 'string' && value !== '' ? { formId, key, field, value } : null),
    [formId, key, field, value],
  );
  const captureProps = {
    session: scope.session,
    label: fieldProps.label,
    image,
    isReadOnly: fieldProps.isReadOnly,
    hasError: Boolean(fieldProps.error),
    onChange(imageValue: string | null) {
      onChange(imageValue);
      scope.flushDraft();
    },
  };
  return (
    <Field {...fieldProps}>
      {control.type === 'signature' ? (
        <SignatureField {...captureProps} />
      ) : (
        <ImageField {...captureProps} onOpenCamera={scope.flushDraft} />
      )}
    </Field>
  );
}

export function LocationControl({ scope, control }: ControlProps) {
  const fieldProps = useControlField({ scope, control });
  const values = useStore(
    scope.form.store,
    useShallow(({ record }) =>
      Object.fromEntries(
        getControlFields(control).map((field) => [field, record.evaluator.getFieldValue(field)]),
      ),
    ),
  );
  return (
    <Field {...fieldProps}>
      <LocationField
        control={control}
        values={values}
        signal={scope.signal}
        onChange={(locationValues) => scope.form.setValues(locationValues)}
        isReadOnly={fieldProps.isReadOnly}
        hasError={Boolean(fieldProps.error)}
      />
    </Field>
  );
}
