import fc from 'fast-check';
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

it('folds a text the same with and without a character of another script beside it', () => {
  const latinCharacter = fc.integer({ min: 0, max: 0x36f }).map(String.fromCharCode);
  fc.assert(
    fc.property(fc.string({ unit: latinCharacter, maxLength: 2 }), (text) => {
      expect(`${foldSearchText(text)}東`).toBe(foldSearchText(`${text}東`));
    }),
    { numRuns: 5_000 },
  );
});
