import { foldSearchText } from '@rowpad/protocol/search';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createSearchPattern } from './createSearchPattern';

const textArbitrary = (maxLength: number) =>
  fc.string({ unit: fc.constantFrom(...'aAkKKiIıİßẞσςΣöÖйЙǅǆ東😀.*\\[(|%_ '), maxLength });

it('matches exactly the texts that foldSearchText matches', () => {
  fc.assert(
    fc.property(textArbitrary(12), textArbitrary(2), (text, searchText) => {
      const foldedText = foldSearchText(searchText);
      const pattern = new RegExp(createSearchPattern(foldedText), 'u');
      expect(pattern.test(text)).toBe(foldSearchText(text).includes(foldedText));
    }),
    { numRuns: 1_000 },
  );
});
