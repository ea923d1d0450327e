import { captureText } from './capture';
import { commonText, valueText } from './common';
import { conflictsText } from './conflicts';
import { connectionsText } from './connections';
import { editorText } from './editor';
import { errorText } from './errors';
import { formsText } from './forms';
import { lockText } from './lock';
import { pairText } from './pair';
import { pdfText } from './pdf';
import { recordsText } from './records';
import { settingsText } from './settings';
import { syncText } from './sync';

/** Everything that the app's users read. */
export const text = {
  capture: captureText,
  common: commonText,
  conflicts: conflictsText,
  connections: connectionsText,
  editor: editorText,
  errors: errorText,
  forms: formsText,
  lock: lockText,
  pair: pairText,
  pdf: pdfText,
  records: recordsText,
  settings: settingsText,
  sync: syncText,
  values: valueText,
};
