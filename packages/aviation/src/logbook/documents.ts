import { createUtcTime, DAY_MS, type CalendarDate } from '../time';

export const DOCUMENT_TYPES = ['licence', 'medical', 'passport', 'rating', 'other'] as const;

export type DocumentType = (typeof DOCUMENT_TYPES)[number];
export type DocumentStatus = 'expired' | 'due' | 'valid';

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, string> = {
  licence: 'Licence',
  medical: 'Medical',
  passport: 'Passport',
  rating: 'Rating',
  other: 'Other',
};

export const DOCUMENT_STATUS_LABELS: Record<DocumentStatus, string> = {
  expired: 'Expired',
  due: 'Due',
  valid: 'Valid',
};

const DUE_DAY_COUNT = 90;
const DAYS_PER_MONTH = 365.25 / 12;

export interface DocumentExpiry {
  status: DocumentStatus;
  /** 0 on the last valid day, negative afterwards, and Infinity without an expiry date. */
  remainingDays: number;
  /** "Expires in 20 days" */
  text: string;
}

export function getDocumentName({ type, title }: { type: DocumentType; title: string }): string {
  return title || (type === 'other' ? 'Document' : DOCUMENT_TYPE_LABELS[type]);
}

function formatDayCount(dayCount: number): string {
  if (dayCount <= DUE_DAY_COUNT) return `${dayCount} days`;
  const monthCount = Math.max(3, Math.floor(dayCount / DAYS_PER_MONTH));
  return monthCount < 24 ? `${monthCount} months` : `${Math.floor(monthCount / 12)} years`;
}

function formatRemainingDays(dayCount: number): string {
  if (dayCount === 0) return 'Expires today';
  if (dayCount === 1) return 'Expires tomorrow';
  if (dayCount === -1) return 'Expired yesterday';
  return dayCount > 0 ? `Expires in ${formatDayCount(dayCount)}` : `Expired ${formatDayCount(-dayCount)} ago`;
}

/** A document is valid through its expiry date, and due from 90 days before it. */
export function getDocumentExpiry(expiryDate: CalendarDate | null, today: CalendarDate): DocumentExpiry {
  if (expiryDate === null) return { status: 'valid', remainingDays: Infinity, text: 'No expiry date' };
  const remainingDays = (createUtcTime(expiryDate).getTime() - createUtcTime(today).getTime()) / DAY_MS;
  const unexpiredStatus = remainingDays <= DUE_DAY_COUNT ? 'due' : 'valid';
  return {
    status: remainingDays < 0 ? 'expired' : unexpiredStatus,
    remainingDays,
    text: formatRemainingDays(remainingDays),
  };
}
