import Papa from 'papaparse';
import { describe } from 'vitest';

import { createFileFixture } from '../files/testing/testFiles';
import { describeSourceContract } from '../testing/describeSourceContract';

describe('CSV source contract', () => {
  describeSourceContract({
    capabilities: ['bigIntegers', 'unicodeNames'],
    createFixture: ([{ name, columns, rows }]) =>
      createFileFixture(`${name}.csv`, Papa.unparse([columns.map(({ name }) => name), ...rows])),
  });
});
