import { noCase } from 'change-case';
import pluralize from 'pluralize';

const NUMBERING_PATTERN =
  /(?:^| )(?:id|key|no|nr|num|number|nummer|ref|номер)$|[#№]$|番号$|编号$|번호$/;
const CODE_PATTERN =
  /(?:^| )(?:code|barcode|sku|ean|upc|gtin|isbn|serial|zip|zipcode|postcode|plz|phone|telephone|tel|mobile|fax|код)(?: (?:no|nr|number))?$|コード$|코드$/;
const FREE_TEXT_PATTERN = /(?:^| )(?:name|title|notes?|comments?|remarks?|description)$/;

/** `InvoiceID` and `invoice_id` both become `invoice id`. */
function splitWords(name: string): string {
  return noCase(name, { suffixCharacters: '#№', locale: false });
}

/** A column such as `Order no.`, whose digits identify a row instead of counting something. */
export function isNumberingName(columnName: string): boolean {
  return NUMBERING_PATTERN.test(splitWords(columnName));
}

export function isIdentifierName(columnName: string): boolean {
  return isNumberingName(columnName) || /(?:^| )(?:code|sku)$/.test(splitWords(columnName));
}

/** A column whose next value may have letters or leading zeros, whatever it holds now. */
export function isTextName(columnName: string): boolean {
  const words = splitWords(columnName);
  return CODE_PATTERN.test(words) || FREE_TEXT_PATTERN.test(words);
}

export function isDateName(columnName: string): boolean {
  return /^date of |(?:^| )date$/.test(splitWords(columnName));
}

/** `id`, or `order_id` in the table `Orders`. */
export function isOwnIdName(columnName: string, tableName: string): boolean {
  const words = splitWords(columnName);
  return words === 'id' || words === `${pluralize.singular(splitWords(tableName))} id`;
}
