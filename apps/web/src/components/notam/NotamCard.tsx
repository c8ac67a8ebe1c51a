import {
  createWeekStrip,
  type DecodedNotam,
  describeVerticalLimits,
  formatNotamForSharing,
  type NotamSeverity,
  type NotamStatus,
} from '@downroute/aviation';
import { createNotamHeading, type NotamHeadingModel } from '@downroute/client';
import { colors } from '@downroute/theme';
import { memo, type ReactElement, useMemo, useState } from 'react';
import type { IconType } from 'react-icons';
import {
  IoAlertCircle,
  IoChevronDown,
  IoChevronUp,
  IoCloseCircleOutline,
  IoCopyOutline,
  IoHelpCircleOutline,
  IoInformationCircle,
  IoLanguage,
  IoPauseCircleOutline,
  IoRadioButtonOn,
  IoTimeOutline,
  IoWarning,
} from 'react-icons/io5';

import { useIsPrinting } from '../../hooks/useIsPrinting';
import { copyText } from '../../services/clipboard';
import { Badge, Button, Card, Column, Notice, Row, Text } from '../ui';
import styles from './NotamCard.module.css';
import { NotamDetails, NotamRawText } from './NotamOriginal';
import { NotamText } from './NotamText';
import { RunwayThirds } from './RunwayThirds';
import { WeekStrip } from './WeekStrip';

interface NotamCardProps {
  notam: DecodedNotam;
  /** The time at which the status is evaluated. */
  at: Date;
  /** Shows only the original, with a Decode button. */
  startsUndecoded?: boolean;
}

const SEVERITY_ICONS: Record<NotamSeverity, IconType> = {
  critical: IoAlertCircle,
  caution: IoWarning,
  information: IoInformationCircle,
};
const STATUS_ICONS: Record<NotamStatus, IconType> = {
  active: IoRadioButtonOn,
  upcoming: IoTimeOutline,
  inactive: IoPauseCircleOutline,
  expired: IoCloseCircleOutline,
  unknown: IoHelpCircleOutline,
};

function NotamHeading({ notam, heading }: { notam: DecodedNotam; heading: NotamHeadingModel }): ReactElement {
  const StatusIcon = STATUS_ICONS[heading.status];
  return (
    <Column gap="xs" className={styles.heading}>
      <Row wrap>
        <Badge
          label={heading.severityLabel}
          icon={SEVERITY_ICONS[notam.severity]}
          color={colors[heading.severityColor]}
        />
        <Text variant="label">{heading.categoryLabel}</Text>
        {notam.id !== undefined && (
          <Text variant="label" color={colors.textSoft}>
            {notam.id}
          </Text>
        )}
      </Row>
      <Text
        as="h3"
        variant={heading.summaryVariant}
        color={colors[heading.summaryColor]}
        className={heading.isSuperseded ? styles.superseded : undefined}
      >
        {notam.summary}
      </Text>
      <Row gap="xs" className={styles.status} style={{ color: colors[heading.statusColor] }}>
        <StatusIcon aria-hidden />
        {heading.statusLabel}
      </Row>
    </Column>
  );
}

function NotamDecoding({ notam, at }: NotamCardProps): ReactElement {
  const days = useMemo(() => createWeekStrip(notam, at), [notam, at]);
  const limits = describeVerticalLimits(notam);
  const { schedule, unknownTerms } = notam;
  return (
    <Column gap="md">
      {notam.runwayConditions.map((condition, index) => (
        <RunwayThirds key={index} condition={condition} />
      ))}
      {notam.plainText !== '' && <NotamText segments={notam.segments} />}
      {limits !== undefined && <Text color={colors.textSoft}>{limits}</Text>}
      {unknownTerms.length > 0 && (
        <Text variant="caption" color={colors.gold}>
          Not decoded: {unknownTerms.join(', ')}
        </Text>
      )}
      {schedule?.isParsed && <Text variant="small">Schedule (UTC): {schedule.rawText}</Text>}
      {days && <WeekStrip days={days} />}
    </Column>
  );
}

/** A wide card shows the original beside the plain text, and a narrow one below it. */
export const NotamCard = memo(function NotamCard({
  notam,
  at,
  startsUndecoded,
}: NotamCardProps): ReactElement {
  const isPrinting = useIsPrinting();
  const [isDecoded, setIsDecoded] = useState(!startsUndecoded);
  const [areDetailsVisible, setAreDetailsVisible] = useState(false);
  const heading = createNotamHeading(notam, at);
  return (
    <article className={styles.container} data-highlighted={heading.isHighlighted}>
      <Card color={heading.isHighlighted ? colors.danger : undefined} className={styles.card}>
        <NotamHeading notam={notam} heading={heading} />
        {notam.warnings.map((warning) => (
          <Notice key={warning} tone="warning" title={warning} />
        ))}
        <div className={styles.columns}>
          {(isDecoded || isPrinting) && <NotamDecoding notam={notam} at={at} />}
          <NotamRawText text={notam.rawText} />
        </div>
        <Row gap="xxs" className={styles.actions} data-screen-only>
          {isDecoded ? (
            <Button
              label="Details"
              icon={areDetailsVisible ? IoChevronUp : IoChevronDown}
              variant="text"
              aria-expanded={areDetailsVisible}
              onClick={() => setAreDetailsVisible(!areDetailsVisible)}
            />
          ) : (
            <Button label="Decode" icon={IoLanguage} variant="text" onClick={() => setIsDecoded(true)} />
          )}
          <Button
            label="Copy"
            icon={IoCopyOutline}
            variant="text"
            isIconOnly
            onClick={() => copyText(formatNotamForSharing(notam, at))}
          />
        </Row>
        {areDetailsVisible && <NotamDetails notam={notam} />}
      </Card>
    </article>
  );
});
