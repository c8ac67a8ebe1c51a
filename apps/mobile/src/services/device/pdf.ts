import type { Pdf } from '../pdf';

export const devicePdf: Pdf = {};
