import { getFormIndex } from './expression/FormIndex';
import type { Control, FormDefinition } from './form';
import { getControlFields } from './formFields';

/** The control of a column. An input takes precedence over a label that shows the same column. */
export function findControlByField(form: FormDefinition, field: string): Control | undefined {
  const control = getFormIndex(form).findControl(field);
  return control && getControlFields(control).includes(field) ? control : undefined;
}
