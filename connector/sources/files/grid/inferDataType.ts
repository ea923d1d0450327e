import type { DataType } from '@rowpad/protocol/form';

import { isDateName, isNumberingName, isTextName } from '../columnNames';
import type { ColumnProfile } from './profileColumn';

export type GridDataType = Exclude<DataType, 'blob'>;

/** A few notes, such as "see invoice", do not turn a column of numbers or dates into text. */
const MIN_TYPED_SHARE = 0.9;
/** A column keeps the type that forms already use for as long as most of its cells fit it. */
const MIN_RETAINED_TYPED_SHARE = 0.5;

export interface ColumnEvidence {
  name: string;
  profile: ColumnProfile;
  hasNativeTypes: boolean;
  /** The column's type at the last parse. */
  previousType?: DataType;
  /** The type that its cell formatting calls for. */
  formattedType: GridDataType | undefined;
}

function inferEmptyColumnType({ name, profile, previousType, formattedType }: ColumnEvidence) {
  if (previousType && previousType !== 'blob') return previousType;
  if (profile.counts.missing > 0 || isTextName(name)) return 'string';
  if (/^id$/i.test(name)) return 'int';
  if (formattedType) return formattedType;
  if (isDateName(name)) return 'date';
  return profile.formulaCount > 0 ? 'decimal' : 'string';
}

function inferNumberType({ name, profile, hasNativeTypes, previousType }: ColumnEvidence) {
  if (profile.counts.code > 0) return 'string';
  if (previousType === 'decimal') return 'decimal';
  if (previousType === 'int' && !profile.hasFraction) return 'int';
  // A workbook's author chose to store these digits as text.
  const isDigitText = hasNativeTypes && profile.nativeCount === 0 && !profile.hasFraction;
  if (profile.hasLongInteger || isDigitText) return 'string';
  // A quantity that is whole so far may have a fraction in the next record.
  if (!isNumberingName(name) || profile.hasFraction) return 'decimal';
  return profile.counts.text > 0 ? 'string' : 'int';
}

export function inferDataType(evidence: ColumnEvidence): GridDataType {
  const { name, profile, previousType } = evidence;
  const { number, date, bool, code, text } = profile.counts;
  const valueCount = number + date + bool + code + text;
  if (valueCount === 0) return inferEmptyColumnType(evidence);
  if (previousType === 'string' || isTextName(name)) return 'string';
  const minCount = valueCount * (previousType ? MIN_RETAINED_TYPED_SHARE : MIN_TYPED_SHARE);
  if (number >= minCount) return inferNumberType(evidence);
  if (date >= minCount) return profile.hasTime || previousType === 'datetime' ? 'datetime' : 'date';
  return bool >= minCount ? 'bool' : 'string';
}
