import pluralize from 'pluralize';

import type { ForeignKey, TableSchema } from '../../sources/Source';
import { findColumn, type TablesByName } from '../SourceSchema';
import { removeObjectPrefix, splitWords } from './names';

export const DETAIL_NOUN_PATTERN =
  /(line|item|detail|row|position|photo|note|track)s?$|entr(y|ies)$/i;
const CASELESS_LETTER_PATTERN = /^\p{Lo}/u;

export interface DetailLink {
  parentTable: string;
  parentField: string;
  childTable: string;
  childField: string;
}

/**
 * Whether the parent's name, in the singular, starts the child's. It must end where a word does:
 * `partners` is no detail of `parts`, and treating it as one would delete its rows.
 */
function startsWithParentName(childName: string, parentName: string): boolean {
  const parentWords = splitWords(removeObjectPrefix(parentName));
  const lastWord = parentWords.pop();
  if (lastWord === undefined) return false;
  const childPhrase = splitWords(removeObjectPrefix(childName)).join(' ');
  return [pluralize.singular(lastWord), lastWord].some((word) => {
    const prefix = [...parentWords, word].join(' ');
    if (!childPhrase.startsWith(prefix)) return false;
    const rest = childPhrase.slice(prefix.length);
    const isDetailNoun = DETAIL_NOUN_PATTERN.exec(rest)?.index === 0;
    return rest.startsWith(' ') || isDetailNoun || CASELESS_LETTER_PATTERN.test(rest);
  });
}

function findDetailLink(
  child: TableSchema,
  { columns, referencedTable, referencedColumns }: ForeignKey,
  tables: TablesByName,
): DetailLink | undefined {
  const parent = tables.get(referencedTable);
  const childColumn = findColumn(child, columns[0]);
  const parentColumn = findColumn(parent, referencedColumns[0]);
  if (!parent || parent === child || columns.length !== 1) return undefined;
  if (!childColumn || childColumn.isNullable || !parentColumn) return undefined;
  if (parentColumn.isNullable && !parent.primaryKey.includes(parentColumn.name)) return undefined;
  const leadsCompositeKey = child.primaryKey.length > 1 && child.primaryKey[0] === childColumn.name;
  if (!leadsCompositeKey && !startsWithParentName(child.name, parent.name)) return undefined;
  return {
    parentTable: parent.name,
    parentField: parentColumn.name,
    childTable: child.name,
    childField: childColumn.name,
  };
}

/** The foreign keys that make a table a detail table: its rows are deleted with their parent. */
export function findDetailLinks(tables: TablesByName): DetailLink[] {
  return [...tables.values()].flatMap((child) => {
    const links = child.foreignKeys.flatMap((key) => findDetailLink(child, key, tables) ?? []);
    // Of two references to one parent, such as `from_order` and `to_order`, the first owns the row.
    return links.filter(
      (link) => links.find(({ parentTable }) => parentTable === link.parentTable) === link,
    );
  });
}
