import type { Pdf } from '../../apps/mobile/src/services/pdf';

export const browserPdf: Pdf = {};
