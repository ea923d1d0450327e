import type { SourceRow, WriteValues } from '../Source';
import { createSourceError } from './DriverError';

const countQuestionMarks = (text: string) => text.split('?').length - 1;

/** SQL Server stores a character outside a VARCHAR's code page as `?`, and reports no error. */
export function checkStoredText(values: WriteValues, row: SourceRow): SourceRow {
  for (const [column, text] of Object.entries(values)) {
    const storedText = row.values[column];
    if (typeof text !== 'string' || typeof storedText !== 'string' || text === storedText) continue;
    if (/\P{ASCII}/u.test(text) && countQuestionMarks(storedText) > countQuestionMarks(text)) {
      const detail = "it has a character outside the column's character set";
      throw createSourceError({ code: 'value_invalid', column, detail });
    }
  }
  return row;
}
