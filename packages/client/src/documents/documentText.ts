import {
  formatCalendarDate,
  getDocumentExpiry,
  type CalendarDate,
  type DocumentStatus,
  type DocumentType,
} from '@downroute/aviation';
import type { DocumentRecord } from './hooks';

export const DOCUMENT_SECTION_TITLES: Record<DocumentStatus, string> = {
  expired: 'Expired',
  due: 'Due within 90 days',
  valid: 'Valid',
};

export const DOCUMENT_TITLE_EXAMPLES: Record<DocumentType, string> = {
  licence: 'e.g. ATPL(A)',
  medical: 'e.g. Class 1 medical',
  passport: 'e.g. Second passport',
  rating: 'e.g. A320 type rating',
  other: 'e.g. US crew visa',
};

/** "MED-42 · Until 2 Mar 2026"; empty without a number and an expiry date. */
export function formatDocumentDetail({ number, expiryDate }: DocumentRecord): string {
  return [number, expiryDate && `Until ${formatCalendarDate(expiryDate)}`].filter(Boolean).join(' · ');
}

/** `expiryDate` is empty until the pilot chooses one. */
export function formatExpiryHint(expiryDate: CalendarDate, today: CalendarDate): string {
  const expiryText = expiryDate && `${getDocumentExpiry(expiryDate, today).text}. `;
  return `${expiryText}Reminders come 90, 30 and 7 days before.`;
}
