import { createForm } from '@rowpad/protocol/testing/createForm';
import { describe, expect, it } from 'vitest';

import { getRecordTitle } from './recordTitle';

describe('getRecordTitle', () => {
  it.each([
    ['the first list column with text', { code: ' ', name: 'Pump', site: 'North' }, 'Pump'],
    ['the record name before a bare number', { id: '10482' }, 'Order 10482'],
    [
      'a first and a last name together',
      { LastName: 'Köhler', FirstName: 'Leonie' },
      'Leonie Köhler',
    ],
    ['a company before the names', { Company: 'Acme', FirstName: 'Leonie' }, 'Acme'],
    ['nothing for a record without text', { name: null, isPaid: true }, ''],
  ])('gives %s', (_, values, expectedTitle) => {
    const form = createForm([], { recordName: 'Order', listColumns: Object.keys(values) });
    expect(getRecordTitle(form, { values, lookupTexts: {} })).toBe(expectedTitle);
  });

  it('gives a lookup by its text', () => {
    const form = createForm([], { listColumns: ['customer_id'] });
    const record = { values: { customer_id: '7' }, lookupTexts: { customer_id: 'Acme' } };
    expect(getRecordTitle(form, record)).toBe('Acme');
  });
});
