import { getFormIndex } from '@rowpad/protocol/expression/FormIndex';
import { findReferences } from '@rowpad/protocol/expression/syntaxTree';
import type { Control, FormDefinition } from '@rowpad/protocol/form';
import { getControlFields } from '@rowpad/protocol/formFields';

interface FormulaInputs {
  fields: Set<string>;
  subFormIds: Set<string>;
}

/** The columns and sub forms that `formula` reads, directly or through other formulas. */
export function findFormulaInputs(form: FormDefinition, formula: Control): FormulaInputs {
  const index = getFormIndex(form);
  const inputs: FormulaInputs = { fields: new Set(), subFormIds: new Set() };
  // A Set's iterator also visits the entries that are added during the loop.
  const formulas = new Set([formula]);
  for (const { expression } of formulas) {
    const references = expression ? findReferences(index.getExpression(expression)) : [];
    for (const { name } of references) {
      const childReference = index.findChildReference(name);
      const control = index.findControl(name);
      if (childReference) inputs.subFormIds.add(childReference.subForm.id);
      else if (control?.type === 'formula') formulas.add(control);
      else
        for (const field of control ? getControlFields(control) : [name]) inputs.fields.add(field);
    }
  }
  return inputs;
}
