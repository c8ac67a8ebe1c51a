import type { NotamCategory, NotamSeverity } from '../language';

/** In the order of the category filter. */
export const NOTAM_CATEGORY_LABELS: Record<NotamCategory, string> = {
  aerodrome: 'Aerodrome',
  runway: 'Runway',
  taxiway: 'Taxiway',
  apron: 'Apron',
  lighting: 'Lighting',
  navigation: 'Navaids',
  procedure: 'Procedures',
  communication: 'Radio',
  service: 'Services',
  obstacle: 'Obstacles',
  airspace: 'Airspace',
  administrative: 'Admin',
  other: 'Other',
};

export const NOTAM_SEVERITY_LABELS: Record<NotamSeverity, string> = {
  critical: 'Critical',
  caution: 'Caution',
  information: 'Info',
};

/** "1 NOTAM" or "12 NOTAMs" */
export function formatNotamCount(count: number): string {
  return count === 1 ? '1 NOTAM' : `${count} NOTAMs`;
}
