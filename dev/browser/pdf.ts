import type { Pdf } from '../../apps/mobile/src/services/pdf';

/** Opens the document in a new tab, from which the browser can print it. */
export const browserPdf: Pdf = {
  sharePdf(html) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    return Promise.resolve();
  },
  removeFiles: () => undefined,
};
