import {
  CERTIFICATION_TEXT,
  getLogbookPage,
  LEFT_PAGE_COLUMNS,
  type Logbook,
  type LogEntry,
  RIGHT_PAGE_COLUMNS,
  SPREAD_COLUMNS,
} from '@downroute/aviation';
import { paperColors, radii, spacing } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '../ui';
import { PaperTable } from './PaperTable';

/** From this width in points, the two pages are side by side. */
const MIN_SPREAD_WIDTH = 620;

interface PaperSpreadProps {
  logbook: Logbook;
  pageIndex: number;
  width: number;
}

export const PaperSpread = memo(function PaperSpread({
  logbook,
  pageIndex,
  width,
}: PaperSpreadProps): ReactElement {
  const navigation = useNavigation();
  const page = useMemo(() => getLogbookPage(logbook, pageIndex), [logbook, pageIndex]);
  const isSideBySide = width >= MIN_SPREAD_WIDTH;
  const margin = isSideBySide ? spacing.sm : spacing.xs;
  const sheetStyle = [styles.sheet, { padding: margin }];
  const tableProps = {
    page,
    width: width - 4 * margin,
    onPressEntry: ({ id }: LogEntry) => navigation.navigate('LogEntry', { id }),
  };

  return (
    <View style={[styles.spread, { width, paddingHorizontal: margin }]}>
      {!isSideBySide && (
        <View style={sheetStyle}>
          <PaperTable {...tableProps} columns={LEFT_PAGE_COLUMNS} />
        </View>
      )}
      <View style={sheetStyle}>
        <PaperTable
          {...tableProps}
          columns={isSideBySide ? SPREAD_COLUMNS : RIGHT_PAGE_COLUMNS}
          hasRemarkLines={!isSideBySide}
        />
        <Row justify="space-between" style={styles.footer}>
          <Text variant="caption" color={paperColors.headerText} style={styles.certification}>
            {CERTIFICATION_TEXT}
          </Text>
          <Text variant="label" color={paperColors.headerText}>
            {page.number}
          </Text>
        </Row>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  spread: { gap: spacing.sm },
  sheet: { backgroundColor: paperColors.sheet, borderRadius: radii.badge },
  footer: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  certification: { fontStyle: 'italic', flexShrink: 1 },
});
