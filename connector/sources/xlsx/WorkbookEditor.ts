import { forEachYielding } from '../files/forEachYielding';
import { type CellAddress, containsCell } from './cellRange';
import { removeResult, replaceContent, replaceFormula } from './cellXml';
import { FormulaDependencies, listResultCells } from './FormulaDependencies';
import { packParts } from './packParts';
import { getFormulaText, parseSheet, type SheetRow } from './parseSheet';
import type { Sheet, Workbook } from './readWorkbook';
import { rereadSheet } from './rereadSheet';
import type { SheetRange } from './resolveReferences';
import { listChunkBytes, type SheetChunks, splitSheetPart } from './sheetChunks';
import { SheetXml } from './SheetXml';
import { getPart, getRelationshipsPath, type Parts, readRelationships } from './workbookParts';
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

/** A workbook with the text that it was read from. */
export interface WorkbookFile {
  workbook: Workbook;
  parts: Parts;
  /** By path, the worksheet parts that a save has split. They supersede those in `parts`. */
  sheetChunks: Map<string, SheetChunks>;
}

/** Changes cells in the parts of a workbook and keeps its formulas consistent with them. */
export class WorkbookEditor {
  readonly workbook: Workbook;
  readonly dependencies: FormulaDependencies;
  readonly #parts: Parts;
  readonly #sheetChunks: Map<string, SheetChunks>;
  readonly #openSheets = new Map<Sheet, SheetXml>();
  #hasRemovedFormula = false;

  private constructor(file: WorkbookFile, dependencies: FormulaDependencies) {
    this.workbook = file.workbook;
    this.dependencies = dependencies;
    this.#parts = { ...file.parts };
    this.#sheetChunks = new Map(file.sheetChunks);
  }

  static async open(file: WorkbookFile): Promise<WorkbookEditor> {
    return new WorkbookEditor(file, await FormulaDependencies.build(file.workbook));
  }

  async getSheetXml(sheet: Sheet): Promise<SheetXml> {
    const sheetXml =
      this.#openSheets.get(sheet) ??
      new SheetXml(
        this.#sheetChunks.get(sheet.path) ??
          (await splitSheetPart(getPart(this.#parts, sheet.path))),
      );
    this.#openSheets.set(sheet, sheetXml);
    return sheetXml;
  }

  /** A row with the edits so far. */
  async readRow(sheet: Sheet, rowNumber: number) {
    const rowBytes = Buffer.from((await this.getSheetXml(sheet)).getRow(rowNumber));
    const { rows, formulas } = await parseSheet(rowBytes, this.workbook, sheet.sharedFormulas);
    const row: SheetRow = rows[0] ?? { rowNumber, cells: [], styleIndexes: [] };
    return { row, formulas };
  }

  editPart(path: string, edit: (xml: string) => string): void {
    this.#parts[path] = Buffer.from(edit(decodeXml(getPart(this.#parts, path))));
  }

  /** Removes the stored results of the formulas that depend on `cells`. */
  async invalidateDependents(changedSheet: Sheet, cells: CellAddress[]): Promise<void> {
    const staleNodes = await this.dependencies.findStaleFormulas(changedSheet, cells);
    for (const sheet of new Set(staleNodes.map((node) => node.sheet))) {
      const sheetXml = await this.getSheetXml(sheet);
      const staleCells = staleNodes.flatMap(({ sheet: formulaSheet, formula }) => {
        const mayHaveResult = formula.hasResult || sheetXml.isRowEdited(formula.rowNumber);
        return formulaSheet === sheet && mayHaveResult ? listResultCells(formula) : [];
      });
      await forEachYielding(staleCells, (cell) => sheetXml.editCell(cell, removeResult));
    }
  }

  /** Empties `cells`, which fill `range`. No other cell moves, so every reference stays right. */
  async clearCells(sheet: Sheet, range: SheetRange, cells: CellAddress[]): Promise<void> {
    const sheetXml = await this.getSheetXml(sheet);
    if (this.dependencies.removeFormulas(range)) this.#hasRemovedFormula = true;
    // Cells that share the text of a removed formula need it for themselves.
    await forEachYielding(sheet.formulas, (formula) => {
      if (!formula.sharedFormula || !containsCell(range, formula.sharedFormula)) return;
      sheetXml.editCell(formula, (cellXml) => replaceFormula(cellXml, getFormulaText(formula)));
    });
    for (const cell of cells) sheetXml.editCell(cell, (cellXml) => replaceContent(cellXml));
    sheetXml.removeHyperlinks(range);
    await this.invalidateDependents(sheet, cells);
  }

  /** The zip archive, and what reading it would return. An unchanged Sheet keeps its identity. */
  async serialize(): Promise<{ bytes: Buffer; file: WorkbookFile }> {
    // References that a formula computes, as INDIRECT does, are not tracked.
    if (this.workbook.sheets.some(({ formulas }) => formulas.length > 0)) {
      this.editPart(this.workbook.path, requestCalculationOnLoad);
    }
    if (this.#hasRemovedFormula) this.#removeCalculationChain();
    const sheets: Sheet[] = [];
    for (const sheet of this.workbook.sheets) sheets.push(await this.#serializeSheet(sheet));
    const relationships = await readRelationships(this.#parts, this.workbook.path);
    const workbook = { ...this.workbook, relationships, sheets };
    const chunksByPath = new Map<string, Uint8Array[]>(
      Object.entries(this.#parts).map(([path, part]) => [path, [part]]),
    );
    for (const [path, chunks] of this.#sheetChunks) chunksByPath.set(path, listChunkBytes(chunks));
    const file = { workbook, parts: this.#parts, sheetChunks: this.#sheetChunks };
    return { bytes: await packParts(chunksByPath), file };
  }

  async #serializeSheet(sheet: Sheet): Promise<Sheet> {
    const { changes, whole } = this.#openSheets.get(sheet)?.serialize() ?? {};
    if (!whole || !changes?.rowChunks.size) return sheet;
    this.#sheetChunks.set(sheet.path, whole);
    return rereadSheet(this.workbook, sheet, changes, this.#parts);
  }

  /** Excel reports a chain that lists a cell without a formula as damage, and rebuilds a missing one. */
  #removeCalculationChain(): void {
    const chain = this.workbook.relationships.find(({ type }) => type === 'calcChain');
    if (!chain) return;
    delete this.#parts[chain.path];
    this.editPart(getRelationshipsPath(this.workbook.path), (xml) =>
      removeElements(xml, 'Relationship', 'Id', chain.id),
    );
    this.editPart('[Content_Types].xml', (xml) =>
      removeElements(xml, 'Override', 'PartName', `/${chain.path}`),
    );
  }
}
