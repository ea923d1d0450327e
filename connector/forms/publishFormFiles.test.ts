import { copyFileSync, existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { createInstallation } from '../cli/testing/createInstallation';
import { importForms } from './importForms';
import { createLinesDesign, createOrdersWithLinesDesign } from './testing/designs';

async function createInstallationWithForms() {
  const installation = await createInstallation();
  await importForms(installation.dataDirectory, [
    createOrdersWithLinesDesign(),
    createLinesDesign(),
  ]);
  return { ...installation, checkForms: () => installation.runCli('forms', 'check') };
}

describe('files edited in place', () => {
  it('publishes an edit once, with the next version', async () => {
    const { editFormFile, checkForms, readServedForms } = await createInstallationWithForms();
    editFormFile('lines.json', { name: 'Items' });
    await checkForms();
    await checkForms();
    expect((await readServedForms()).lines).toMatchObject({ name: 'Items', version: 2 });
  });

  it('keeps the last good design of a broken file, and publishes the other edits', async () => {
    const { editFormFile, getFormPath, checkForms, readServedForms } =
      await createInstallationWithForms();
    writeFileSync(getFormPath('lines.json'), '{');
    editFormFile('orders.json', { name: 'Sales' });
    expect((await checkForms()).errorOutput).toMatch(/lines\.json.*not valid JSON/);
    expect(await readServedForms()).toMatchObject({
      orders: { name: 'Sales' },
      lines: { version: 1 },
    });
  });

  it('reports a copied file whose id is already used', async () => {
    const { getFormPath, checkForms } = await createInstallationWithForms();
    copyFileSync(getFormPath('lines.json'), getFormPath('lines - Copy.json'));
    expect((await checkForms()).errorOutput).toContain(
      'lines - Copy.json: id: form id "lines" is already used by lines.json',
    );
  });

  it('follows a renamed file', async () => {
    const { getFormPath, runCli } = await createInstallationWithForms();
    renameSync(getFormPath('lines.json'), getFormPath('items.json'));
    expect((await runCli('forms', 'list')).output).toMatch(/^lines .* 1 .*items\.json$/m);
  });

  it('withdraws the forms whose files were deleted', async () => {
    const { getFormPath, checkForms, readServedForms } = await createInstallationWithForms();
    rmSync(getFormPath('lines.json'));
    rmSync(getFormPath('orders.json'));
    await checkForms();
    expect(await readServedForms()).toEqual({});
  });

  it('keeps a sub form whose file was deleted', async () => {
    const { getFormPath, checkForms, readServedForms } = await createInstallationWithForms();
    rmSync(getFormPath('lines.json'));
    expect((await checkForms()).errorOutput).toContain('is still a sub form');
    expect(await readServedForms()).toHaveProperty('lines');
  });

  it('refers each file to a JSON Schema that lists the control types', async () => {
    const { getFormPath } = await createInstallationWithForms();
    const { $schema } = JSON.parse(readFileSync(getFormPath('lines.json'), 'utf8'));
    const { properties } = JSON.parse(readFileSync(getFormPath($schema), 'utf8'));
    expect(properties.controls.items.properties.type.enum).toContain('signature');
  });
});

describe('after a column is dropped', () => {
  async function dropPriceColumn() {
    const installation = await createInstallationWithForms();
    await installation.database.execute('alter table order_lines drop price');
    return { ...(await installation.checkForms()), forms: await installation.readServedForms() };
  }

  it('fails the check at the control', async () => {
    expect(await dropPriceColumn()).toMatchObject({
      exitCode: 1,
      errorOutput: expect.stringContaining('lines.json: controls[1].field'),
    });
  });

  it('serves the form without the control', async () => {
    const { forms } = await dropPriceColumn();
    expect(forms.lines.controls.map(({ field }) => field)).toEqual(['quantity']);
  });

  it('makes a form read-only whose formula needed the column', async () => {
    const { forms } = await dropPriceColumn();
    expect([forms.orders.readOnly, forms.lines.readOnly]).toEqual([true, undefined]);
  });
});

describe('forms remove', () => {
  it('removes the form and its file', async () => {
    const { runCli, getFormPath, readServedForms } = await createInstallationWithForms();
    await runCli('forms', 'remove', 'orders');
    expect(Object.keys(await readServedForms())).toEqual(['lines']);
    expect(existsSync(getFormPath('orders.json'))).toBe(false);
  });

  it.each([
    ['lines', 'is a sub form of "orders"'],
    ['bills', 'No form has id "bills"'],
  ])('refuses %s', async (formId, expectedCause) => {
    const { runCli } = await createInstallationWithForms();
    expect((await runCli('forms', 'remove', formId)).errorOutput).toContain(expectedCause);
  });
});
