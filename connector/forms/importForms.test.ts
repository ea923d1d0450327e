import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { createInstallation } from '../cli/testing/createInstallation';
import { importForms } from './importForms';
import {
  createLinesDesign,
  createOrdersDesign,
  createOrdersWithLinesDesign,
} from './testing/designs';

async function findProblems(...designs) {
  const { dataDirectory } = await createInstallation();
  const error = await importForms(dataDirectory, designs).catch((reason) => reason);
  return error.problems;
}

async function importControl(control, schema?: string) {
  const { dataDirectory, readServedForms } = await createInstallation({ schema });
  await importForms(dataDirectory, [createOrdersDesign({ controls: [{ id: 'c', ...control }] })]);
  return (await readServedForms()).orders.controls[0];
}

describe('a design file', () => {
  const text = JSON.stringify(
    createOrdersDesign({
      connectionId: 'c-1',
      name: 'Aufträge',
      orientation: 'landscape',
      version: 3,
      subForms: [],
      controls: [
        {
          ...{ id: 'note', type: 'text', field: 'note', label: 'Note', required: false },
          ...{ maxLength: null, options: null, lookup: null, expression: null, action: null },
          pageIndex: 0,
        },
      ],
    }),
  );

  it.each([
    ['UTF-8', text],
    ['UTF-8 with a byte order mark', `\ufeff${text}`],
    ['UTF-16 from PowerShell', Buffer.from(`\ufeff${text}`, 'utf16le')],
  ])('imports as %s, with connectionId and null for absent properties', async (_name, content) => {
    const { runCli, writeFile, readServedForms } = await createInstallation();
    writeFile('orders.json', content);
    await runCli('forms', 'import', 'orders.json');
    expect((await readServedForms()).orders).toMatchObject({ name: 'Aufträge', version: 3 });
  });

  it.each([
    [Buffer.from(text, 'latin1'), 'it is not UTF-8 text'],
    [text.slice(0, -1), 'is not valid JSON'],
    ['[]', 'holds no form design'],
    ['null', 'orders.json: keyField: is required'],
    [JSON.stringify(createOrdersDesign({ formatVersion: 2 })), 'reads only format version 1'],
  ])('is refused with its cause (%#)', async (content, expectedCause) => {
    const { runCli, writeFile } = await createInstallation();
    writeFile('orders.json', content);
    expect(await runCli('forms', 'import', 'orders.json')).toMatchObject({
      exitCode: 1,
      errorOutput: expect.stringContaining(expectedCause),
    });
  });
});

describe('problems', () => {
  it('reports all of them in one run, each by its path', async () => {
    const lookup = { table: 'customers', valueField: 'id', textField: 'title' };
    const problems = await findProblems(
      createOrdersDesign({
        listColumns: ['id', 'Total'],
        controls: [
          { id: 'a', type: 'text', field: 'colour', maxlength: 4 },
          { id: 'b', type: 'formula', expression: '2 * ' },
          { id: 'c', type: 'combo', field: 'customer_id', lookup },
        ],
        subForms: [{ id: 'L', formId: 'absent', parentField: 'id', childField: 'order_id' }],
      }),
    );
    expect(problems.map(({ path }) => path)).toEqual([
      'controls[0].maxlength',
      'listColumns[1]',
      'controls[0].field',
      'controls[2].lookup.textField',
      'subForms[0].formId',
      'controls[1].expression',
    ]);
  });

  it.each([
    [{ table: 'bills' }, 'table'],
    [{ keyField: 'number' }, 'keyField'],
    [{ updatedAtField: 'total' }, 'updatedAtField'],
    [{ controls: [{ id: 'c', type: 'image', field: 'note' }] }, 'controls[0].field'],
    [{ controls: [{ id: 'c', type: 'text', field: 'photo' }] }, 'controls[0].field'],
    [{ controls: [{ id: 'c', type: 'checkbox', field: 'note' }] }, 'controls[0].options'],
    [{ controls: [{ id: 'c', type: 'slider' }] }, 'controls[0].type'],
    [
      { controls: [{ id: 'c', type: 'text', field: 'total', dataType: 'date' }] },
      'controls[0].dataType',
    ],
    [
      { controls: [{ id: 'c', type: 'text', field: 'total', defaultValue: 'many' }] },
      'controls[0].defaultValue',
    ],
  ])('refuses %j at %s', async (overrides, path) => {
    expect(await findProblems(createOrdersDesign(overrides))).toMatchObject([{ path }]);
  });

  it('refuses a sub form whose childField is not a column', async () => {
    const parent = createOrdersWithLinesDesign({ childField: 'order' });
    expect(await findProblems(parent, createLinesDesign())).toMatchObject([
      { origin: 'orders', path: 'subForms[0].childField' },
    ]);
  });

  it('refuses sub forms that contain each other', async () => {
    const subForms = [{ id: 'Order', formId: 'orders', parentField: 'id', childField: 'id' }];
    const designs = [createOrdersWithLinesDesign(), createLinesDesign({ subForms })];
    expect((await findProblems(...designs))[0].message).toContain('already contains');
  });

  it('refuses a key that repeats', async () => {
    const { dataDirectory, database } = await createInstallation();
    await database.execute('insert into orders (customer_id) values (1), (1)');
    const design = createOrdersDesign({ keyField: 'customer_id' });
    await expect(importForms(dataDirectory, [design])).rejects.toThrow(
      'does not identify each row',
    );
  });

  it("refuses a child that lacks a field of its parent's formula", async () => {
    const { dataDirectory } = await createInstallation();
    await importForms(dataDirectory, [createOrdersWithLinesDesign(), createLinesDesign()]);
    await expect(importForms(dataDirectory, [createLinesDesign({ controls: [] })])).rejects.toThrow(
      'would break form "orders" at controls[0].expression',
    );
  });

  it('imports nothing if one of several designs is bad', async () => {
    const { dataDirectory, readServedForms } = await createInstallation();
    await importForms(dataDirectory, [createOrdersDesign()]);
    const expectedForms = await readServedForms();
    const designs = [createLinesDesign(), createOrdersDesign({ table: 'bills' })];
    await expect(importForms(dataDirectory, designs)).rejects.toThrow('Nothing was imported');
    expect(await readServedForms()).toEqual(expectedForms);
  });
});

describe('the served form', () => {
  it.each([
    [
      { type: 'text', field: 'total' },
      { dataType: 'decimal', scale: 2 },
    ],
    [{ type: 'text', field: 'total', scale: 4 }, { scale: 2 }],
    [
      { type: 'text', field: 'id' },
      { dataType: 'int', readOnly: true },
    ],
    [{ type: 'text', field: 'note', dataType: 'int' }, { dataType: 'int' }],
    [{ type: 'checkbox', field: 'is_paid' }, { dataType: 'bool' }],
    [{ type: 'checkbox', field: 'total' }, { dataType: 'bool' }],
    [
      { type: 'checkbox', field: 'note', options: ['Y', 'N'] },
      { dataType: 'bool', options: ['Y', 'N'] },
    ],
    [{ type: 'signature', field: 'photo' }, { dataType: 'blob' }],
    [{ type: 'text', field: 'ordered_on', min: '2027-01-01' }, { dataType: 'date' }],
  ])('completes %j with %j', async (control, expectedRules) => {
    expect(await importControl(control)).toMatchObject(expectedRules);
  });

  it.each([
    ['boolean default true', { type: 'checkbox' }, { defaultValue: true }],
    ['boolean default true', { type: 'checkbox', defaultValue: false }, { defaultValue: false }],
    ['datetime', { type: 'text', dataType: 'date' }, { dataType: 'date' }],
  ])('on a column of %s completes %j with %j', async (columnType, control, expectedRules) => {
    const schema = `create table orders (id integer primary key, total real, item ${columnType})`;
    expect(await importControl({ ...control, field: 'item' }, schema)).toMatchObject(expectedRules);
  });

  it('accepts an integer updatedAtField, for Unix seconds', async () => {
    const { dataDirectory, readServedForms } = await createInstallation();
    await importForms(dataDirectory, [createOrdersDesign({ updatedAtField: 'is_paid' })]);
    expect((await readServedForms()).orders.updatedAtField).toBe('is_paid');
  });

  it('uses the whole primary key when keyField names a part of it', async () => {
    const schema =
      'create table orders (id integer, total real, note text, primary key (id, note))';
    const { dataDirectory, readServedForms } = await createInstallation({ schema });
    await importForms(dataDirectory, [createOrdersDesign()]);
    expect((await readServedForms()).orders.keyFields).toEqual(['id', 'note']);
  });
});

describe('versions', () => {
  it('gives a changed design the next version, whatever its file says', async () => {
    const { dataDirectory } = await createInstallation();
    await importForms(dataDirectory, [createOrdersDesign({ version: 4 })]);
    const [saved] = await importForms(dataDirectory, [createOrdersDesign({ name: 'Sales' })]);
    expect(saved).toMatchObject({ outcome: 'updated', design: { version: 5 } });
  });

  it('changes nothing when an export is imported', async () => {
    const { dataDirectory, runCli, writeFile, getFormPath } = await createInstallation();
    await importForms(dataDirectory, [createOrdersDesign()]);
    const expectedText = readFileSync(getFormPath('orders.json'), 'utf8');
    writeFile('copy.json', (await runCli('forms', 'export', 'orders')).output);
    expect((await runCli('forms', 'import', 'copy.json')).output).toMatch(/ 1 +unchanged/);
    expect(readFileSync(getFormPath('orders.json'), 'utf8')).toBe(expectedText);
  });

  it('exports the design without the rules that the schema adds', async () => {
    const { dataDirectory, runCli } = await createInstallation();
    await importForms(dataDirectory, [createLinesDesign()]);
    expect((await runCli('forms', 'export', 'lines')).output).not.toContain('dataType');
  });

  it('moves a form with its sub forms to another installation', async () => {
    const [first, second] = [await createInstallation(), await createInstallation()];
    await first.runCli('forms', 'generate', '--table', 'orders');
    const { output } = await first.runCli('forms', 'export', 'orders', '--with-sub-forms');
    await importForms(second.dataDirectory, JSON.parse(output));
    expect(await second.readServedForms()).toEqual(await first.readServedForms());
  });
});
