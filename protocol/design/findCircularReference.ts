import { ExpressionError } from '../expression/ExpressionError';
import { getFormIndex, type FormIndex } from '../expression/FormIndex';
import { findReferences } from '../expression/syntaxTree';
import type { Control, FormDefinition } from '../form';

interface Dependency {
  /** The control that holds the expression, which may be the dependent control's page. */
  owner: Control;
  property: 'expression' | 'visibleWhen';
  position: number;
  target: Control;
}

/** A formula's value depends on its expression; an input's on whether it is visible. */
function getDependencies(control: Control, index: FormIndex): Dependency[] {
  const property = control.type === 'formula' ? 'expression' : 'visibleWhen';
  const page = property === 'visibleWhen' ? index.findPage(control.pageIndex) : undefined;
  return (page ? [control, page] : [control]).flatMap((owner) => {
    const source = owner[property];
    const references = source === undefined ? [] : findReferences(index.getExpression(source));
    return references.flatMap(({ name, position }) => {
      const target = index.findControl(name);
      return target ? [{ owner, property, position, target }] : [];
    });
  });
}

/** The first reference that closes a cycle. Every expression of `form` must parse. */
export function findCircularReference(
  form: FormDefinition,
): (Pick<Dependency, 'owner' | 'property'> & { error: ExpressionError }) | undefined {
  const index = getFormIndex(form);
  const acyclicControls = new Set<Control>();
  const path: Control[] = [];

  function findCycleFrom(control: Control): Dependency | undefined {
    if (acyclicControls.has(control)) return undefined;
    path.push(control);
    for (const dependency of getDependencies(control, index)) {
      const cycle = path.includes(dependency.target)
        ? dependency
        : findCycleFrom(dependency.target);
      if (cycle) return cycle;
    }
    path.pop();
    acyclicControls.add(control);
    return undefined;
  }

  for (const control of form.controls) {
    const cycle = findCycleFrom(control);
    if (!cycle) continue;
    const ids = [...path.slice(path.indexOf(cycle.target)), cycle.target].map(({ id }) => id);
    const error = new ExpressionError(`circular reference ${ids.join(' -> ')}`, cycle.position);
    return { owner: cycle.owner, property: cycle.property, error };
  }
  return undefined;
}
