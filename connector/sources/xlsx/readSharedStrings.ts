import { parseXml } from './xml';
import { decodeCellText } from './xmlText';

/** Joins the runs of each string, without the phonetic guides (`rPh`) of Japanese text. */
export async function readSharedStrings(part: Uint8Array | undefined): Promise<string[]> {
  const strings: string[] = [];
  if (!part) return strings;
  let currentText = '';
  let isPhonetic = false;
  await parseXml(part, {
    openElement(name) {
      if (name === 'si') currentText = '';
      if (name === 'rPh') isPhonetic = true;
    },
    closeElement(name, text) {
      if (name === 't' && !isPhonetic) currentText += text;
      if (name === 'rPh') isPhonetic = false;
      if (name === 'si') strings.push(decodeCellText(currentText));
    },
  });
  return strings;
}
