import { forEachYielding } from '../files/forEachYielding';
import { type CellAddress, type CellRange, containsCell } from './cellRange';
import { type Formula, getFormulaText } from './parseSheet';
import type { Sheet, Workbook } from './readWorkbook';
import { resolveReferences, type SheetRange } from './resolveReferences';

interface FormulaNode {
  sheet: Sheet;
  formula: Formula;
  references: SheetRange[];
}

interface ChangedColumn {
  rowNumbers: Set<number>;
  top: number;
  bottom: number;
}

/** A set of cells that answers range queries quickly, and errs towards an overlap. */
class ChangedCells {
  readonly #columnsBySheet = new Map<string, Map<number, ChangedColumn>>();

  add(sheet: Sheet, { rowNumber, position }: CellAddress): void {
    const columns = this.#columnsBySheet.get(sheet.name) ?? new Map<number, ChangedColumn>();
    const column = columns.get(position) ?? { rowNumbers: new Set(), top: rowNumber, bottom: 0 };
    column.rowNumbers.add(rowNumber);
    column.top = Math.min(column.top, rowNumber);
    column.bottom = Math.max(column.bottom, rowNumber);
    this.#columnsBySheet.set(sheet.name, columns.set(position, column));
  }

  overlaps({ sheetName, top, bottom, left, right }: SheetRange): boolean {
    for (const [position, column] of this.#columnsBySheet.get(sheetName) ?? []) {
      if (position < left || position > right) continue;
      if (
        top === bottom ? column.rowNumbers.has(top) : top <= column.bottom && bottom >= column.top
      ) {
        return true;
      }
    }
    return false;
  }
}

/** The cells that hold the result of `formula`. */
export function listResultCells(formula: Formula): CellAddress[] {
  if (!formula.arrayRange) return [formula];
  const { top, bottom, left, right } = formula.arrayRange;
  const columnCount = right - left + 1;
  return Array.from({ length: (bottom - top + 1) * columnCount }, (_, index) => ({
    rowNumber: top + Math.floor(index / columnCount),
    position: left + (index % columnCount),
  }));
}

function isSingleCell({ top, bottom, left, right }: CellRange): boolean {
  return top === bottom && left === right;
}

/** A save keeps the Formula objects of the rows that it does not change. */
const referencesByFormula = new WeakMap<Formula, SheetRange[]>();

/** Tracks which formulas of a workbook read the cells that one draft changes. */
export class FormulaDependencies {
  readonly #workbook: Workbook;
  #nodes: FormulaNode[] = [];

  private constructor(workbook: Workbook) {
    this.#workbook = workbook;
  }

  static async build(workbook: Workbook): Promise<FormulaDependencies> {
    const dependencies = new FormulaDependencies(workbook);
    for (const sheet of workbook.sheets) await dependencies.addFormulas(sheet, sheet.formulas);
    return dependencies;
  }

  addFormulas(sheet: Sheet, formulas: Formula[]): Promise<void> {
    return forEachYielding(formulas, (formula) => {
      let references = referencesByFormula.get(formula);
      if (!references) {
        const origin = { workbook: this.#workbook, sheet, rowNumber: formula.rowNumber };
        references = resolveReferences(getFormulaText(formula), origin);
        referencesByFormula.set(formula, references);
      }
      this.#nodes.push({ sheet, formula, references });
    });
  }

  /** A formula outside `range` that names one cell inside it, and would be wrong without it. */
  findDirectReader(range: SheetRange): FormulaNode | undefined {
    const isInside = (sheetName: string, address: CellAddress) =>
      sheetName === range.sheetName && containsCell(range, address);
    const isCellInside = (reference: SheetRange) =>
      isSingleCell(reference) &&
      isInside(reference.sheetName, { rowNumber: reference.top, position: reference.left });
    return this.#nodes.find(
      ({ sheet, formula, references }) =>
        !isInside(sheet.name, formula) && references.some(isCellInside),
    );
  }

  /** Forgets the formulas in `range`, and returns whether there were any. */
  removeFormulas(range: SheetRange): boolean {
    const previousCount = this.#nodes.length;
    this.#nodes = this.#nodes.filter(
      ({ sheet, formula }) => sheet.name !== range.sheetName || !containsCell(range, formula),
    );
    return this.#nodes.length < previousCount;
  }

  /** The formulas that become stale when `cells` change, directly or through other formulas. */
  async findStaleFormulas(sheet: Sheet, cells: CellAddress[]): Promise<FormulaNode[]> {
    const changedCells = new ChangedCells();
    for (const cell of cells) changedCells.add(sheet, cell);
    const staleNodes: FormulaNode[] = [];
    let candidateNodes = this.#nodes;
    let previousStaleCount: number;
    do {
      previousStaleCount = staleNodes.length;
      const freshNodes: FormulaNode[] = [];
      await forEachYielding(candidateNodes, (node) => {
        const isStale = node.references.some((reference) => changedCells.overlaps(reference));
        (isStale ? staleNodes : freshNodes).push(node);
        if (!isStale) return;
        for (const cell of listResultCells(node.formula)) changedCells.add(node.sheet, cell);
      });
      // Alternating the direction follows a chain up or down a column in one pass.
      candidateNodes = freshNodes.reverse();
    } while (staleNodes.length > previousStaleCount);
    return staleNodes;
  }
}
