import { colors } from './colors';

export const dutyTypeColors = {
  flight: colors.accent,
  standby: colors.gold,
  reserve: colors.gold,
  training: colors.violet,
  off: colors.textSecondary,
  annual_leave: colors.success,
  sick_leave: colors.night,
} as const;

/** Colors of a rest period, an FDP or a note by how much attention it needs. */
export const dutyToneColors = {
  neutral: colors.textSoft,
  good: colors.success,
  warning: colors.gold,
  danger: colors.danger,
} as const;
