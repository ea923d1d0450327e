/**
 * The text of a scanned barcode. Some scanners report UPC-A as EAN-13 with a leading zero; its 12
 * digits are a substring of both spellings, so a search for them finds either.
 */
export function normalizeBarcode({ text, symbology }: { text: string; symbology: string }): string {
  const isPaddedUpcA = ['ean13', 'upc_a'].includes(symbology) && /^0\d{12}$/.test(text);
  return isPaddedUpcA ? text.slice(1) : text;
}
