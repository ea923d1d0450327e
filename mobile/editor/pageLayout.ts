import { getFormIndex } from '@rowpad/protocol/expression/FormIndex';
import type { RecordEvaluator } from '@rowpad/protocol/expression/RecordEvaluator';
import type { Control, FormDefinition, SubForm } from '@rowpad/protocol/form';
import { getControlFields } from '@rowpad/protocol/formFields';

import { findFormulaInputs } from './formulaInputs';

export interface PageLayout {
  /** The design's `pageIndex`. Indexes may have gaps. */
  pageIndex: number;
  pageControl: Control | undefined;
  /** The controls above the sub forms. */
  controls: Control[];
  /** Each sub form with the formulas that aggregate it. */
  sections: { subFormId: string; totals: Control[] }[];
}

/** The last of `subForms` that `control` aggregates; the control is shown below it. */
function findAggregatedSubForm(form: FormDefinition, control: Control, subForms: SubForm[]) {
  if (control.type !== 'formula') return undefined;
  const { subFormIds } = findFormulaInputs(form, control);
  return subForms.filter(({ id }) => subFormIds.has(id)).at(-1);
}

function createPageLayout(
  form: FormDefinition,
  pageIndex: number,
  shownControls: Control[],
): PageLayout {
  const subForms = form.subForms.filter((subForm) => (subForm.pageIndex ?? 0) === pageIndex);
  const controls = shownControls.filter((control) => control.pageIndex === pageIndex);
  const getControlsBelow = (subForm: SubForm | undefined) =>
    controls.filter((control) => findAggregatedSubForm(form, control, subForms) === subForm);
  return {
    pageIndex,
    pageControl: getFormIndex(form).findPage(pageIndex),
    controls: getControlsBelow(undefined),
    sections: subForms.map((subForm) => ({
      subFormId: subForm.id,
      totals: getControlsBelow(subForm),
    })),
  };
}

/** The pages that have content, in order; at least one. The control of `linkField` is left out. */
export function createPageLayouts(form: FormDefinition, linkField?: string): PageLayout[] {
  const shownControls = form.controls.filter(
    (control) =>
      control.type !== 'page' && !getControlFields(control).some((field) => field === linkField),
  );
  const pageIndexes = [...shownControls, ...form.subForms].map(({ pageIndex }) => pageIndex ?? 0);
  return [...new Set(pageIndexes.length > 0 ? pageIndexes : [0])]
    .sort((left, right) => left - right)
    .map((pageIndex) => createPageLayout(form, pageIndex, shownControls));
}

export function getVisiblePages(pages: PageLayout[], evaluator: RecordEvaluator): PageLayout[] {
  return pages.filter(({ pageControl }) => !pageControl || evaluator.isVisible(pageControl));
}
