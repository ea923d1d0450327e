import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createTemporaryDirectory } from './temporaryFiles';
import type { DocumentSharer } from './types';

export const documentSharer: DocumentSharer = {
  async sharePdf({ html, fileName, pageWidth, pageHeight, margin }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const printed = await printToFileAsync({ html, width: pageWidth, height: pageHeight, margins });
    const file = new File(createTemporaryDirectory(), fileName);
    await new File(printed.uri).move(file, { overwrite: true });
    // The receiving app may read the file after this resolves, so it stays until the next launch.
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
