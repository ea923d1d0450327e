import { listElements } from './xml';

/** What a cell style makes of a number. `digits` pads an integer with zeros, as for postal codes. */
export type NumberStyle =
  | { kind: 'general' | 'date' | 'datetime' | 'time' }
  | { kind: 'number'; scale: number }
  | { kind: 'digits'; digitCount: number };

/** Formats that have an id and no code. Ids 27 to 58 are those of East Asian locales. */
const BUILT_IN_FORMAT_IDS = {
  date: [14, 15, 16, 17, 27, 28, 29, 30, 31, 36, 50, 51, 52, 53, 54, 57, 58],
  datetime: [22],
  time: [18, 19, 20, 21, 32, 33, 34, 35, 45, 46, 47, 55, 56],
};
const UNSCALED_NUMBER_FORMAT_IDS = [1, 3, 5, 6, 9, 10, 11, 37, 38, 41, 42];
const TWO_DECIMALS_FORMAT_IDS = [2, 4, 7, 8, 39, 40, 43, 44];
/** Quoted and escaped text, spacing, colours and locales; not the elapsed time `[h]`. */
const LITERAL_PATTERN = /"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]|general/gi;

function classifyFormatCode(formatCode: string): NumberStyle {
  if (/^0{2,}$/.test(formatCode)) return { kind: 'digits', digitCount: formatCode.length };
  const symbols = formatCode.replace(LITERAL_PATTERN, '');
  const hasTime = /[hs]/i.test(symbols);
  if (/[yd]/i.test(symbols)) return { kind: hasTime ? 'datetime' : 'date' };
  if (hasTime) return { kind: 'time' };
  if (/m/i.test(symbols)) return { kind: 'date' };
  if (!/[0#]/.test(symbols)) return { kind: 'general' };
  // The places of a percentage or a mantissa are not those of the value.
  const scale = /[%e]/i.test(symbols) ? 0 : (/\.(0+)/.exec(symbols)?.[1]?.length ?? 0);
  return { kind: 'number', scale };
}

function classifyBuiltInFormat(formatId: number): NumberStyle {
  if (UNSCALED_NUMBER_FORMAT_IDS.includes(formatId)) return { kind: 'number', scale: 0 };
  if (TWO_DECIMALS_FORMAT_IDS.includes(formatId)) return { kind: 'number', scale: 2 };
  const kinds = ['date', 'datetime', 'time'] as const;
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
