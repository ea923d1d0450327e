import { listElements } from './xml';

/** What a cell style makes of a number. `digits` pads an integer with zeros, as for postal codes. */
export type NumberStyle =
  | { kind: 'general' | 'number' | 'date' | 'datetime' | 'time' }
  | { kind: 'digits'; digitCount: number };

/** Formats that have an id and no code. Ids 27 to 58 are those of East Asian locales. */
const BUILT_IN_FORMAT_IDS = {
  number: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 37, 38, 39, 40, 41, 42, 43, 44],
  date: [14, 15, 16, 17, 27, 28, 29, 30, 31, 36, 50, 51, 52, 53, 54, 57, 58],
  datetime: [22],
  time: [18, 19, 20, 21, 32, 33, 34, 35, 45, 46, 47, 55, 56],
};
/** Quoted and escaped text, spacing, colours and locales; not the elapsed time `[h]`. */
const LITERAL_PATTERN = /"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]|general/gi;

function classifyFormatCode(formatCode: string): NumberStyle {
  if (/^0{2,}$/.test(formatCode)) return { kind: 'digits', digitCount: formatCode.length };
  const symbols = formatCode.replace(LITERAL_PATTERN, '');
  const hasTime = /[hs]/i.test(symbols);
  if (/[yd]/i.test(symbols)) return { kind: hasTime ? 'datetime' : 'date' };
  if (hasTime) return { kind: 'time' };
  if (/m/i.test(symbols)) return { kind: 'date' };
  return { kind: /[0#]/.test(symbols) ? 'number' : 'general' };
}

function classifyBuiltInFormat(formatId: number): NumberStyle {
  const kinds = ['number', 'date', 'datetime', 'time'] as const;
  return { kind: kinds.find((kind) => BUILT_IN_FORMAT_IDS[kind].includes(formatId)) ?? 'general' };
}

/** By the style index that a cell has in its `s` attribute. */
export async function readNumberStyles(stylesPart: Uint8Array | undefined): Promise<NumberStyle[]> {
  const elements = await listElements(stylesPart);
  const formatCodes = new Map(
    elements
      .filter(({ parentName }) => parentName === 'numFmts')
      .map(({ attributes }) => [attributes.numFmtId, attributes.formatCode]),
  );
  return elements
    .filter(({ parentName }) => parentName === 'cellXfs')
    .map(({ attributes: { numFmtId } }) => {
      const formatCode = formatCodes.get(numFmtId);
      return formatCode ? classifyFormatCode(formatCode) : classifyBuiltInFormat(Number(numFmtId));
    });
}

export function isDateStyle(style: NumberStyle | undefined): boolean {
  return style?.kind === 'date' || style?.kind === 'datetime';
}
