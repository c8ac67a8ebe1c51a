import { describeHiddenNotams, formatNotamCount, formatNotamListForSharing } from '@downroute/aviation';
import {
  formatNotamFilterTime,
  listNotamCategoryOptions,
  NOTAM_TIME_FILTER_OPTIONS,
  type NotamListState,
} from '@downroute/client';
import { colors, MIN_TOUCH_SIZE } from '@downroute/theme';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ChipGroup, Column, IconButton, Row, SegmentedControl, Text } from '../ui';
import { NotamTimeSheet } from './NotamTimeSheet';
import { copyText, shareText } from './sharing';

/** The time and category filters, and the count of what they show and hide. */
export function NotamFilterBar({ state }: { state: NotamListState }): ReactElement {
  const { list, filter } = state;
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
  const timeLabel = formatNotamFilterTime(state);
  const hiddenText = describeHiddenNotams(list);
  return (
    <Column gap="xs">
      <Row wrap>
        <Column style={styles.timeFilter}>
          <SegmentedControl
            label="Show"
            options={NOTAM_TIME_FILTER_OPTIONS}
            value={filter.isInForceOnly}
            onChange={state.setIsInForceOnly}
          />
        </Column>
        <Button
          label={timeLabel}
          aria-label={`Change time: ${timeLabel}`}
          icon="time-outline"
          variant="secondary"
          isCompact
          onPress={() => setIsTimeSheetOpen(true)}
        />
      </Row>
      {list.categories.length > 1 && (
        <ChipGroup
          label="Category"
          options={listNotamCategoryOptions(list)}
          value={filter.category ?? null}
          onChange={(category) => state.setCategory(category ?? undefined)}
        />
      )}
      <Row gap="xxs" style={styles.countRow}>
        <Column fill aria-live="polite">
          <Text variant="label">{formatNotamCount(list.visibleCount)}</Text>
          {hiddenText !== undefined && (
            <Text variant="caption" color={colors.gold}>
              {hiddenText}
            </Text>
          )}
        </Column>
        {list.visibleCount > 1 && (
          <>
            <IconButton
              icon="copy-outline"
              label="Copy all shown"
              onPress={() => copyText(formatNotamListForSharing(list, filter.at))}
            />
            <IconButton
              icon="share-outline"
              label="Share all shown"
              onPress={() => shareText(formatNotamListForSharing(list, filter.at))}
            />
          </>
        )}
      </Row>
      {isTimeSheetOpen && <NotamTimeSheet state={state} onClose={() => setIsTimeSheetOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  countRow: { minHeight: MIN_TOUCH_SIZE },
  timeFilter: { flexGrow: 1, flexBasis: 136 },
});
