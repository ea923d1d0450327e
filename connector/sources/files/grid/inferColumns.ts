import type { ColumnSchema, SourceOptions, TableSchema } from '../../Source';
import type { ColumnFormat } from './ColumnFormat';
import type { Grid } from './Grid';
import type { GridColumn } from './GridTable';
import { type GridDataType, inferDataType } from './inferDataType';
import { type ColumnProfile, profileColumn } from './profileColumn';
import { resolveDateSpelling, resolveNumberSpelling } from './resolveSpelling';
import type { RowBlock } from './rowBlocks';

export interface NamedPosition {
  name: string;
  position: number;
}

export interface InferenceContext {
  grid: Grid;
  options: SourceOptions;
  previousSchema: TableSchema | undefined;
}

interface TypedColumn extends NamedPosition {
  profile: ColumnProfile;
  dataType: GridDataType;
}

function createFormat(
  context: InferenceContext,
  column: TypedColumn,
  columns: TypedColumn[],
): ColumnFormat {
  const { name, position, profile, dataType } = column;
  const { number, date, bool, code, text } = profile.counts;
  if (dataType === 'string') {
    return { name, dataType, isNative: profile.nativeCount * 2 > number + code + text };
  }
  const hasTextSpelling = profile.nativeCount === 0 && number + date + bool > 0;
  const isNative = context.grid.hasNativeTypes && !hasTextSpelling;
  if (dataType === 'bool') {
    return { name, dataType, isNative, example: profile.booleanExample ?? 'TRUE' };
  }
  const typedColumns = columns.filter((other) => other.dataType !== 'string');
  const tableProfiles = typedColumns.map((other) => other.profile);
  const spellingContext = { ...context, position, profile, tableProfiles };
  if (dataType === 'date' || dataType === 'datetime') {
    return { name, dataType, isNative, ...resolveDateSpelling(spellingContext) };
  }
  return { name, dataType, isNative, ...resolveNumberSpelling(spellingContext) };
}

function createSchema({ name, dataType, profile }: TypedColumn, rowCount: number): ColumnSchema {
  return {
    name,
    dataType,
    isNullable: true,
    hasDefault: false,
    isGenerated: profile.formulaCount * 2 > rowCount,
    ...(dataType === 'datetime' && { hasOffset: profile.hasOffset }),
  };
}

/** Infers the type and spelling of each column from all rows of `blocks`. */
export async function inferColumns(
  context: InferenceContext,
  namedPositions: NamedPosition[],
  blocks: RowBlock[],
  firstDataRowNumber: number,
): Promise<{ columns: GridColumn[]; schemas: ColumnSchema[] }> {
  const { grid, previousSchema } = context;
  const rowCount = blocks.reduce((count, block) => count + block.rows.length, 0);
  const typedColumns: TypedColumn[] = [];
  const restartColumns: TypedColumn[] = [];
  for (const { name, position } of namedPositions) {
    const profile = await profileColumn(blocks, position);
    const formattedType = grid.getFormattedType?.(firstDataRowNumber, position);
    const evidence = { name, profile, formattedType, hasNativeTypes: grid.hasNativeTypes };
    const previousType = previousSchema?.columns.find((column) => column.name === name)?.dataType;
    const dataType = inferDataType({ ...evidence, previousType });
    typedColumns.push({ name, position, profile, dataType });
    restartColumns.push({ name, position, profile, dataType: inferDataType(evidence) });
  }
  // An ambiguity that a retained type hides would otherwise surface at the next restart.
  for (const column of restartColumns) createFormat(context, column, restartColumns);
  return {
    columns: typedColumns.map((column) => ({
      position: column.position,
      format: createFormat(context, column, typedColumns),
    })),
    schemas: typedColumns.map((column) => createSchema(column, rowCount)),
  };
}
