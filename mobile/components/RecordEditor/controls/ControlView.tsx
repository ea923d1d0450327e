import { isImageControl } from '@rowpad/protocol/formFields';

import { AppText } from '@/components/ui/AppText';

import type { ControlProps } from '../FormScope';
import { ButtonControl } from './ButtonControl';
import { ImageControl, LocationControl } from './CaptureControls';
import { CheckboxControl } from './CheckboxControl';
import { ComboControl } from './ComboControl';
import { DateControl } from './DateControl';
import { FormulaControl } from './FormulaControl';
import { RadioControl } from './RadioControl';
import { ReadOnlyControl } from './ReadOnlyControl';
import { TextControl } from './TextControl';

/** Chooses the component for a control's type and data type. */
export function ControlView(props: ControlProps) {
  const { scope, control } = props;
  const { type, dataType, field } = control;
  if (type === 'button') return <ButtonControl {...props} />;
  if (type === 'formula') return <FormulaControl {...props} />;
  if (type === 'location') return <LocationControl {...props} />;
  if (field === undefined) return <AppText color="secondaryText">{control.label}</AppText>;

  const inputProps = { ...props, field };
  if (isImageControl(control)) return <ImageControl {...inputProps} />;
  if (scope.isReadOnly || control.readOnly || type === 'label') {
    return <ReadOnlyControl {...inputProps} />;
  }
  if (type === 'checkbox' || dataType === 'bool') return <CheckboxControl {...inputProps} />;
  if (type === 'radio') return <RadioControl {...inputProps} />;
  if (type === 'combo') return <ComboControl {...inputProps} />;
  if (dataType === 'date' || dataType === 'datetime') return <DateControl {...inputProps} />;
  return <TextControl {...inputProps} />;
}
