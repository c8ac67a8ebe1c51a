import type { Pdf } from '../../apps/mobile/src/services/pdf';

export function createFakePdf(): Pdf {
  return {};
}
