import { PRINT_PAGE } from '@downroute/aviation';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Pdf } from '../pdf';

const getExportDirectory = (): Directory => new Directory(Paths.cache, 'exports');

export const devicePdf: Pdf = {
  async sharePdf(html, fileName) {
    const { width, height, margin } = PRINT_PAGE;
    // iOS takes its margins from this option, and Android from the document's @page rule.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins });
    const directory = getExportDirectory();
    directory.create({ idempotent: true });
    // The file stays after sharing, because an Android app may read it after `shareAsync` resolves.
    const file = new File(directory, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  removeFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
