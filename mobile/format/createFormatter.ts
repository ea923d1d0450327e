import { findControlByField } from '@rowpad/protocol/findControlByField';
import type { Control, FormDefinition } from '@rowpad/protocol/form';
import { isImageControl } from '@rowpad/protocol/formFields';
import type { FieldValue } from '@rowpad/protocol/record';
import { formatNumber, formatNumberInput } from '@rowpad/protocol/values/number';

import type { DeviceLocale } from '@/device/types';
import { isCheckedValue } from '@/editor/inputValues';
import type { LocalRecord, RecordContent } from '@/models/LocalRecord';
import { text } from '@/text';

import { createDateFormatter } from './createDateFormatter';

export type Formatter = ReturnType<typeof createFormatter>;

export function createFormatter({ languageTag, separators }: DeviceLocale, getNow: () => number) {
  const dateFormatter = createDateFormatter(languageTag, getNow);

  /** The display text of a canonical value; empty for null. */
  function formatValue(control: Control | undefined, value: FieldValue | undefined): string {
    if (value === null || value === undefined) return '';
    if (typeof value === 'boolean' || control?.type === 'checkbox') {
      return isCheckedValue(value) ? text.values.yes : text.values.no;
    }
    if (!control) return value;
    if (isImageControl(control) || control.dataType === 'blob') return text.values.image;
    if (control.type === 'location') return value.replace(/,\s*/, ', ');
    if (control.type === 'formula' || control.dataType === 'decimal') {
      return formatNumber(value, separators);
    }
    // An integer column is as often a year or an order number as an amount, so it is not grouped.
    if (control.dataType === 'int') return formatNumberInput(value, separators);
    const isTemporal = control.dataType === 'date' || control.dataType === 'datetime';
    return isTemporal ? dateFormatter.formatTemporal(value) : value;
  }

  /** The display text of a record's field: its lookup text, or else its value. */
  function formatField(
    form: FormDefinition,
    { values, lookupTexts }: RecordContent,
    field: string,
  ): string {
    const value = values[field] ?? null;
    if (value === null) return '';
    return lookupTexts[field] ?? formatValue(findControlByField(form, field), value);
  }

  /** When and by whom a record was last changed; undefined if that is unknown. */
  function formatUpdatedLine({
    updatedAt,
    updatedBy,
    pending,
  }: Pick<LocalRecord, 'updatedAt' | 'updatedBy' | 'pending'>): string | undefined {
    const { formatTimestamp } = dateFormatter;
    if (pending) return text.values.changedLocally(formatTimestamp(pending.createdAt));
    return updatedAt ? text.values.updated(formatTimestamp(updatedAt), updatedBy) : undefined;
  }

  return { ...dateFormatter, languageTag, separators, formatValue, formatField, formatUpdatedLine };
}
