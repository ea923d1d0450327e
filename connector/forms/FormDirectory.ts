import { mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getErrorMessage } from '../state/errors';
import { formatJson, readJsonFile } from '../state/jsonFiles';
import { OWNER_ONLY_DIRECTORY_MODE, OWNER_ONLY_FILE_MODE } from '../state/ownerOnlyFiles';
import {
  FORM_FORMAT_VERSION,
  parseDesign,
  type ParsedDesign,
  type StoredDesign,
} from './formDesign';
import { FORM_JSON_SCHEMA_FILE_NAME } from './formJsonSchema';

/** Leaves out the hidden lock and backup files that editors create. */
const FORM_FILE_PATTERN = /^[^.~].*\.json$/i;

export interface FormFile extends ParsedDesign {
  fileName: string;
}

/** The `forms` directory: one file a design, which the administrator may edit in place. */
export class FormDirectory {
  readonly path: string;

  constructor(dataDirectory: string) {
    this.path = join(dataDirectory, 'forms');
  }

  listFileNames(): string[] {
    mkdirSync(this.path, { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });
    return readdirSync(this.path)
      .filter((fileName) => FORM_FILE_PATTERN.test(fileName))
      .sort();
  }

  /** Changes when a file is added, removed or written. */
  getFingerprint(): string {
    const entries = this.listFileNames().map((fileName) => {
      const stats = statSync(join(this.path, fileName), { throwIfNoEntry: false });
      return [fileName, stats?.size, stats?.ctimeMs];
    });
    return JSON.stringify(entries);
  }

  readFiles(): FormFile[] {
    return this.listFileNames().map((fileName) => {
      try {
        return { fileName, ...parseDesign(readJsonFile(join(this.path, fileName))) };
      } catch (error) {
        return { fileName, issues: [{ path: '', message: getErrorMessage(error) }] };
      }
    });
  }

  /** Not synced to disk: the state database holds the durable copy of a published design. */
  writeFile(fileName: string, design: StoredDesign): void {
    const header = {
      $schema: `../${FORM_JSON_SCHEMA_FILE_NAME}`,
      formatVersion: FORM_FORMAT_VERSION,
    };
    const content = formatJson({ ...header, ...design });
    writeFileSync(join(this.path, fileName), content, { mode: OWNER_ONLY_FILE_MODE });
  }

  removeFile(fileName: string): void {
    rmSync(join(this.path, fileName), { force: true });
  }
}
