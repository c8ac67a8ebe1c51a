import {
  createWeekStrip,
  type DecodedNotam,
  describeVerticalLimits,
  formatNotamForSharing,
  type NotamSeverity,
  type NotamStatus,
} from '@downroute/aviation';
import { createNotamHeading, type NotamHeadingModel } from '@downroute/client';
import { colors, spacing } from '@downroute/theme';
import { useRecyclingState } from '@shopify/flash-list';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Button, Card, Column, Icon, IconButton, type IconName, Notice, Row, Text } from '../ui';
import { NotamOriginal, NotamRawText } from './NotamOriginal';
import { NotamText, renderSegment } from './NotamText';
import { RunwayThirds } from './RunwayThirds';
import { copyText, shareText } from './sharing';
import { WeekStrip } from './WeekStrip';

interface NotamCardProps {
  notam: DecodedNotam;
  /** The time at which the status is evaluated. */
  at: Date;
  /** Shows the original with a Decode button instead of the plain text. */
  startsUndecoded?: boolean;
}

const SEVERITY_ICONS: Record<NotamSeverity, IconName> = {
  critical: 'alert-circle',
  caution: 'warning',
  information: 'information-circle',
};
const STATUS_ICONS: Record<NotamStatus, IconName> = {
  active: 'radio-button-on',
  upcoming: 'time-outline',
  inactive: 'pause-circle-outline',
  expired: 'close-circle-outline',
  unknown: 'help-circle-outline',
};

interface NotamHeadingProps {
  notam: DecodedNotam;
  heading: NotamHeadingModel;
  /** The title is the plain text, with its glossary links. */
  isPlainTextTitle: boolean;
}

function NotamHeading({ notam, heading, isPlainTextTitle }: NotamHeadingProps): ReactElement {
  const color = colors[heading.statusColor];
  return (
    <Column gap="xs">
      <Row wrap>
        <Badge
          label={heading.severityLabel}
          icon={SEVERITY_ICONS[notam.severity]}
          color={colors[heading.severityColor]}
        />
        <Text variant="label" style={styles.grow}>
          {heading.categoryLabel}
        </Text>
        {notam.id !== undefined && <Text variant="label">{notam.id}</Text>}
      </Row>
      <Text
        variant={heading.summaryVariant}
        color={colors[heading.summaryColor]}
        style={heading.isSuperseded && styles.superseded}
      >
        {isPlainTextTitle ? notam.segments.map(renderSegment) : notam.summary}
      </Text>
      <Row gap="xs">
        <Icon name={STATUS_ICONS[heading.status]} size={14} color={color} />
        <Text variant="small" color={color} style={styles.status}>
          {heading.statusLabel}
        </Text>
      </Row>
    </Column>
  );
}

function NotamDecoding({
  notam,
  at,
  hasPlainText,
}: NotamCardProps & { hasPlainText: boolean }): ReactElement {
  const weekStrip = useMemo(() => createWeekStrip(notam, at), [notam, at]);
  const limits = describeVerticalLimits(notam);
  return (
    <>
      {notam.runwayConditions.map((condition, index) => (
        <RunwayThirds key={index} condition={condition} />
      ))}
      {hasPlainText && <NotamText segments={notam.segments} />}
      {limits !== undefined && <Text color={colors.textSoft}>{limits}</Text>}
      {notam.unknownTerms.length > 0 && (
        <Text variant="caption" color={colors.gold} numberOfLines={2}>
          Not decoded: {notam.unknownTerms.join(', ')}
        </Text>
      )}
      {notam.schedule?.isParsed &&
        (weekStrip ? (
          <WeekStrip days={weekStrip} scheduleText={notam.schedule.rawText} />
        ) : (
          <Text variant="small">Schedule (UTC): {notam.schedule.rawText}</Text>
        ))}
    </>
  );
}

export const NotamCard = memo(function NotamCard({
  notam,
  at,
  startsUndecoded,
}: NotamCardProps): ReactElement {
  const [isDecoded, setIsDecoded] = useRecyclingState(!startsUndecoded, [notam]);
  const [isOriginalVisible, setIsOriginalVisible] = useRecyclingState(false, [notam]);
  const heading = createNotamHeading(notam, at);
  // The Decode button must reveal something, and the underline of a link would replace a strike-through.
  const isPlainTextTitle =
    !startsUndecoded && !heading.isSuperseded && notam.plainText.replace(/\.$/, '') === notam.summary;
  return (
    <Card color={heading.isHighlighted ? colors.danger : undefined} style={styles.card}>
      <NotamHeading notam={notam} heading={heading} isPlainTextTitle={isPlainTextTitle} />
      {notam.warnings.map((warning) => (
        <Notice key={warning} tone="warning" title={warning} />
      ))}
      {isDecoded ? (
        <NotamDecoding notam={notam} at={at} hasPlainText={notam.plainText !== '' && !isPlainTextTitle} />
      ) : (
        <NotamRawText text={notam.rawText} />
      )}
      {isOriginalVisible && <NotamOriginal notam={notam} />}
      <Row gap="xxs" style={styles.actions}>
        {isDecoded ? (
          <Button
            label={isOriginalVisible ? 'Hide original' : 'Original'}
            icon={isOriginalVisible ? 'chevron-up' : 'chevron-down'}
            variant="text"
            aria-expanded={isOriginalVisible}
            onPress={() => setIsOriginalVisible(!isOriginalVisible)}
            style={styles.toggle}
          />
        ) : (
          <Button
            label="Decode"
            icon="language"
            variant="text"
            onPress={() => setIsDecoded(true)}
            style={styles.toggle}
          />
        )}
        <IconButton
          icon="copy-outline"
          label="Copy"
          color={colors.textSecondary}
          onPress={() => copyText(formatNotamForSharing(notam, at))}
        />
        <IconButton
          icon="share-outline"
          label="Share"
          color={colors.textSecondary}
          onPress={() => shareText(formatNotamForSharing(notam, at))}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xxs },
  grow: { flexGrow: 1 },
  superseded: { textDecorationLine: 'line-through' },
  status: { flex: 1, fontWeight: '600' },
  actions: { marginTop: -spacing.xs, marginRight: -spacing.sm },
  toggle: { marginRight: 'auto', paddingHorizontal: 0 },
});
