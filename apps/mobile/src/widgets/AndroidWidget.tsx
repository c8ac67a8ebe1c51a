import { formatAge, formatApproximateDuration, formatUtcTime } from '@downroute/aviation';
import { fontSizes, radii, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { type ColorProp, FlexWidget, TextWidget } from 'react-native-android-widget';

import type { WidgetContent } from './content';

/** Android redraws a widget every 30 minutes at most, so each relative time stands beside its clock time. */
export function AndroidWidget({ content, now }: { content: WidgetContent; now: Date }): ReactElement {
  const { label, title, detail, url, countdownEndMs, source } = content;
  const palette = content.palette as Record<keyof WidgetContent['palette'], ColorProp>;
  const countdown =
    countdownEndMs === undefined
      ? ''
      : ` · in about ${formatApproximateDuration(countdownEndMs - now.getTime())}`;
  const sourceTime = source && new Date(source.timeMs);

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={`${label}, ${title}, ${detail}`}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        flexGap: spacing.xxs,
        padding: spacing.md,
        borderRadius: radii.card,
        backgroundColor: palette.background,
      }}
    >
      <TextWidget
        text={label.toUpperCase()}
        style={{ fontSize: fontSizes.caption, fontWeight: 'bold', color: palette.accent }}
      />
      <TextWidget
        text={title}
        maxLines={1}
        truncate="END"
        style={{ fontSize: fontSizes.heading, fontWeight: 'bold', color: palette.title }}
      />
      <TextWidget
        text={detail + countdown}
        maxLines={2}
        truncate="END"
        style={{ fontSize: fontSizes.small, color: palette.title }}
      />
      {sourceTime && (
        <TextWidget
          text={`${source.name} ${formatUtcTime(sourceTime)} · ${formatAge(sourceTime, now)}`}
          style={{ fontSize: fontSizes.label, color: palette.detail }}
        />
      )}
    </FlexWidget>
  );
}
