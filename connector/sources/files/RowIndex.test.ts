import fc from 'fast-check';
import { expect, it } from 'vitest';

import { RowIndex } from './RowIndex';

function buildIndex(ids) {
  const schema = { name: 'items', columns: [{ name: 'id', dataType: 'decimal' }] };
  const rows = ids.map((id, index) => ({ rowNumber: index + 2, values: [String(id)] }));
  return RowIndex.build({ schema, rows, rowNoun: 'line' }, ['id']);
}

const listIds = (rows) => Array.from(rows, (row) => row.values[0]);
const idArbitrary = fc.integer({ min: -5, max: 20 });

it('orders numbers by value, before any note', async () => {
  const ids = ['-0.5', '2', '10', '9007199254740992', '9007199254740993', '007', 'n/a'];
  const index = await buildIndex(ids.toReversed());
  expect(listIds(index.iterateRows(undefined, false))).toEqual(ids);
});

it('finds 2.50 by the key 2.5', async () => {
  expect(listIds((await buildIndex(['2.05', '2.50'])).findRows(['2.5']))).toEqual(['2.50']);
});

it('tells apart integers that are the same double', async () => {
  const index = await buildIndex(['9007199254740992', '9007199254740993']);
  expect(index.findFirstRow(['9007199254740993']).rowNumber).toBe(3);
});

it('names the lines of a repeated key', async () => {
  expect((await buildIndex([1, 2, 2, 3])).describeProblem()).toContain('same value in lines 3, 4');
});

it('finds every row with a key, in the order of the file', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(idArbitrary), idArbitrary, async (ids, key) => {
      const rows = (await buildIndex(ids)).findRows([String(key)]);
      const expectedRowNumbers = ids.flatMap((id, index) => (id === key ? index + 2 : []));
      expect(rows.map((row) => row.rowNumber)).toEqual(expectedRowNumbers);
    }),
  );
});

it.each([1, -1])('iterates in direction %i from any key', async (direction) => {
  const compareIds = (left, right) => direction * (left - right);
  await fc.assert(
    fc.asyncProperty(fc.array(idArbitrary), idArbitrary, async (ids, after) => {
      const rows = (await buildIndex(ids)).iterateRows([String(after)], direction < 0);
      const expectedIds = ids.filter((id) => compareIds(id, after) > 0).sort(compareIds);
      expect(listIds(rows)).toEqual(expectedIds.map(String));
    }),
  );
});
