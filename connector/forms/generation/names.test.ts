import fc from 'fast-check';
import { expect, it } from 'vitest';

import { getFormFileName } from '../formFileName';
import { createFormId, createFormName, createLabel, createLookupLabel } from './names';

it.each([
  ['InvoiceDate', 'Invoice date'],
  ['invoice_date', 'Invoice date'],
  ['INVOICE_DATE', 'Invoice date'],
  ['customerID', 'Customer ID'],
  ['HTMLBody', 'HTML body'],
  ['photo_url', 'Photo URL'],
  ['Passed?', 'Passed?'],
  ['Ser. No.', 'Ser. No.'],
  ["Owner's name", "Owner's name"],
  ['数量', '数量'],
  ['ДатаОсмотра', 'Дата осмотра'],
  ['größe_in_mm', 'Größe in mm'],
  ['ग्राहक_नाम', 'ग्राहक नाम'],
  ['_', '_'],
])('labels column %s as "%s"', (name, expectedLabel) => {
  expect(createLabel(name)).toBe(expectedLabel);
});

it('leaves the id suffix out of a lookup label', () => {
  expect(createLookupLabel('SupportRepId')).toBe('Support rep');
});

it.each([
  ['sales.order_lines', 'Sales order lines'],
  ['tblCustomers', 'Customers'],
])('names the form of table %s "%s"', (tableName, expectedName) => {
  expect(createFormName(tableName)).toBe(expectedName);
});

it.each([
  ['InvoiceLine', 'invoice_line'],
  ['CON', 'con_form'],
  ['../a:b*?', 'a_b'],
  ['???', 'form'],
  ['注文明細', '注文明細'],
])('gives table %s the form id %s', (tableName, expectedId) => {
  expect(createFormId(tableName)).toBe(expectedId);
});

it('gives any form id a portable file name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (formId) => {
      const fileName = getFormFileName(formId);
      expect(fileName).toMatch(/^[^<>:"/\\|?*\p{Cc} .~][^<>:"/\\|?*\p{Cc} ]*\.json$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThan(255);
    }),
  );
});

it('gives ids that differ only in case different file names on a case-insensitive disk', () => {
  expect(getFormFileName('Orders').toLowerCase()).not.toBe(getFormFileName('orders'));
});
