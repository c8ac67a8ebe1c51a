import {
  type AirportWeather,
  createTafRows,
  createTafTimeline,
  formatTafTitle,
  formatTimeSpan,
  formatUtcTime,
  formatWeekdayTime,
  isTafOutdated,
  joinPhrases,
  listTafFootnotes,
  type TafRow,
  type TafTimeline,
} from '@downroute/aviation';
import { useSettings } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoAirplane } from 'react-icons/io5';

import { Badge, Card, Column, Notice, Row, Section, Text } from '../ui';
import { CategoryBadge, getCategoryColor, OutdatedBadge } from './CategoryBadge';
import { RawReport, ReportGroups, UnavailableReport } from './RawReport';
import styles from './Weather.module.css';

const formatPercent = (fraction: number): string => `${fraction * 100}%`;

function Timeline({ segments, ticks, nowPosition, arrivalPosition, description }: TafTimeline): ReactElement {
  return (
    <div role="img" aria-label={description} className={styles.timeline}>
      <div className={styles.track}>
        {segments.map(({ start, width, from, to, hasRoomForName, flightCategory, overlayCategory }) => (
          <div
            key={start}
            title={`${formatTimeSpan(from, to)}: ${flightCategory ?? 'no category'}`}
            className={styles.segment}
            style={{ width: formatPercent(width) }}
          >
            <div className={styles.block} style={{ background: getCategoryColor(flightCategory) }}>
              {hasRoomForName && flightCategory}
            </div>
            {overlayCategory && (
              <div
                className={`${styles.block} ${styles.overlay}`}
                style={{ color: getCategoryColor(overlayCategory) }}
              >
                {hasRoomForName && overlayCategory}
              </div>
            )}
          </div>
        ))}
        {nowPosition !== undefined && (
          <div title="Now" className={styles.marker} style={{ left: formatPercent(nowPosition) }} />
        )}
        {arrivalPosition !== undefined && (
          <div
            title="Your arrival"
            className={styles.marker}
            style={{ left: formatPercent(arrivalPosition), color: colors.accent }}
          >
            <IoAirplane size={14} />
          </div>
        )}
      </div>
      <div className={styles.ticks}>
        {ticks.map(({ position, label }) => (
          <Text key={position} variant="caption" style={{ left: formatPercent(position) }}>
            {label}
          </Text>
        ))}
      </div>
    </div>
  );
}

function TafGroup({ row, arrivalTime }: { row: TafRow; arrivalTime?: Date }): ReactElement {
  const isDimmed = row.isPast && !row.isArrivalPeriod;
  return (
    <Column
      gap="xs"
      data-testid={row.isArrivalPeriod ? 'arrival-period' : undefined}
      className={`${styles.group} ${row.isArrivalPeriod ? styles.arrivalGroup : ''}`}
    >
      <Row wrap>
        <Text variant="label" color={isDimmed ? undefined : colors.gold}>
          {row.label}
        </Text>
        <Text variant="small" style={{ flexGrow: 1 }}>
          {row.timeSpan}
        </Text>
        {row.isArrivalPeriod && arrivalTime && (
          <Badge icon={IoAirplane} label={`Your arrival ${formatUtcTime(arrivalTime)}`} />
        )}
        <CategoryBadge category={row.flightCategory} isTemporary={row.isTemporary} />
      </Row>
      <Text color={isDimmed ? colors.textSecondary : undefined}>{joinPhrases(row.phrases)}</Text>
      {row.undecodedText && (
        <Text variant="caption" color={colors.gold}>
          Not decoded: {row.undecodedText}
        </Text>
      )}
      <Text variant="mono" color={colors.textSecondary}>
        <ReportGroups text={row.rawText} />
      </Text>
    </Column>
  );
}

export function TafSection({
  weather,
  now,
  arrivalTime,
}: {
  weather: AirportWeather;
  now: Date;
  arrivalTime?: Date;
}): ReactElement {
  const { settings } = useSettings();
  const { taf } = weather;
  if (!taf) {
    return (
      <Section title="TAF">
        <UnavailableReport name="TAF" text={weather.tafRaw} />
      </Section>
    );
  }
  if (taf.isCancelled) {
    return (
      <Section title={formatTafTitle(taf)}>
        <Notice tone="warning" title="The forecast is cancelled" />
        <RawReport text={taf.rawText} />
      </Section>
    );
  }

  const timeline = createTafTimeline(taf, now, arrivalTime);
  const footnotes = listTafFootnotes(taf, settings).join('\n');
  return (
    <Section
      title={formatTafTitle(taf)}
      detail={`Until ${formatWeekdayTime(taf.validTo)}`}
      action={isTafOutdated(weather, now) && <OutdatedBadge />}
    >
      {arrivalTime && timeline.arrivalPosition === undefined && (
        <Notice title={`Your arrival, ${formatWeekdayTime(arrivalTime)}, is outside this TAF`} />
      )}
      {taf.undecodedGroups.length > 0 && (
        <Notice
          tone="warning"
          title="Groups with an unreadable time"
          message={taf.undecodedGroups.join('\n')}
        />
      )}
      <Card isFlush>
        <Timeline {...timeline} />
        {createTafRows(taf, settings, now, arrivalTime).map((row) => (
          <TafGroup key={row.key} row={row} arrivalTime={arrivalTime} />
        ))}
        {footnotes && (
          <Text as="p" variant="small" className={styles.group}>
            {footnotes}
          </Text>
        )}
      </Card>
    </Section>
  );
}
