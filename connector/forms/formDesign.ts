import { isDeepStrictEqual } from 'node:util';

import type { DesignIssue } from '@rowpad/protocol/design/DesignIssue';
import { controlSchema, formDefinitionSchema } from '@rowpad/protocol/form';
import { MAX_CONTROL_COUNT } from '@rowpad/protocol/limits';
import { z } from 'zod';

import { formatPropertyPath } from '../state/jsonFiles';

export const FORM_FORMAT_VERSION = 1;

/** A design may leave `dataType` to the column, so it has no default here. */
const controlDesignSchema = controlSchema.extend({
  dataType: controlSchema.shape.dataType
    .unwrap()
    .optional()
    .describe("Defaults to the column's type."),
});

export const storedDesignSchema = formDefinitionSchema.extend({
  controls: z.array(controlDesignSchema).max(MAX_CONTROL_COUNT),
});

export const formFileSchema = storedDesignSchema.extend({
  $schema: z.string().optional(),
  formatVersion: z
    .literal(FORM_FORMAT_VERSION, `this release reads only format version ${FORM_FORMAT_VERSION}`)
    .optional(),
  connectionId: z.string().optional().describe('Ignored: each device assigns its own.'),
});

export type ControlDesign = z.infer<typeof controlDesignSchema>;
/** A design as the administrator wrote it, before the source's schema completes it. */
export type StoredDesign = z.infer<typeof storedDesignSchema>;

export interface ParsedDesign {
  /** Undefined if the input does not have the shape of a design. */
  design?: StoredDesign;
  issues: DesignIssue[];
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Null means absent. Returns a copy without null and undefined properties. */
function removeAbsentProperties(input: unknown): unknown {
  return JSON.parse(JSON.stringify(input ?? {}, (_key, value: unknown) => value ?? undefined));
}

/** The properties of `input` that parsing left out of `output`. */
function findUnknownProperties(
  input: unknown,
  output: unknown,
  path: PropertyKey[],
): DesignIssue[] {
  if (!isObject(input) || !isObject(output)) return [];
  return Object.entries(input).flatMap(([key, value]) => {
    const keyPath = [...path, Array.isArray(input) ? Number(key) : key];
    return Object.hasOwn(output, key)
      ? findUnknownProperties(value, output[key], keyPath)
      : [{ path: formatPropertyPath(keyPath), message: `unknown property "${key}"` }];
  });
}

export function parseDesign(input: unknown): ParsedDesign {
  const content = removeAbsentProperties(input);
  const result = formFileSchema.safeParse(content, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const { issues } = result.error;
    return {
      issues: issues.map(({ path, message }) => ({ path: formatPropertyPath(path), message })),
    };
  }
  return {
    design: storedDesignSchema.parse(result.data),
    issues: findUnknownProperties(content, result.data, []),
  };
}

export function isSameDesign(first: StoredDesign, second: StoredDesign): boolean {
  return isDeepStrictEqual({ ...first, version: 0 }, { ...second, version: 0 });
}
