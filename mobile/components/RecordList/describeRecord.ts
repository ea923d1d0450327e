import { findControlByField } from '@rowpad/protocol/findControlByField';
import type { FormDefinition } from '@rowpad/protocol/form';

import type { Formatter } from '@/format/createFormatter';
import { getFieldLabel } from '@/format/getFieldLabel';
import { joinDetails } from '@/format/joinDetails';
import type { LocalRecord } from '@/models/LocalRecord';
import { getRecordTitle, getTitleFields } from '@/models/recordTitle';
import { text } from '@/text';

/** A bare number, Yes or No says nothing without its column's label. */
function needsLabel(form: FormDefinition, record: LocalRecord, field: string): boolean {
  if (typeof record.values[field] === 'boolean') return true;
  const dataType = findControlByField(form, field)?.dataType;
  return (dataType === 'int' || dataType === 'decimal') && record.lookupTexts[field] === undefined;
}

/** The three lines of a record's row: its title, its other list columns, and its last change. */
export function describeRecord(form: FormDefinition, record: LocalRecord, formatter: Formatter) {
  const titleFields = getTitleFields(form, record);
  const details = form.listColumns
    .filter((field) => !titleFields.includes(field))
    .map((field) => {
      const value = formatter.formatField(form, record, field);
      const hasLabel = value !== '' && needsLabel(form, record, field);
      return hasLabel ? `${getFieldLabel(form, field)}: ${value}` : value;
    });
  return {
    title: formatter.formatTemporal(getRecordTitle(form, record)) || text.records.untitled,
    details: joinDetails(...details),
    updatedLine: formatter.formatUpdatedLine(record),
  };
}
