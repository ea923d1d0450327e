/** Edits of XML as text, which leave every other character of a part as it is. */

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
/** Characters that XML forbids or normalises, and text that looks like their escape. */
const UNWRITABLE_PATTERN = /[\0-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[\da-f]{4})/gi;

export function escapeXml(text: string): string {
  return text.replace(/[&<>]/g, (character) => ENTITIES[character] ?? character);
}

/** Cell text spells control characters as `_x000D_`. */
export function encodeCellText(text: string): string {
  const encodeCharacter = (character: string) =>
    `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
  return escapeXml(text.replace(UNWRITABLE_PATTERN, encodeCharacter));
}

export function decodeCellText(text: string): string {
  if (!text.includes('_x')) return text;
  return text.replace(/_x([\da-fA-F]{4})_/g, (_, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}

/** Matches whole elements named `localName`, with any prefix. They must not nest. */
export function createElementPattern(localName: string): RegExp {
  const name = `(?:\\w+:)?${localName}`;
  return new RegExp(`<${name}(?=[\\s/>])[^>]*?(?:/>|>[^]*?</${name}\\s*>)`, 'g');
}

const attributePatterns = new Map<string, RegExp>();

function getAttributePattern(name: string): RegExp {
  const pattern =
    attributePatterns.get(name) ?? new RegExp(`^(<[^>]*?)\\s${name}\\s*=\\s*["']([^"']*)["']`);
  attributePatterns.set(name, pattern);
  return pattern;
}

export function getAttribute(elementXml: string, name: string): string | undefined {
  return getAttributePattern(name).exec(elementXml)?.[2];
}

export function removeAttribute(elementXml: string, name: string): string {
  return elementXml.replace(getAttributePattern(name), '$1');
}

/** `value` must need no escaping. */
export function setAttribute(elementXml: string, name: string, value: string): string {
  const pattern =
    getAttribute(elementXml, name) === undefined ? /^(<[\w:]+)/ : getAttributePattern(name);
  return elementXml.replace(pattern, (_, start: string) => `${start} ${name}="${value}"`);
}

/** The namespace prefix of an element, with its colon. */
export function getPrefix(elementXml: string): string {
  return /^<(\w+:)/.exec(elementXml)?.[1] ?? '';
}

/** The start tag of an element, in the form that takes content. */
export function getStartTag(elementXml: string): string {
  return elementXml.slice(0, elementXml.indexOf('>') + 1).replace(/\s*\/>$/, '>');
}
