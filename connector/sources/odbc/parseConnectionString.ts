/** A value in braces may hold semicolons, and doubles its closing braces. */
const ATTRIBUTE_PATTERN = /(?:^|;)([^=;]+)=\s*(?:\{((?:[^}]|\}\})*)\}|([^;]*))/g;

export function parseConnectionString(text: string): { name: string; value: string }[] {
  return [...text.matchAll(ATTRIBUTE_PATTERN)].map(([, name = '', bracedValue, value = '']) => ({
    name: name.trim(),
    value: bracedValue?.replaceAll('}}', '}') ?? value.trim(),
  }));
}
