import { foldSearchText } from '@rowpad/protocol/search';
import Database from 'better-sqlite3';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createLikePrefilter, createSearchPattern } from './createSearchPattern';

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

it('creates a LIKE prefilter that accepts every spelling of the search text', () => {
  const database = new Database(':memory:');
  // SQLite's LIKE ignores the case of ASCII letters only.
  const selectMatch = database.prepare("select ? like ? escape '\\'").pluck();
  fc.assert(
    fc.property(textArbitrary(4), fc.constantFrom('NFC', 'NFD'), (text, form) => {
      const prefilter = createLikePrefilter(foldSearchText(text));
      expect(selectMatch.get(`(${text.normalize(form)})`, prefilter)).toBe(1);
    }),
    { numRuns: 1_000 },
  );
});
