import {
  type CalendarDate,
  findPageIndex,
  formatEntryPeriod,
  getLogbookPage,
  type Logbook,
} from '@downroute/aviation';
import { colors, MIN_TOUCH_SIZE, spacing } from '@downroute/theme';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTHS } from '../../constants/layout';
import { useServices } from '../../services/context';
import { Column, Icon, IconButton, Row, Text, Touchable } from '../ui';
import { PaperSpread } from './PaperSpread';

/** The pages, turned by swiping. It opens at the last one. */
export function PaperPages({ logbook }: { logbook: Logbook }): ReactElement {
  const { DatePicker } = useServices();
  const insets = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width - insets.left - insets.right, CONTENT_WIDTHS.wide);
  const { pageCount } = logbook;
  const [pageIndex, setPageIndex] = useState(pageCount - 1);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const listRef = useRef<FlatList<number>>(null);
  const pageIndexes = useMemo(() => Array.from({ length: pageCount }, (_, index) => index), [pageCount]);
  const { entries } = useMemo(() => getLogbookPage(logbook, pageIndex), [logbook, pageIndex]);
  const pageName = `Page ${pageIndex + 1} of ${pageCount}`;

  function openPage(index: number): void {
    setPageIndex(index);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  function closePicker(date: CalendarDate | null): void {
    setIsPickerOpen(false);
    if (date) openPage(findPageIndex(logbook, date));
  }

  return (
    <Column gap="sm">
      <Row>
        <IconButton
          icon="chevron-back"
          label="Previous page"
          isTinted
          disabled={pageIndex === 0}
          onPress={() => openPage(pageIndex - 1)}
        />
        <Touchable
          aria-label={`${pageName}. Go to a date`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.pageName}
        >
          <Row gap="xs">
            <Text variant="strong">{pageName}</Text>
            <Icon name="calendar-outline" size={16} color={colors.accent} />
          </Row>
          <Text variant="caption" align="center">
            {formatEntryPeriod(entries)}
          </Text>
        </Touchable>
        <IconButton
          icon="chevron-forward"
          label="Next page"
          isTinted
          disabled={pageIndex === pageCount - 1}
          onPress={() => openPage(pageIndex + 1)}
        />
      </Row>
      <FlatList
        // A rotation changes every offset, so the list starts again at the same page.
        key={width}
        ref={listRef}
        data={pageIndexes}
        keyExtractor={String}
        renderItem={({ item }) => <PaperSpread logbook={logbook} pageIndex={item} width={width} />}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.max(0, Math.min(pageCount - 1, Math.round(nativeEvent.contentOffset.x / width))))
        }
        initialScrollIndex={pageIndex}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        windowSize={3}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        style={styles.pages}
      />
      {isPickerOpen && (
        <DatePicker title="Go to a date" value={entries[0]?.date ?? ''} onClose={closePicker} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  pageName: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  pages: { marginHorizontal: -spacing.lg },
});
