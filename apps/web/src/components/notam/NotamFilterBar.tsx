import {
  describeHiddenNotams,
  formatNotamCount,
  formatNotamListForSharing,
  formatUtcDateTime,
} from '@downroute/aviation';
import {
  formatNotamFilterTime,
  listNotamCategoryOptions,
  NOTAM_TIME_FILTER_OPTIONS,
  type NotamListState,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import { type ReactElement, useState } from 'react';
import { IoCopyOutline, IoPrintOutline, IoTimeOutline } from 'react-icons/io5';

import { useIsPrinting } from '../../hooks/useIsPrinting';
import { copyText } from '../../services/clipboard';
import { Button, Choice, Column, Row, Text } from '../ui';
import { NotamTimeDialog } from './NotamTimeDialog';

/** The time and category filters, and the count of what they show and hide. */
export function NotamFilterBar({ state }: { state: NotamListState }): ReactElement {
  const { list, filter } = state;
  const isPrinting = useIsPrinting();
  const [isTimeDialogOpen, setIsTimeDialogOpen] = useState(false);
  const timeLabel = formatNotamFilterTime(state);
  const hiddenText = describeHiddenNotams(list);
  return (
    <Column gap="md">
      <Row wrap justify="space-between" data-screen-only>
        <Row wrap>
          <Choice
            label="Show"
            appearance="segments"
            options={NOTAM_TIME_FILTER_OPTIONS}
            value={filter.isInForceOnly}
            onChange={state.setIsInForceOnly}
          />
          <Button
            label={timeLabel}
            aria-label={`Change time: ${timeLabel}`}
            icon={IoTimeOutline}
            variant="secondary"
            onClick={() => setIsTimeDialogOpen(true)}
          />
        </Row>
        {list.visibleCount > 0 && (
          <Row gap="xxs">
            <Button
              label="Copy all shown"
              icon={IoCopyOutline}
              variant="text"
              onClick={() => copyText(formatNotamListForSharing(list, filter.at))}
            />
            <Button label="Print" icon={IoPrintOutline} variant="text" onClick={() => window.print()} />
          </Row>
        )}
      </Row>
      {list.categories.length > 1 && (
        <Choice
          label="Category"
          options={listNotamCategoryOptions(list)}
          value={filter.category ?? null}
          onChange={(category) => state.setCategory(category ?? undefined)}
        />
      )}
      <Row wrap gap="md" align="baseline" aria-live="polite">
        <Text variant="label">{formatNotamCount(list.visibleCount)}</Text>
        {isPrinting && <Text variant="small">Status at {formatUtcDateTime(filter.at)}</Text>}
        {hiddenText !== undefined && (
          <Text variant="small" color={colors.gold}>
            {hiddenText}
          </Text>
        )}
      </Row>
      {isTimeDialogOpen && <NotamTimeDialog state={state} onClose={() => setIsTimeDialogOpen(false)} />}
    </Column>
  );
}
