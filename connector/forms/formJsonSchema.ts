import { join } from 'node:path';

import { z } from 'zod';

import { formatJson } from '../state/jsonFiles';
import { writeOwnerOnlyFile } from '../state/ownerOnlyFiles';
import { formFileSchema } from './formDesign';

export const FORM_JSON_SCHEMA_FILE_NAME = 'form.schema.json';

/** The JSON Schema of a form file, for completion and checks in editors. */
export function createFormJsonSchema(): object {
  return z.toJSONSchema(formFileSchema.meta({ title: 'Rowpad form design' }), {
    io: 'input',
    target: 'draft-7',
    // Import refuses unknown properties, so an editor should mark them too.
    override: ({ jsonSchema }) => {
      if (jsonSchema.properties) jsonSchema.additionalProperties = false;
    },
  });
}

export function writeFormJsonSchema(dataDirectory: string): void {
  const path = join(dataDirectory, FORM_JSON_SCHEMA_FILE_NAME);
  writeOwnerOnlyFile(path, formatJson(createFormJsonSchema()));
}
