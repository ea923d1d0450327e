import {
  createElementPattern,
  escapeXml,
  getPrefix,
  getStartTag,
  removeAttribute,
  setAttribute,
} from './xmlText';

const FORMULA_PATTERN = createElementPattern('f');
const VALUE_PATTERN = createElementPattern('v');
/** The type of the content, and metadata that belongs to it. */
const CONTENT_ATTRIBUTES = ['t', 'cm', 'vm'];

/** Replaces what a `c` element holds, and keeps its address and style. */
export function replaceContent(cellXml: string, content?: { type?: string; xml: string }): string {
  const startTag = CONTENT_ATTRIBUTES.reduce(removeAttribute, getStartTag(cellXml));
  if (!content) return startTag.replace(/>$/, '/>');
  const typedStartTag = content.type ? setAttribute(startTag, 't', content.type) : startTag;
  return `${typedStartTag}${content.xml}</${getPrefix(cellXml)}c>`;
}

export function formatFormula(text: string, prefix: string, arrayAddress?: string): string {
  const attributes = arrayAddress ? ` t="array" ref="${arrayAddress}"` : '';
  return `<${prefix}f${attributes}>${escapeXml(text)}</${prefix}f>`;
}

/** Gives a formula cell its own text, and keeps its stored result. */
export function replaceFormula(cellXml: string, text: string): string {
  return cellXml.replace(FORMULA_PATTERN, () => formatFormula(text, getPrefix(cellXml)));
}

/** Without a stored result, every spreadsheet program calculates the cell when it opens. */
export function removeResult(cellXml: string): string {
  return removeAttribute(cellXml, 't').replace(VALUE_PATTERN, '');
}

export function addResult(cellXml: string, result: number): string {
  const prefix = getPrefix(cellXml);
  const valueXml = `<${prefix}v>${result}</${prefix}v>`;
  return removeResult(cellXml).replace(FORMULA_PATTERN, (formulaXml) => formulaXml + valueXml);
}

export function applyStyle(cellXml: string, styleIndex: number): string {
  if (styleIndex === 0) return removeAttribute(cellXml, 's');
  return setAttribute(cellXml, 's', String(styleIndex));
}
