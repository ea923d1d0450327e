import { createForm } from '@rowpad/protocol/testing/createForm';
import { describe, expect, it } from 'vitest';

import { createLines, createOrderStack, createStack } from '@/editor/testing/editorFixtures';
import { text } from '@/text';

import { createPdfFileName } from './createPdfFileName';
import { getPaperSize } from './paperSize';
import { renderStackAsHtml } from './testing/renderStackAsHtml';

function renderRecord(controls, values, overrides) {
  return renderStackAsHtml(createStack([createForm(controls)], { values }), overrides);
}

describe('the page', () => {
  it('escapes labels and values', async () => {
    const html = await renderRecord([{ field: 'a', label: '<i>' }], { a: '<script>"&' });
    expect(html).toMatch(/&lt;i&gt;.*&lt;script&gt;&quot;&amp;/);
  });

  it('leaves out a hidden control', async () => {
    const html = await renderRecord([{ field: 'a', visibleWhen: 'FALSE' }], { a: 'hidden value' });
    expect(html).not.toContain('hidden value');
  });

  it('embeds an image', async () => {
    const html = await renderRecord([{ field: 'a', type: 'image' }], {
      a: 'data:image/png;base64,AA',
    });
    expect(html).toContain('<img src="data:image/png;base64,AA"');
  });

  it('says that an image is not on the phone', async () => {
    const overrides = { loadImageDataUri: async () => null };
    const html = await renderRecord([{ field: 'a', type: 'image' }], { a: 'digest' }, overrides);
    expect(html).toContain(text.pdf.imageUnavailable);
  });

  it('totals all sub form rows', async () => {
    expect(await renderStackAsHtml(createOrderStack(createLines(60)))).toContain('>132.00<');
  });

  it('shows no total for rows that are not on the phone', async () => {
    const html = await renderStackAsHtml(createOrderStack(null));
    expect(html).toContain(text.pdf.rowsUnavailable);
    expect(html).toContain(text.values.unavailableResult);
  });

  it('has no notice for a synced record', async () => {
    expect(await renderStackAsHtml(createOrderStack(createLines(1)))).not.toContain(
      text.pdf.unsent,
    );
  });

  it('says that a sub form row has an unsent change', async () => {
    const lines = createLines(1).map((line) => ({ ...line, pending: { state: 'queued' } }));
    expect(await renderStackAsHtml(createOrderStack(lines))).toContain(text.pdf.unsent);
  });
});

it.each([
  ['US', 'Letter'],
  ['DE', 'A4'],
  [null, 'A4'],
])('region %s prints on %s', (regionCode, name) => {
  expect(getPaperSize(regionCode).name).toBe(name);
});

it('makes a file name without path syntax', () => {
  expect(createPdfFileName('点検', '../A/1042?')).toBe('点検 A 1042.pdf');
});
