import { isQuotedField } from './scanRecords';

/** Excel evaluates a field that starts with one of these, unless an apostrophe comes first. */
const FORMULA_START_PATTERN = /^'*[=+\-@\t\r]/;
/** `="0042"`, which exports use to stop Excel from dropping leading zeros. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

export function readField(rawField: string): string {
  const trimmedField = rawField.trim();
  const text = isQuotedField(rawField)
    ? trimmedField.slice(1, -1).replaceAll('""', '"')
    : trimmedField;
  if (text.startsWith("'") && FORMULA_START_PATTERN.test(text)) return text.slice(1);
  return text.startsWith('=') ? text.replace(TEXT_FORMULA_PATTERN, '$1') : text;
}

/** Adds the apostrophe that `readField` removes. */
export function escapeFormula(text: string): string {
  return FORMULA_START_PATTERN.test(text) ? `'${text}` : text;
}

/** Spells `text` with the quoting and the leading spaces of `templateField`. */
export function formatField(text: string, templateField: string, delimiter: string): string {
  const indentation = /^ */.exec(templateField)?.[0] ?? '';
  const needsQuotes = text.includes(delimiter) || /["\r\n]/.test(text) || text !== text.trim();
  const isQuoted = needsQuotes || isQuotedField(templateField);
  return indentation + (isQuoted ? `"${text.replaceAll('"', '""')}"` : text);
}
