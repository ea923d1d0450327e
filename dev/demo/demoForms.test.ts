import { checkFormDesign } from '@rowpad/protocol/design/checkFormDesign';
import { expect, it } from 'vitest';

import { demoForms } from './demoForms';

it.each(demoForms)('$name is a valid design', (form) => {
  expect(checkFormDesign(form, demoForms)).toEqual([]);
});
