import type { SourceOptions } from '../../Source';
import { FileContentError } from '../fileErrors';
import type { DateFormat, NumberFormat } from './ColumnFormat';
import { type DateOrder, ISO_DATE_TEXT } from './dateSpelling';
import type { Grid } from './Grid';
import type { ColumnProfile, Example } from './profileColumn';

const SEPARATOR_ADVICE = 'Run init with --decimal-separator "." or --decimal-separator ","';

export interface SpellingContext {
  grid: Grid;
  options: SourceOptions;
  position: number;
  profile: ColumnProfile;
  /** The columns of the same kind, which settle what this column leaves open. */
  tableProfiles: ColumnProfile[];
}

function describeExample({ grid, position }: SpellingContext, example: Example): string {
  return `"${example.text}" in ${grid.describeCell(example.rowNumber, position)}`;
}

function getOnlyItem<Item>(items: Iterable<Item>): Item | undefined {
  const distinctItems = [...new Set(items)];
  return distinctItems.length === 1 ? distinctItems[0] : undefined;
}

function findProvenSeparator(context: SpellingContext) {
  const { profile, tableProfiles } = context;
  const [first, second] = profile.separatorExamples.values();
  if (first && second) {
    const examples = `${describeExample(context, first)} and ${describeExample(context, second)}`;
    throw new FileContentError(`${examples} use different decimal separators. ${SEPARATOR_ADVICE}`);
  }
  return (
    getOnlyItem(profile.separatorExamples.keys()) ??
    getOnlyItem(tableProfiles.flatMap(({ separatorExamples }) => [...separatorExamples.keys()]))
  );
}

export function resolveNumberSpelling(context: SpellingContext): Omit<NumberFormat, 'dataType'> {
  const { grid, options, profile } = context;
  const decimalSeparator = options.decimalSeparator ?? findProvenSeparator(context);
  if (decimalSeparator) return { decimalSeparator, isSeparatorKnown: true };
  const example =
    profile.ambiguousNumbers.get(',') ??
    (grid.isPointDecimalByDefault ? undefined : profile.ambiguousNumbers.get('.'));
  if (example) {
    throw new FileContentError(
      `${describeExample(context, example)} can be a fraction or thousands. ${SEPARATOR_ADVICE}`,
    );
  }
  return {
    decimalSeparator: grid.defaultDecimalSeparator,
    isSeparatorKnown: grid.isPointDecimalByDefault,
  };
}

/** The order of the dates that have more than one reading. */
function resolveAmbiguousOrder(context: SpellingContext, example: Example, orders: DateOrder[]) {
  const { options, profile, tableProfiles } = context;
  const findProvenOrder = (profiles: ColumnProfile[]) =>
    getOnlyItem(
      orders.filter((order) => profiles.some(({ orderExamples }) => orderExamples.has(order))),
    );
  const order =
    orders.find((candidate) => candidate === options.dateOrder) ??
    getOnlyItem(orders) ??
    findProvenOrder([profile]) ??
    findProvenOrder(tableProfiles);
  if (order) return order;
  throw new FileContentError(
    `the order of day and month is ambiguous for ${describeExample(context, example)}. ` +
      'Run init with --date-order dmy, --date-order mdy or --date-order ymd',
  );
}

export function resolveDateSpelling(context: SpellingContext): Omit<DateFormat, 'dataType'> {
  const { ambiguousDate, orderExamples, dateTemplates } = context.profile;
  const [provenOrder] = orderExamples.keys();
  const [possibleOrder = 'ymd'] = dateTemplates.keys();
  const order = ambiguousDate
    ? resolveAmbiguousOrder(context, ambiguousDate, ambiguousDate.orders)
    : (provenOrder ?? context.options.dateOrder ?? possibleOrder);
  const template = dateTemplates.get(order);
  return template ? { order, template } : { order: 'ymd', template: ISO_DATE_TEXT };
}
