/** No character below U+0130 composes with another, or needs more than its lower case. */
const COMPLEX_CHARACTER_PATTERN = /[\u0130-\uffff]/;

/**
 * Maps text to the form in which search compares it: composed, and case-folded in every script.
 * Final sigma and the dot that lower-casing leaves on İ depend on context, so both are removed.
 */
export function foldSearchText(text: string): string {
  if (!COMPLEX_CHARACTER_PATTERN.test(text)) return text.toLowerCase();
  return text.normalize('NFC').toLowerCase().replaceAll('ς', 'σ').replaceAll('i\u0307', 'i');
}
