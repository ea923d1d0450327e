import { lightColors as colors } from '@/styles/colors';

import { PAGE_MARGIN_POINTS, type PaperSize } from './paperSize';

export function createStyleSheet({ name }: PaperSize): string {
  return `
    @page { size: ${name}; margin: ${PAGE_MARGIN_POINTS}pt; }
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { margin: 0; color: ${colors.text}; font: 10pt/1.4 -apple-system, Roboto, sans-serif; overflow-wrap: anywhere; }
    header { padding-bottom: 10pt; border-bottom: 2pt solid ${colors.accent}; }
    h1 { margin: 0; font-size: 22pt; line-height: 1.25; }
    h2, .form-name { color: ${colors.accent}; font-size: 9pt; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }
    h2 { margin: 18pt 0 0; break-after: avoid; }
    .muted, .label, th, footer { color: ${colors.secondaryText}; }
    .unsent { margin: 10pt 0 0; padding: 7pt 10pt; border-radius: 6pt; font-weight: 600; background: ${colors.warningFill}; color: ${colors.warningText}; }
    .field { display: inline-block; width: 50%; padding: 9pt 12pt 0 0; vertical-align: top; break-inside: avoid; }
    .field.paragraph, .field.note { display: block; width: auto; break-inside: auto; }
    .note { font-style: italic; }
    .label, th, footer { font-size: 8.5pt; font-weight: 600; }
    .value { white-space: pre-wrap; }
    img { display: block; max-width: 100%; max-height: 200pt; margin-top: 3pt; border: 0.5pt solid ${colors.inputBorder}; border-radius: 6pt; }
    .signature img, td img { max-height: 80pt; }
    table { width: 100%; margin-top: 6pt; border-collapse: collapse; overflow-wrap: break-word; }
    tr { break-inside: avoid; }
    th, td { padding: 4pt 6pt; text-align: start; vertical-align: top; border-bottom: 0.5pt solid ${colors.border}; }
    th { background: ${colors.fill}; }
    th.number, td.number { text-align: end; font-variant-numeric: tabular-nums; }
    td.number { white-space: nowrap; }
    td h2 { margin-top: 0; }
    .total { display: flex; justify-content: space-between; width: 50%; margin: 8pt 0 0 auto; padding: 7pt 6pt 7pt 10pt; border-radius: 6pt; break-inside: avoid; break-before: avoid; font-size: 12pt; font-weight: 700; background: ${colors.successFill}; color: ${colors.successText}; }
    footer { margin-top: 20pt; padding-top: 6pt; border-top: 0.5pt solid ${colors.border}; font-weight: 400; }
  `;
}
