import type { DutyType } from '@downroute/aviation';

import type { IconName } from '../ui';

export const DUTY_TYPE_ICONS: Record<DutyType, IconName> = {
  flight: 'airplane',
  standby: 'call',
  reserve: 'time',
  training: 'school',
  off: 'home',
  annual_leave: 'sunny',
  sick_leave: 'medkit',
};
