import type { Control } from '@rowpad/protocol/form';
import type { ValidationProblem } from '@rowpad/protocol/validation';
import type { FieldError } from 'react-hook-form';

import { REFUSAL_ERROR_TYPE } from '@/editor/RecordForm';
import type { Formatter } from '@/format/createFormatter';
import { text } from '@/text';

function describeProblems(control: Control, { formatValue }: Formatter) {
  const { problems } = text.editor;
  const isTemporal = control.dataType === 'date' || control.dataType === 'datetime';
  const min = formatValue(control, String(control.min));
  const max = formatValue(control, String(control.max));
  return {
    required: problems.required,
    not_text: problems.notText,
    too_long: problems.tooLong(control.maxLength ?? 0),
    not_a_number:
      control.dataType === 'int'
        ? problems.notAnInteger
        : problems.notANumber(formatValue(control, '4.2')),
    not_an_integer: problems.notAnInteger,
    too_many_decimals: problems.tooManyDecimals(control.scale ?? 0),
    not_a_date: problems.notADate,
    not_a_datetime: problems.notADate,
    not_a_boolean: problems.chooseAgain,
    not_an_option: problems.chooseAgain,
    not_a_location: problems.notALocation,
    formula_out_of_range: problems.formulaOutOfRange,
    below_min: isTemporal ? problems.beforeMin(min) : problems.belowMin(min),
    above_max: isTemporal ? problems.afterMax(max) : problems.aboveMax(max),
  } satisfies Record<ValidationProblem, string>;
}

export function describeFieldError(error: FieldError, control: Control, formatter: Formatter) {
  const isRefusal = error.type === REFUSAL_ERROR_TYPE;
  const messages: Record<string, string> = isRefusal
    ? text.errors.byCode
    : describeProblems(control, formatter);
  return messages[isRefusal ? (error.message ?? '') : error.type] ?? text.errors.unexpected;
}
