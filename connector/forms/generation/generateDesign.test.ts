import { describe, expect, it } from 'vitest';

import { createInstallation } from '../../cli/testing/createInstallation';
import { checkForms } from '../checkForms';
import { generateForms } from '../generateForms';

async function generateFromSchema(schema) {
  const { dataDirectory, readServedForms } = await createInstallation({ schema });
  await generateForms(dataDirectory);
  expect((await checkForms(dataDirectory)).problems).toEqual([]);
  return readServedForms();
}

async function generateFormWithColumns(columns) {
  return (await generateFromSchema(`create table visits (id integer primary key, ${columns})`))
    .visits;
}

describe('controls', () => {
  it.each([
    ['site varchar(40) not null', { type: 'text', required: true, maxLength: 40 }],
    ["site text not null default 'Main'", { required: false }],
    ['cost decimal(8, 2)', { dataType: 'decimal', scale: 2, required: false }],
    ['visited_on date', { type: 'text', dataType: 'date', label: 'Visited on' }],
    ['passed boolean not null', { type: 'checkbox', required: false, defaultValue: false }],
    ['photo blob', { type: 'image' }],
    ['CustomerSignature blob', { type: 'signature' }],
    ['notes text', { multiline: true }],
    ['contact_email text', { keyboard: 'email' }],
    ['serial_number text', { scannable: true }],
    ['gps text', { type: 'location', field: 'gps' }],
    ['twice integer as (id * 2)', { readOnly: true, required: false }],
    [
      'site_lat real, site_lng real',
      {
        type: 'location',
        label: 'Site location',
        latitudeField: 'site_lat',
        longitudeField: 'site_lng',
      },
    ],
  ])('follows the column %s', async (columns, expectedControl) => {
    const form = await generateFormWithColumns(columns);
    expect(form.controls.slice(1)).toMatchObject([expectedControl]);
  });

  it('makes a natural key required and editable', async () => {
    const { parts } = await generateFromSchema('create table parts (sku text primary key)');
    expect(parts.controls[0].required).toBe(true);
    expect(parts.controls[0].readOnly).toBeUndefined();
  });

  it('names the stamp columns and gives them no control', async () => {
    const form = await generateFormWithColumns('LastModified datetime, modified_by text');
    expect(form).toMatchObject({ updatedAtField: 'LastModified', updatedByField: 'modified_by' });
    expect(form.controls.map(({ field }) => field)).toEqual(['id']);
  });

  it('keeps credentials out of the list columns', async () => {
    const form = await generateFormWithColumns('password_hash text, username text');
    expect(form.listColumns).toEqual(['username', 'id']);
  });
});

describe('sub forms', () => {
  async function findSubFormIds(parentName, childDefinition) {
    const forms = await generateFromSchema(`
      create table "${parentName}" (id integer primary key);
      create table ${childDefinition.replaceAll('FK', `references "${parentName}"`)}`);
    return Object.values(forms).flatMap(({ subForms }) => subForms.map(({ formId }) => formId));
  }

  it.each([
    ['orders', 'order_lines (id integer primary key, o integer not null FK)'],
    ['orders', 'orderdetails (id integer primary key, o integer not null FK)'],
    ['categories', 'CategoryPhoto (id integer primary key, c integer not null FK)'],
    ['注文', '注文明細 (id integer primary key, o integer not null FK)'],
    ['orders', 'positions (o integer not null FK, n integer, primary key (o, n))'],
  ])('makes a sub form of %s from %s', async (parentName, childDefinition) => {
    expect(await findSubFormIds(parentName, childDefinition)).toHaveLength(1);
  });

  it.each([
    ['orders', 'order_lines (id integer primary key, o integer FK)'],
    ['customers', 'invoices (id integer primary key, c integer not null FK)'],
    ['parts', 'partners (id integer primary key, p integer not null FK)'],
    ['orders', 'positions (n integer, o integer not null FK, primary key (n, o))'],
    ['orders', 'order_lines (o integer not null FK)'],
  ])('makes no sub form of %s from %s', async (parentName, childDefinition) => {
    expect(await findSubFormIds(parentName, childDefinition)).toEqual([]);
  });

  it('does not make a table its own sub form', async () => {
    const form = await generateFormWithColumns('previous_id integer not null references visits');
    expect(form.subForms).toEqual([]);
  });
});

it('gives tables whose names differ only in punctuation their own forms', async () => {
  const forms = await generateFromSchema(`
    create table "Site list" (id integer primary key);
    create table "site/list" (id integer primary key);`);
  expect(Object.keys(forms)).toEqual(['site_list', 'site_list_2']);
});
