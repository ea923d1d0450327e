import { sql } from 'kysely';

import type { RowQuery } from '../Source';
import { findColumn, type ResolvedLookup, type ResolvedSelection } from './Catalog';
import { createParameter } from './compileStatement';
import {
  getLookupOperands,
  joinConditions,
  referenceColumn,
  referenceLookupColumn,
  referenceLookupTable,
  selectFromLookup,
} from './fragments';
import type { Sql, SqlColumn } from './SqlDialect';

/** What the text of a number, date or datetime consists of. */
const NUMERIC_TEXT_PATTERN = /^[\d\s.:+tz-]*$/i;

export function findLookup(
  selection: ResolvedSelection,
  column: SqlColumn,
): ResolvedLookup | undefined {
  return selection.lookups.find((lookup) => lookup.column === column);
}

/** The columns of `search` whose text can contain its text. */
export function getSearchedColumns(
  selection: ResolvedSelection,
  search: NonNullable<RowQuery['search']>,
): SqlColumn[] {
  // Only the engines that search in SQL are known to enforce column types.
  const canMatchNumber = !selection.dialect.search || NUMERIC_TEXT_PATTERN.test(search.text);
  return search.columns
    .map((name) => findColumn(selection.table, name))
    .filter((column) => {
      const { dataType } = column.schema;
      if (dataType === 'string' || findLookup(selection, column)) return true;
      return dataType !== 'blob' && dataType !== 'bool' && canMatchNumber;
    });
}

function convertLookupTexts({ dialect }: ResolvedSelection, lookup: ResolvedLookup): Sql[] {
  return lookup.textColumns.map((column) =>
    dialect.convertToText(referenceLookupColumn(column), column),
  );
}

/** The texts that, joined by spaces, are what the user sees for `column`. */
export function buildSearchTexts(selection: ResolvedSelection, column: SqlColumn): Sql[] {
  const { dialect, table } = selection;
  const lookup = findLookup(selection, column);
  if (!lookup) return [dialect.convertToText(referenceColumn(table, column), column)];
  const texts = convertLookupTexts(selection, lookup);
  return texts.map((text) => selectFromLookup(selection, lookup, text));
}

export function buildSearchCondition(selection: ResolvedSelection, columns: SqlColumn[]): Sql {
  const { dialect, table } = selection;
  const { search } = dialect;
  if (!search) throw new Error('buildSearchCondition requires dialect.search');
  const getPattern = (index: number) => createParameter('search', index);
  const conditions = columns.map((column) => {
    const lookup = findLookup(selection, column);
    if (!lookup) {
      const text = dialect.convertToText(referenceColumn(table, column), column);
      return search.matchPatterns(text, getPattern);
    }
    const { own, foreign } = getLookupOperands(selection, lookup);
    const texts = convertLookupTexts(selection, lookup).map((text) => sql`nullif(${text}, '')`);
    const match = search.matchPatterns(sql`concat_ws(' ', ${sql.join(texts)})`, getPattern);
    return sql`${own} in (select ${foreign} from ${referenceLookupTable(lookup)} where ${match})`;
  });
  return joinConditions(conditions, 'or');
}
