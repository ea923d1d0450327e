import { forEachYielding } from '../files/forEachYielding';
import { type CellAddress, type CellRange, containsCell } from './cellRange';
import { type Formula, getFormulaText } from './parseSheet';
import type { Sheet, Workbook } from './readWorkbook';
import { resolveReferences, type SheetRange } from './resolveReferences';

export interface FormulaNode {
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
  readonly #columnsBySheet = new Map<Sheet, Map<number, ChangedColumn>>();

  add(sheet: Sheet, { rowNumber, position }: CellAddress): void {
    const columns = this.#columnsBySheet.get(sheet) ?? new Map<number, ChangedColumn>();
    const column = columns.get(position) ?? { rowNumbers: new Set(), top: rowNumber, bottom: 0 };
    column.rowNumbers.add(rowNumber);
    column.top = Math.min(column.top, rowNumber);
    column.bottom = Math.max(column.bottom, rowNumber);
    this.#columnsBySheet.set(sheet, columns.set(position, column));
  }

  overlaps({ sheet, top, bottom, left, right }: SheetRange): boolean {
    for (const [position, column] of this.#columnsBySheet.get(sheet) ?? []) {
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

/** Tracks which formulas of a workbook read the cells that one draft changes. */
export class FormulaDependencies {
  readonly #nodes: Set<FormulaNode>;
  /** Formulas whose stored result is still right. */
  #freshNodes: FormulaNode[];

  private constructor(nodes: FormulaNode[]) {
    this.#nodes = new Set(nodes);
    this.#freshNodes = nodes;
  }

  static async build(workbook: Workbook): Promise<FormulaDependencies> {
    const nodes: FormulaNode[] = [];
    for (const sheet of workbook.sheets) {
      await forEachYielding(sheet.formulas, (formula) => {
        const origin = { workbook, sheet, rowNumber: formula.rowNumber };
        nodes.push({
          sheet,
          formula,
          references: resolveReferences(getFormulaText(formula), origin),
        });
      });
    }
    return new FormulaDependencies(nodes);
  }

  /** A formula outside `range` that names one cell inside it, and would be wrong without it. */
  findDirectReader(range: SheetRange): FormulaNode | undefined {
    const isInside = (sheet: Sheet, address: CellAddress) =>
      sheet === range.sheet && containsCell(range, address);
    const isCellInside = (reference: SheetRange) =>
      isSingleCell(reference) &&
      isInside(reference.sheet, { rowNumber: reference.top, position: reference.left });
    return [...this.#nodes].find(
      ({ sheet, formula, references }) =>
        !isInside(sheet, formula) && references.some(isCellInside),
    );
  }

  /** Forgets the formulas in `range`, and returns them. */
  removeFormulas(range: SheetRange): Formula[] {
    const nodes = [...this.#nodes].filter(
      ({ sheet, formula }) => sheet === range.sheet && containsCell(range, formula),
    );
    for (const node of nodes) this.#nodes.delete(node);
    this.#freshNodes = this.#freshNodes.filter((node) => this.#nodes.has(node));
    return nodes.map(({ formula }) => formula);
  }

  /** The formulas that become stale when `cells` change, directly or through other formulas. */
  async takeStaleFormulas(sheet: Sheet, cells: CellAddress[]): Promise<FormulaNode[]> {
    const changedCells = new ChangedCells();
    for (const cell of cells) changedCells.add(sheet, cell);
    const staleNodes: FormulaNode[] = [];
    let previousStaleCount: number;
    do {
      previousStaleCount = staleNodes.length;
      const freshNodes: FormulaNode[] = [];
      await forEachYielding(this.#freshNodes, (node) => {
        const isStale = node.references.some((reference) => changedCells.overlaps(reference));
        (isStale ? staleNodes : freshNodes).push(node);
        if (!isStale) return;
        for (const cell of listResultCells(node.formula)) changedCells.add(node.sheet, cell);
      });
      // Alternating the direction follows a chain up or down a column in one pass.
      this.#freshNodes = freshNodes.reverse();
    } while (staleNodes.length > previousStaleCount);
    return staleNodes;
  }
}
