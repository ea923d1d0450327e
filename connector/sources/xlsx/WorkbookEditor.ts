import { forEachYielding } from '../files/forEachYielding';
import type { CellAddress } from './cellRange';
import { removeResult, replaceContent, replaceFormula } from './cellXml';
import { FormulaDependencies, listResultCells } from './FormulaDependencies';
import { getFormulaText } from './parseSheet';
import type { Sheet, Workbook } from './readWorkbook';
import type { SheetRange } from './resolveReferences';
import { SheetXml } from './SheetXml';
import { getPart, getRelationshipsPath, packParts, type Parts, unpackParts } from './workbookParts';
import { decodeXml } from './xml';
import { createElementPattern, getAttribute, getPrefix, setAttribute } from './xmlText';

/** The elements that precede `calcPr` in a workbook part, from `sheets` on. */
const CALCULATION_PREDECESSOR_PATTERN =
  /^[^]*<\/(?:\w+:)?(?:sheets|functionGroups|externalReferences|definedNames)>(?:\s*<(?:\w+:)?definedNames\s*\/>)?/;

function requestCalculationOnLoad(workbookXml: string): string {
  const pattern = createElementPattern('calcPr');
  if (workbookXml.search(pattern) !== -1) {
    return workbookXml.replace(pattern, (xml) => setAttribute(xml, 'fullCalcOnLoad', '1'));
  }
  const prefix = getPrefix(createElementPattern('sheets').exec(workbookXml)?.[0] ?? '');
  const calculationXml = `<${prefix}calcPr fullCalcOnLoad="1"/>`;
  return workbookXml.replace(CALCULATION_PREDECESSOR_PATTERN, (xml) => xml + calculationXml);
}

function removeElements(xml: string, localName: string, attribute: string, value: string): string {
  return xml.replace(createElementPattern(localName), (elementXml) =>
    getAttribute(elementXml, attribute) === value ? '' : elementXml,
  );
}

/** Changes cells in the parts of a workbook and keeps its formulas consistent with them. */
export class WorkbookEditor {
  readonly dependencies: FormulaDependencies;
  readonly #workbook: Workbook;
  readonly #parts: Parts;
  readonly #editedSheets = new Map<Sheet, SheetXml>();
  #hasRemovedFormula = false;

  private constructor(workbook: Workbook, parts: Parts, dependencies: FormulaDependencies) {
    this.#workbook = workbook;
    this.#parts = parts;
    this.dependencies = dependencies;
  }

  static async open(workbook: Workbook, bytes: Buffer): Promise<WorkbookEditor> {
    const parts = await unpackParts(bytes);
    return new WorkbookEditor(workbook, parts, await FormulaDependencies.build(workbook));
  }

  async getSheetXml(sheet: Sheet): Promise<SheetXml> {
    const sheetXml =
      this.#editedSheets.get(sheet) ??
      (await SheetXml.split(decodeXml(getPart(this.#parts, sheet.path))));
    this.#editedSheets.set(sheet, sheetXml);
    return sheetXml;
  }

  editPart(path: string, edit: (xml: string) => string): void {
    this.#parts[path] = Buffer.from(edit(decodeXml(getPart(this.#parts, path))));
  }

  /** Removes the stored results of the formulas that depend on `cells`. */
  async invalidateDependents(changedSheet: Sheet, cells: CellAddress[]): Promise<void> {
    const staleNodes = await this.dependencies.takeStaleFormulas(changedSheet, cells);
    for (const sheet of new Set(staleNodes.map((node) => node.sheet))) {
      const sheetXml = await this.getSheetXml(sheet);
      const staleCells = staleNodes.flatMap((node) =>
        node.sheet === sheet ? listResultCells(node.formula) : [],
      );
      await forEachYielding(staleCells, (cell) => sheetXml.editCell(cell, removeResult));
    }
  }

  /** Empties `cells`, which fill `range`. No other cell moves, so every reference stays right. */
  async clearCells(range: SheetRange, cells: CellAddress[]): Promise<void> {
    const { sheet } = range;
    const sheetXml = await this.getSheetXml(sheet);
    const removedFormulas = this.dependencies.removeFormulas(range);
    this.#hasRemovedFormula ||= removedFormulas.length > 0;
    // Cells that share the text of a removed formula need it for themselves.
    await forEachYielding(sheet.formulas, (formula) => {
      if (!formula.sharedFormula || !removedFormulas.includes(formula.sharedFormula)) return;
      sheetXml.editCell(formula, (cellXml) => replaceFormula(cellXml, getFormulaText(formula)));
    });
    for (const cell of cells) sheetXml.editCell(cell, (cellXml) => replaceContent(cellXml));
    sheetXml.removeHyperlinks(range);
    await this.invalidateDependents(sheet, cells);
  }

  serialize(): Promise<Uint8Array> {
    for (const [sheet, sheetXml] of this.#editedSheets) {
      this.#parts[sheet.path] = Buffer.from(sheetXml.serialize());
    }
    // References that a formula computes, as INDIRECT does, are not tracked.
    if (this.#workbook.sheets.some(({ formulas }) => formulas.length > 0)) {
      this.editPart(this.#workbook.path, requestCalculationOnLoad);
    }
    if (this.#hasRemovedFormula) this.#removeCalculationChain();
    return packParts(this.#parts);
  }

  /** Excel reports a chain that lists a cell without a formula as damage, and rebuilds a missing one. */
  #removeCalculationChain(): void {
    const chain = this.#workbook.relationships.find(({ type }) => type === 'calcChain');
    if (!chain) return;
    delete this.#parts[chain.path];
    this.editPart(getRelationshipsPath(this.#workbook.path), (xml) =>
      removeElements(xml, 'Relationship', 'Id', chain.id),
    );
    this.editPart('[Content_Types].xml', (xml) =>
      removeElements(xml, 'Override', 'PartName', `/${chain.path}`),
    );
  }
}
