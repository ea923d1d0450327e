import type { Control } from '@rowpad/protocol/form';

import type { ChildList, EvaluatedRecord } from '@/editor/EditEvaluator';
import type { PageLayout } from '@/editor/pageLayout';
import { isEmptyEdit } from '@/editor/recordEdits';

/** A longer list starts collapsed, which keeps its Add button and its total near. */
const COLLAPSED_ROW_COUNT = 20;

export type ListItem = { key: string; list: ChildList } & (
  | { kind: 'header' }
  | { kind: 'row'; row: EvaluatedRecord }
  | { kind: 'footer'; hasHiddenRows: boolean; totals: Control[] }
);

/** The sub forms of `page` as the items of one virtualised list. Edited rows are never hidden. */
export function createListItems(
  page: PageLayout,
  childLists: ChildList[],
  expandedIds: readonly string[],
): ListItem[] {
  return page.sections.flatMap(({ subFormId, totals }): ListItem[] => {
    const list = childLists.find(({ subForm }) => subForm.id === subFormId);
    if (!list) return [];
    const maxRowCount = expandedIds.includes(subFormId) ? Infinity : COLLAPSED_ROW_COUNT;
    const rows = list.rows.filter((row, index) => index < maxRowCount || !isEmptyEdit(row.edit));
    const hasHiddenRows = rows.length < list.rows.length;
    return [
      { kind: 'header', key: `header/${subFormId}`, list },
      ...rows.map((row): ListItem => ({
        kind: 'row',
        key: `row/${subFormId}/${row.edit.key}`,
        list,
        row,
      })),
      { kind: 'footer', key: `footer/${subFormId}`, list, hasHiddenRows, totals },
    ];
  });
}
