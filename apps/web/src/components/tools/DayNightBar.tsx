import { describeLightSegments, type LightSegment } from '@downroute/aviation';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoMoon, IoPartlySunny, IoSunny } from 'react-icons/io5';

import styles from './DayNightBar.module.css';

export const LIGHT_PHASES = {
  day: { color: colors.gold, icon: IoSunny },
  twilight: { color: colors.violet, icon: IoPartlySunny },
  night: { color: colors.night, icon: IoMoon },
};

/** The block time from left to right, divided into day, twilight and night. */
export function DayNightBar({ segments }: { segments: LightSegment[] }): ReactElement {
  return (
    <div role="img" aria-label={describeLightSegments(segments)} className={styles.bar}>
      {segments.map(({ phase, minutes }, index) => {
        const { color, icon: Icon } = LIGHT_PHASES[phase];
        return (
          <div key={index} style={{ flex: minutes, background: color }}>
            <Icon />
          </div>
        );
      })}
    </div>
  );
}
