import { FileContentError } from '../files/fileErrors';
import { scanRecords } from './scanRecords';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_RECORD_COUNT = 50;
/** A first line that tells Excel the delimiter. */
export const DELIMITER_LINE_PATTERN = /^"?sep=(.)"?(?:[\r\n]|$)/i;

/** The field counts of the first records that `delimiter` splits, up to any quoting error. */
function sampleFieldCounts(text: string, delimiter: string): number[] {
  const fieldCounts: number[] = [];
  try {
    for (const { rawFields, lineNumber } of scanRecords(text, delimiter)) {
      if (rawFields.length > 1) fieldCounts.push(rawFields.length);
      if (lineNumber >= SAMPLE_RECORD_COUNT) break;
    }
  } catch (error) {
    if (!(error instanceof FileContentError)) throw error;
  }
  return fieldCounts;
}

/** The most common field count, and how many records have it. */
function rateDelimiter(text: string, delimiter: string) {
  const fieldCounts = sampleFieldCounts(text, delimiter);
  const ratings = fieldCounts.map((fieldCount) => ({
    delimiter,
    fieldCount,
    recordCount: fieldCounts.filter((other) => other === fieldCount).length,
  }));
  return ratings.sort(compareRatings)[0] ?? [];
}

interface Rating {
  fieldCount: number;
  recordCount: number;
}

function compareRatings(left: Rating, right: Rating): number {
  return right.recordCount - left.recordCount || right.fieldCount - left.fieldCount;
}

/** The delimiter that splits the most records into equally many fields. */
export function findDelimiter(text: string): string {
  const declaredDelimiter = DELIMITER_LINE_PATTERN.exec(text)?.[1];
  if (declaredDelimiter) return declaredDelimiter;
  const ratings = DELIMITERS.flatMap((delimiter) => rateDelimiter(text, delimiter));
  const [best, next] = ratings.sort(compareRatings);
  if (best && next && compareRatings(best, next) === 0) {
    const candidates = `${JSON.stringify(best.delimiter)} and ${JSON.stringify(next.delimiter)}`;
    throw new FileContentError(
      `both ${candidates} could be its delimiter. Run init with --delimiter`,
    );
  }
  return best?.delimiter ?? ',';
}
