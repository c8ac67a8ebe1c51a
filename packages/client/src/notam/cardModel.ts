import {
  type DecodedNotam,
  describeBraking,
  describeNotamStatus,
  describeSurface,
  formatUtcDayMonth,
  mayBeInForce,
  NOTAM_CATEGORY_LABELS,
  NOTAM_SEVERITY_LABELS,
  type NotamSeverity,
  type NotamStatus,
  rateSurface,
  type RunwayCondition,
  type SurfaceRating,
  type WeekStripDay,
} from '@downroute/aviation';

/** A key of the theme's `colors`. */
type ColorName = 'accent' | 'danger' | 'gold' | 'success' | 'text' | 'textSecondary' | 'textSoft';

export interface NotamHeadingModel {
  status: NotamStatus;
  statusLabel: string;
  statusColor: ColorName;
  severityLabel: string;
  severityColor: ColorName;
  categoryLabel: string;
  summaryColor: ColorName;
  /** A long summary is set smaller, so that it does not fill the card. */
  summaryVariant: 'subheading' | 'strong';
  /** The notice is critical and is, or may be, in force. */
  isHighlighted: boolean;
  /** A replacement or cancellation has ended the notice. */
  isSuperseded: boolean;
}

export interface RunwayThirdModel {
  /** The condition code, or a dash when none is reported. */
  code: string;
  surface: string;
  braking?: string;
  color: ColorName;
  accessibilityLabel: string;
}

const SEVERITY_COLORS: Record<NotamSeverity, ColorName> = {
  critical: 'danger',
  caution: 'gold',
  information: 'textSecondary',
};
const STATUS_COLORS: Record<NotamStatus, ColorName> = {
  active: 'accent',
  upcoming: 'textSoft',
  inactive: 'textSoft',
  expired: 'textSecondary',
  unknown: 'gold',
};
const RATING_COLORS: Record<SurfaceRating, ColorName> = {
  good: 'success',
  medium: 'gold',
  poor: 'danger',
  unrated: 'textSecondary',
};
const MAX_SUBHEADING_LENGTH = 90;
const THIRD_NAMES = ['First third', 'Middle third', 'Last third'];

export function createNotamHeading(notam: DecodedNotam, at: Date): NotamHeadingModel {
  const { status, label } = describeNotamStatus(notam, at);
  const isExpired = status === 'expired';
  return {
    status,
    statusLabel: label,
    statusColor: STATUS_COLORS[status],
    severityLabel: NOTAM_SEVERITY_LABELS[notam.severity],
    severityColor: isExpired ? 'textSecondary' : SEVERITY_COLORS[notam.severity],
    categoryLabel: NOTAM_CATEGORY_LABELS[notam.category],
    summaryColor: isExpired ? 'textSecondary' : 'text',
    summaryVariant: notam.summary.length > MAX_SUBHEADING_LENGTH ? 'strong' : 'subheading',
    isHighlighted: notam.severity === 'critical' && mayBeInForce(status),
    isSuperseded: isExpired && notam.supersededBy !== undefined,
  };
}

/** Returns three thirds in the direction of the designator, or one item for a report on the whole runway. */
export function listRunwayThirds({ thirds, isReportedByThird }: RunwayCondition): RunwayThirdModel[] {
  return (isReportedByThird ? thirds : thirds.slice(0, 1)).map((third, index) => {
    const name = isReportedByThird ? THIRD_NAMES[index] : 'Whole runway';
    const code = third.conditionCode === undefined ? undefined : `code ${third.conditionCode}`;
    const surface = describeSurface(third);
    const braking = describeBraking(third);
    return {
      code: String(third.conditionCode ?? '–'),
      surface: surface.replace(/ (mm|in)\)/g, '\u00a0$1)'),
      braking,
      color: RATING_COLORS[rateSurface(third)],
      accessibilityLabel: `${name}: ${[code, surface, braking].filter(Boolean).join(', ')}`,
    };
  });
}

/** "Mon 3 May: 06:00–18:00Z" */
export function describeScheduleDay({ weekday, date, periods }: WeekStripDay): string {
  const times = periods.map(({ label }) => `${label}Z`).join(', ');
  return `${weekday} ${formatUtcDayMonth(date)}: ${times || 'not in force'}`;
}
