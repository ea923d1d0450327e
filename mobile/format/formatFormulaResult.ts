import type { FormulaResult } from '@rowpad/protocol/expression/formulaResult';
import { formatNumber, type NumberSeparators } from '@rowpad/protocol/values/number';

import { text } from '@/text';

/** Empty while an operand is empty. */
export function formatFormulaResult(result: FormulaResult, separators: NumberSeparators): string {
  switch (result.kind) {
    case 'number':
      return formatNumber(result.displayValue, separators);
    case 'empty':
      return '';
    case 'division_by_zero':
      return text.values.noResult;
    case 'out_of_range':
      return text.values.outOfRange;
    case 'unavailable':
      return text.values.unavailableResult;
  }
}
