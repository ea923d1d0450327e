import { captureText } from './capture';
import { commonText, valueText } from './common';
import { errorText } from './errors';
import { lockText } from './lock';
import { pdfText } from './pdf';
import { settingsText } from './settings';

/** Everything that the app's users read. */
export const text = {
  capture: captureText,
  common: commonText,
  errors: errorText,
  lock: lockText,
  pdf: pdfText,
  settings: settingsText,
  values: valueText,
};
