import type { DutyType } from '@downroute/aviation';
import type { IconType } from 'react-icons';
import { IoAirplane, IoCall, IoHome, IoMedkit, IoSchool, IoSunny, IoTime } from 'react-icons/io5';

export const DUTY_TYPE_ICONS: Record<DutyType, IconType> = {
  flight: IoAirplane,
  standby: IoCall,
  reserve: IoTime,
  training: IoSchool,
  off: IoHome,
  annual_leave: IoSunny,
  sick_leave: IoMedkit,
};
