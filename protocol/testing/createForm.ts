import { formDefinitionSchema } from '../form';

/** Builds a form from partial controls. A control's id defaults to its field, its type to text. */
export function createForm(controls, overrides = {}) {
  return formDefinitionSchema.parse({
    id: 'orders',
    name: 'Orders',
    table: 'orders',
    keyField: 'id',
    listColumns: [],
    controls: controls.map((control) => ({ id: control.field, type: 'text', ...control })),
    ...overrides,
  });
}
