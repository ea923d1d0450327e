import escapeHtml from 'escape-html';

import { text } from '@/text';

import type { PaperSize } from './paperSize';
import type {
  DocumentField,
  DocumentSection,
  DocumentTable,
  RecordDocument,
} from './RecordDocument';
import { createStyleSheet } from './recordPdfStyles';

/** More columns than this do not fit across a page, so each row is laid out as a group of fields. */
const MAX_TABLE_COLUMN_COUNT = 7;
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/** The only way that text enters the page. */
function renderText(tag: string, className: string, content: string | undefined): string {
  return content ? `<${tag} class="${className}" dir="auto">${escapeHtml(content)}</${tag}>` : '';
}

function renderValue(field: DocumentField): string {
  if ('value' in field) return renderText('span', 'value', field.value || text.pdf.emptyValue);
  if (field.dataUri === null) return renderText('span', 'muted', text.pdf.imageUnavailable);
  return `<img src="${escapeHtml(field.dataUri)}" alt="${escapeHtml(field.label)}">`;
}

function renderField(field: DocumentField | undefined): string {
  if (!field) return '';
  const label = renderText('div', 'label', field.label);
  return `<div class="field ${field.kind}">${label}${renderValue(field)}</div>`;
}

function renderRows({ columns, rows }: DocumentTable): string {
  const isTooWide = columns.length > MAX_TABLE_COLUMN_COUNT;
  const renderWideRow = (content: string) =>
    content && `<tr><td colspan="${columns.length}">${content}</td></tr>`;
  const renderCell = (cell: DocumentField | undefined) =>
    cell ? `<td class="${cell.kind}">${renderValue(cell)}</td>` : '<td></td>';
  const headerCells = columns.map(({ label, isNumber }) =>
    renderText('th', isNumber ? 'number' : 'text', label || ' '),
  );
  const bodyRows = rows.flatMap(({ cells, tables }) => [
    isTooWide
      ? renderWideRow(cells.map(renderField).join(''))
      : `<tr>${cells.map(renderCell).join('')}</tr>`,
    renderWideRow(tables.map(renderTable).join('')),
  ]);
  const header = isTooWide ? '' : `<thead><tr>${headerCells.join('')}</tr></thead>`;
  return `<table>${header}<tbody>${bodyRows.join('')}</tbody></table>`;
}

function renderTotal(field: DocumentField): string {
  return `<div class="total">${renderText('span', '', field.label)}${renderValue(field)}</div>`;
}

function renderTable(table: DocumentTable): string {
  const hasRows = table.rows.length > 0;
  const emptyNotice = hasRows ? undefined : text.pdf.noRows;
  return [
    renderText('h2', '', table.heading),
    hasRows ? renderRows(table) : '',
    renderText('p', 'muted', table.isComplete ? emptyNotice : text.pdf.rowsUnavailable),
    ...table.totals.map(renderTotal),
  ].join('');
}

function renderSection({ heading, fields, tables }: DocumentSection): string {
  const parts = [
    renderText('h2', '', heading),
    ...fields.map(renderField),
    ...tables.map(renderTable),
  ];
  return `<section>${parts.join('')}</section>`;
}

/** A self-contained page: it loads nothing and runs nothing. */
export function renderRecordHtml(document: RecordDocument, paperSize: PaperSize): string {
  return `<!doctype html>
<html lang="${escapeHtml(document.languageTag)}">
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <title>${escapeHtml(document.title)}</title>
    <style>${createStyleSheet(paperSize)}</style>
  </head>
  <body>
    <header>
      ${renderText('div', 'form-name', document.formName)}
      ${renderText('h1', '', document.title)}
      ${renderText('div', 'muted', document.updatedLine)}
    </header>
    ${renderText('p', 'unsent', document.hasUnsentChanges ? text.pdf.unsent : undefined)}
    ${document.sections.map(renderSection).join('')}
    ${renderText('footer', '', document.createdLine)}
  </body>
</html>`;
}
