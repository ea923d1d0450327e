/**
 * Maps text to the form in which search compares it: composed, and case-folded in every script.
 * Final sigma and the dot that lower-casing leaves on İ depend on context, so both are removed.
 */
export function foldSearchText(text: string): string {
  return text.normalize('NFC').toLowerCase().replaceAll('ς', 'σ').replaceAll('i\u0307', 'i');
}
