import { readFileSync, writeFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { createInstallation } from '../cli/testing/createInstallation';

const KEYLESS_SCHEMA = `
  create table sites (id integer primary key, name text);
  create table readings (meter text, day date, value real);
  create view site_names as select id, name from sites;
  insert into readings values ('M1', '2027-03-01', 4), ('M1', '2027-03-02', 5);`;

it("generates a named table's detail tables with it, and no other table", async () => {
  const { runCli, readServedForms } = await createInstallation();
  await runCli('forms', 'generate', '--table', 'orders');
  expect(Object.keys(await readServedForms())).toEqual(['orders', 'order_lines']);
});

it.each([
  ['orders', ['id', 'quantity', 'price']],
  ['order_lines', ['id', 'order_id', 'quantity', 'price']],
])('with --table %s gives a line the controls %j', async (table, expectedFields) => {
  const { runCli, readServedForms } = await createInstallation();
  await runCli('forms', 'generate', '--table', table);
  const { controls } = (await readServedForms()).order_lines;
  expect(controls.map(({ field }) => field)).toEqual(expectedFields);
});

it('fails with one line for an unknown table, and suggests a similar one', async () => {
  const { runCli } = await createInstallation();
  expect(await runCli('forms', 'generate', '--table', 'OrderLines')).toMatchObject({
    exitCode: 1,
    errorOutput: expect.stringMatching(/^error: .*"OrderLines"; did you mean "order_lines"\?\n$/),
  });
});

describe('a table without a primary key', () => {
  async function runGenerate(...options) {
    const { runCli, readServedForms } = await createInstallation({ schema: KEYLESS_SCHEMA });
    return { ...(await runCli('forms', 'generate', ...options)), forms: await readServedForms() };
  }

  it('is an error when it is named, and nothing is written', async () => {
    const { exitCode, errorOutput, forms } = await runGenerate('--table', 'sites', 'readings');
    expect(errorOutput).toMatch(/^error: .*"readings" has no primary key.*--key-field\n$/);
    expect([exitCode, forms]).toEqual([1, {}]);
  });

  it('is reported and skipped by --all', async () => {
    const { exitCode, errorOutput, forms } = await runGenerate('--all');
    expect(errorOutput).toContain('Skipped: table "readings" has no primary key');
    expect([exitCode, Object.keys(forms)]).toEqual([0, ['sites']]);
  });

  it('takes a composite --key-field', async () => {
    const { forms } = await runGenerate('--table', 'readings', '--key-field', 'meter', 'day');
    expect(forms.readings).toMatchObject({ keyField: 'meter', keyFields: ['meter', 'day'] });
  });

  it('refuses a --key-field with duplicates', async () => {
    const { errorOutput } = await runGenerate('--table', 'readings', '--key-field', 'meter');
    expect(errorOutput).toContain('"meter" does not identify each row');
  });

  it('is read-only if it is a view', async () => {
    const { forms } = await runGenerate('--table', 'site_names', '--key-field', 'id');
    expect(forms.site_names.readOnly).toBe(true);
  });
});

describe('generating again', () => {
  async function createGeneratedInstallation() {
    const installation = await createInstallation();
    const runGenerate = () => installation.runCli('forms', 'generate', '--all');
    await runGenerate();
    return { ...installation, runGenerate };
  }

  it('gives the next version only to a form whose table changed', async () => {
    const { database, runGenerate, readServedForms } = await createGeneratedInstallation();
    await database.execute('alter table customers add phone text');
    await runGenerate();
    expect(await readServedForms()).toMatchObject({
      customers: { version: 2 },
      orders: { version: 1 },
    });
  });

  it('keeps a form that was edited', async () => {
    const { editFormFile, runGenerate, readServedForms } = await createGeneratedInstallation();
    editFormFile('customers.json', { name: 'Clients' });
    expect((await runGenerate()).output).toMatch(/customers +kept: it was edited/);
    expect((await readServedForms()).customers.name).toBe('Clients');
  });

  it('keeps a file whose edit is unfinished', async () => {
    const { getFormPath, runGenerate } = await createGeneratedInstallation();
    writeFileSync(getFormPath('customers.json'), '{ "id": ');
    await runGenerate();
    expect(readFileSync(getFormPath('customers.json'), 'utf8')).toBe('{ "id": ');
  });
});
