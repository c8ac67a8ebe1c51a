import { type DutyGauge, type DutyMilestone, formatCountdown, useNow } from '@downroute/client';
import { colors, dutyToneColors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { Column, Text } from '../ui';
import styles from './DutyDials.module.css';

const COUNTDOWN_INTERVAL_MS = 1000;

function Readout({
  label,
  value,
  color,
  role,
}: {
  label: string;
  value: string;
  color?: string;
  role?: 'timer';
}): ReactElement {
  return (
    <div role={role} className={styles.readout}>
      <Text variant="label">{label}</Text>
      <Text variant="clock" color={color}>
        {value}
      </Text>
    </div>
  );
}

/** A component of its own, so that nothing else renders each second. */
function Countdown({ milestone, color }: { milestone: DutyMilestone; color: string }): ReactElement {
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  return (
    <Readout
      role="timer"
      label={milestone.countdownLabel}
      value={formatCountdown(milestone.time.getTime() - now.getTime())}
      color={color}
    />
  );
}

export function DutyDials({
  gauge,
  milestone,
  color,
}: {
  gauge: DutyGauge;
  milestone: DutyMilestone;
  color: string;
}): ReactElement {
  return (
    <div className={styles.dials}>
      <div
        className={styles.gauge}
        style={{ color: gauge.tone === 'neutral' ? color : dutyToneColors[gauge.tone] }}
      >
        <svg aria-hidden viewBox="0 0 100 100">
          <circle cx={50} cy={50} r={47} opacity={0.16} />
          {gauge.fraction !== undefined && (
            <circle
              cx={50}
              cy={50}
              r={47}
              pathLength={1}
              strokeLinecap="round"
              strokeDasharray={`${gauge.fraction} 1`}
            />
          )}
        </svg>
        <Text variant="label">{gauge.label}</Text>
        <Text variant="largeValue">{gauge.value}</Text>
        <Text variant="caption" color={colors.textSoft}>
          {gauge.caption}
        </Text>
      </div>
      <Column gap="sm" fill>
        <Countdown milestone={milestone} color={color} />
        <Readout label={`${milestone.label} UTC`} value={milestone.utcClock} />
        <Readout label="Local" value={milestone.localClock} color={colors.textSoft} />
      </Column>
    </div>
  );
}
