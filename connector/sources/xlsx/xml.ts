import { SaxesParser } from 'saxes';

import { FileContentError } from '../files/fileErrors';
import { forEachYielding } from '../files/forEachYielding';

const CHUNK_BYTES = 64 * 1024;

export type Attributes = Record<string, string | undefined>;

/** Receives element names without their namespace prefix. */
export interface XmlHandler {
  openElement(name: string, attributes: Attributes): void;
  /** `text` is the character data since the last start tag. */
  closeElement(name: string, text: string): void;
}

export interface XmlElement {
  name: string;
  parentName: string | undefined;
  attributes: Attributes;
  text: string;
}

export function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

export function decodeXml(bytes: Uint8Array): string {
  return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
}

function* decodeChunks(bytes: Uint8Array): Generator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const stream = offset + CHUNK_BYTES < bytes.length;
    yield decoder.decode(bytes.subarray(offset, offset + CHUNK_BYTES), { stream });
  }
}

/** Streams a part through `handler` without blocking the event loop. */
export async function parseXml(bytes: Uint8Array, handler: XmlHandler): Promise<void> {
  const parser = new SaxesParser({ position: false, xmlns: false } as const);
  let text = '';
  parser.on('opentag', (tag) => {
    text = '';
    handler.openElement(getLocalName(tag.name), tag.attributes);
  });
  parser.on('text', (characters) => (text += characters));
  parser.on('cdata', (characters) => (text += characters));
  parser.on('closetag', (tag) => handler.closeElement(getLocalName(tag.name), text));
  parser.on('error', (error) => {
    throw new FileContentError(`the workbook holds malformed XML: ${error.message}`);
  });
  await forEachYielding(decodeChunks(bytes), (chunk) => parser.write(chunk));
  parser.close();
}

/** All elements of a small part, in document order. A missing part has none. */
export async function listElements(bytes: Uint8Array | undefined): Promise<XmlElement[]> {
  const elements: XmlElement[] = [];
  const openElements: XmlElement[] = [];
  if (!bytes) return elements;
  await parseXml(bytes, {
    openElement(name, attributes) {
      const element = { name, parentName: openElements.at(-1)?.name, attributes, text: '' };
      elements.push(element);
      openElements.push(element);
    },
    closeElement(_name, text) {
      const element = openElements.pop();
      if (element) element.text = text;
    },
  });
  return elements;
}

export function isTrueAttribute(value: string | undefined): boolean {
  return value === '1' || value === 'true';
}
