import type { Control, FormDefinition, SubForm } from '../form';
import { getControlFields } from '../formFields';
import { getOrCreate } from '../getOrCreate';
import { parseExpression } from './parseExpression';
import { findReferences, type Expression } from './syntaxTree';

export interface ChildReference {
  subForm: SubForm;
  name: string;
}

/** Resolves the names in a form's expressions, and caches their syntax trees. */
export class FormIndex {
  private readonly form: FormDefinition;
  private readonly controlsByName = new Map<string, Control>();
  private readonly pagesByIndex = new Map<number, Control>();
  private readonly expressionsBySource = new Map<string, Expression>();

  constructor(form: FormDefinition) {
    this.form = form;
    // Later entries win, so a column name takes precedence over a control id.
    for (const control of form.controls) this.controlsByName.set(control.id, control);
    for (const control of form.controls) {
      if (control.type === 'page') this.pagesByIndex.set(control.pageIndex, control);
      for (const field of getControlFields(control)) {
        const isLabelOfInput = control.type === 'label' && this.controlsByName.has(field);
        if (!isLabelOfInput) this.controlsByName.set(field, control);
      }
    }
  }

  getExpression(source: string): Expression {
    return getOrCreate(this.expressionsBySource, source, () => parseExpression(source));
  }

  /** The control that `[name]` refers to, by column name or control id. */
  findControl(name: string): Control | undefined {
    return this.controlsByName.get(name);
  }

  findPage(pageIndex: number): Control | undefined {
    return this.pagesByIndex.get(pageIndex);
  }

  /** Splits `Lines.Qty`. A column of this form whose name holds a dot takes precedence. */
  findChildReference(name: string): ChildReference | undefined {
    if (this.controlsByName.has(name)) return undefined;
    const subForm = this.form.subForms.find(({ id }) => name.startsWith(`${id}.`));
    return subForm && { subForm, name: name.slice(subForm.id.length + 1) };
  }

  /** The sub forms that `expression` refers to. An aggregate's operand must have exactly one. */
  findSubForms(expression: Expression): SubForm[] {
    const subForms = findReferences(expression).flatMap(
      ({ name }) => this.findChildReference(name)?.subForm ?? [],
    );
    return [...new Set(subForms)];
  }
}

const indexesByForm = new WeakMap<FormDefinition, FormIndex>();

export function getFormIndex(form: FormDefinition): FormIndex {
  return getOrCreate(indexesByForm, form, () => new FormIndex(form));
}
