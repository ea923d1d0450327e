import pluralize from 'pluralize';

import { createSafeName } from '../formFileName';

const WORD_BOUNDARY_PATTERN = /[_\s]+|(?<=[\p{Ll}\p{N}])(?=\p{Lu})|(?<=\p{Lu})(?=\p{Lu}\p{Ll}{2})/u;
const SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}]+/u;
/** The prefixes that Access developers give to tables and queries. */
const OBJECT_PREFIX_PATTERN = /^(tbl|qry|vw)(_|(?=\p{Lu}))/u;
const ACRONYM_PATTERN = /^(id|url|sku|vat|gps|ean|upc|isbn|iban|iso|vin|ip|qr|po|uuid|pdf)$/i;
const ENGLISH_NAME_PATTERN = /^[a-z][a-z\d ]*[a-z]$/i;

/** The lower-case words of an identifier: `InvoiceDate` and `invoice_date` give the same. */
export function splitWords(name: string): string[] {
  return name
    .split(WORD_BOUNDARY_PATTERN)
    .flatMap((word) => word.toLowerCase().split(SEPARATOR_PATTERN))
    .filter(Boolean);
}

/** A column's name as lower-case words with single spaces, for matching against patterns. */
export function getPhrase({ name }: { name: string }): string {
  return splitWords(name).join(' ');
}

function capitalizeText(text: string): string {
  return text.replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
}

function formatWord(word: string, isNameUpperCase: boolean): string {
  if (ACRONYM_PATTERN.test(word)) return word.toUpperCase();
  const isAbbreviation = !isNameUpperCase && word === word.toUpperCase();
  return isAbbreviation ? word : word.toLowerCase();
}

/** `InvoiceDate` becomes "Invoice date". A name with spaces was written for people, and stays. */
export function createLabel(name: string): string {
  if (/\s/.test(name.trim())) return capitalizeText(name.trim().replace(/\s+/g, ' '));
  const isNameUpperCase = name === name.toUpperCase();
  const words = name.split(WORD_BOUNDARY_PATTERN).filter(Boolean);
  return capitalizeText(words.map((word) => formatWord(word, isNameUpperCase)).join(' ')) || name;
}

/** A lookup shows the referenced row, so `SupportRepId` becomes "Support rep". */
export function createLookupLabel(name: string): string {
  return createLabel(name).replace(/(?<=\S) (id|key|fk)$/i, '');
}

export function removeObjectPrefix(tableName: string): string {
  return tableName.replace(OBJECT_PREFIX_PATTERN, '') || tableName;
}

/** `sales.order_lines` becomes "Sales order lines". */
export function createFormName(tableName: string): string {
  return createLabel(removeObjectPrefix(tableName).replace(/(?<=\S)\.(?=\S)/g, '_'));
}

/** Undefined where English rules cannot give the singular. */
export function createRecordName(formName: string): string | undefined {
  return ENGLISH_NAME_PATTERN.test(formName) ? pluralize.singular(formName) : undefined;
}

export function createFormId(tableName: string): string {
  return createSafeName(splitWords(tableName).join('_'));
}
