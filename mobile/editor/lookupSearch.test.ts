import { expect, it } from 'vitest';

import { filterLookupOptions } from './lookupSearch';

const options = ['Köhler', 'Склад № 3', '100% juice'].map((text) => ({ value: text, text }));

it.each([
  ['KÖH', 'Köhler'],
  ['склад ', 'Склад № 3'],
  ['%', '100% juice'],
])('finds %j in %j', (search, expectedText) => {
  expect(filterLookupOptions(options, search).map(({ text }) => text)).toEqual([expectedText]);
});

it('finds the last of 100,000 options', () => {
  const parts = Array.from({ length: 100_000 }, (_, index) => ({
    value: `${index}`,
    text: `Part ${index}`,
  }));
  expect(filterLookupOptions(parts, 'part 99999')).toEqual([parts.at(-1)]);
});
