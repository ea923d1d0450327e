import { expect, it } from 'vitest';

import { foldSearchText } from './search';

it.each([
  ['Köhler', 'KÖH'],
  ['Ko\u0308hler', 'köh'],
  ['Склад № 3', 'СКЛАД'],
  ['Οδυσσέας', 'ΟΔΥΣ'],
  ['İstanbul', 'ist'],
])('finds %s by %s', (text, term) => {
  expect(foldSearchText(text)).toContain(foldSearchText(term));
});
