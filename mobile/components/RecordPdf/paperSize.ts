/** Sizes are in points. */
export interface PaperSize {
  name: 'A4' | 'Letter';
  width: number;
  height: number;
}

export const PAGE_MARGIN_POINTS = 42;

/** The regions whose customary paper is Letter, as the Unicode CLDR lists them. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode)
    ? { name: 'Letter', width: 612, height: 792 }
    : { name: 'A4', width: 595, height: 842 };
}
