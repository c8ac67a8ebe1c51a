import type { NotamSeverity, NotamStatus } from '@downroute/aviation';
import { colors } from '@downroute/theme';

import type { IconName } from '../ui';

interface Appearance {
  color: string;
  icon: IconName;
}

export const SEVERITY_APPEARANCES: Record<NotamSeverity, Appearance> = {
  critical: { color: colors.danger, icon: 'alert-circle' },
  caution: { color: colors.gold, icon: 'warning' },
  information: { color: colors.textSecondary, icon: 'information-circle' },
};

export const STATUS_APPEARANCES: Record<NotamStatus, Appearance> = {
  active: { color: colors.accent, icon: 'radio-button-on' },
  upcoming: { color: colors.textSoft, icon: 'time-outline' },
  inactive: { color: colors.textSoft, icon: 'pause-circle-outline' },
  expired: { color: colors.textSecondary, icon: 'close-circle-outline' },
  unknown: { color: colors.gold, icon: 'help-circle-outline' },
};
