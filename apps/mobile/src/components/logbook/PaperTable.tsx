import {
  countLabelColumns,
  ENTRIES_PER_PAGE,
  groupSpreadColumns,
  LEFT_PAGE_COLUMNS,
  listTotalRows,
  type LogbookPage,
  type LogEntry,
  type SpreadColumn,
  sumColumnWidths,
} from '@downroute/aviation';
import { describeFlight } from '@downroute/client';
import { applyOpacity, paperColors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';

import { fonts } from '../../constants/fonts';
import { Touchable } from '../ui';

// Sizes are in the units of `SpreadColumn.width`, and scale with the table.
const LINE_NUMBER_WIDTH = 15;
const ROW_HEIGHT = 25;
const FONT_SIZES = { entry: 10.4, text: 9.6, heading: 9.2, total: 10, lineNumber: 8 };

interface PaperTableProps {
  page: LogbookPage;
  columns: readonly SpreadColumn[];
  /** In points. */
  width: number;
  /** Puts each entry's remarks on a line below it. */
  hasRemarkLines?: boolean;
  onPressEntry: (entry: LogEntry) => void;
}

interface CellProps {
  text: string;
  width: number;
  fontSize: number;
  textStyle: TextStyle;
  isFold?: boolean;
}

/** The paper keeps its proportions at any font scale; the list of flights is the view that scales. */
function Cell({ text, width, fontSize, textStyle, isFold }: CellProps): ReactElement {
  return (
    <View style={[styles.cell, isFold && styles.fold, { width }]}>
      {text !== '' && (
        <Text allowFontScaling={false} numberOfLines={3} style={[textStyle, { fontSize }]}>
          {text}
        </Text>
      )}
    </View>
  );
}

export function PaperTable({
  page,
  columns,
  width,
  hasRemarkLines,
  onPressEntry,
}: PaperTableProps): ReactElement {
  const scale = (width - 1) / (sumColumnWidths(columns) + LINE_NUMBER_WIDTH);
  const foldColumn =
    columns.length > LEFT_PAGE_COLUMNS.length ? columns[LEFT_PAGE_COLUMNS.length] : undefined;
  const labelColumnCount = countLabelColumns(columns);
  const rowStyle = [styles.row, { minHeight: ROW_HEIGHT * scale }];

  const renderCell = (column: SpreadColumn, text: string, kind: keyof typeof FONT_SIZES): ReactElement => (
    <Cell
      key={column.key}
      text={text}
      width={column.width * scale}
      fontSize={FONT_SIZES[kind] * scale}
      textStyle={styles[kind]}
      isFold={column === foldColumn}
    />
  );
  const renderLineNumber = (text: string): ReactElement => (
    <Cell
      text={text}
      width={LINE_NUMBER_WIDTH * scale}
      fontSize={FONT_SIZES.lineNumber * scale}
      textStyle={styles.lineNumber}
    />
  );

  function renderGroupHeading({
    heading,
    columns: groupColumns,
  }: {
    heading: string;
    columns: SpreadColumn[];
  }): ReactElement {
    const [firstColumn] = groupColumns as [SpreadColumn];
    if (groupColumns.length === 1)
      return renderCell(firstColumn, `${heading}\n${firstColumn.heading}`, 'heading');
    return (
      <View key={heading}>
        <View style={[styles.row, styles.fill]}>
          {renderCell({ ...firstColumn, width: sumColumnWidths(groupColumns) }, heading, 'heading')}
        </View>
        <View style={[styles.line, styles.fill]}>
          {groupColumns.map((column) => renderCell(column, column.heading, 'heading'))}
        </View>
      </View>
    );
  }

  function renderEntryRow(entry: LogEntry | undefined, index: number): ReactElement {
    const background = index % 2 === 1 && styles.alternateRow;
    const cells = (
      <View key={index} style={[rowStyle, background]}>
        {renderLineNumber(String(index + 1))}
        {columns.map((column) =>
          renderCell(column, entry ? column.formatEntry(entry) : '', column.isText ? 'text' : 'entry'),
        )}
      </View>
    );
    if (!entry) return cells;
    return (
      <Touchable key={index} aria-label={describeFlight(entry)} onPress={() => onPressEntry(entry)}>
        {cells}
        {hasRemarkLines && entry.remarks !== '' && (
          <View style={[styles.row, background]}>
            {renderLineNumber('')}
            <Cell
              text={entry.remarks}
              width={sumColumnWidths(columns) * scale}
              fontSize={FONT_SIZES.entry * scale}
              textStyle={styles.remarks}
            />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.table}>
      <View style={[styles.row, styles.headerRow, { minHeight: 36 * scale }]}>
        {renderLineNumber('')}
        {groupSpreadColumns(columns).map(renderGroupHeading)}
      </View>
      {Array.from({ length: ENTRIES_PER_PAGE }, (_, index) => renderEntryRow(page.entries[index], index))}
      {listTotalRows(page).map(({ label, totals }) => (
        <View key={label} accessible style={[rowStyle, styles.totalRow]}>
          <Cell
            text={label}
            width={(sumColumnWidths(columns.slice(0, labelColumnCount)) + LINE_NUMBER_WIDTH) * scale}
            fontSize={FONT_SIZES.heading * scale}
            textStyle={styles.totalLabel}
          />
          {columns
            .slice(labelColumnCount)
            .map((column) => renderCell(column, column.formatTotal?.(totals) ?? '', 'total'))}
        </View>
      ))}
    </View>
  );
}

const RULE_COLOR = applyOpacity(paperColors.rule, 0.55);

const styles = StyleSheet.create({
  table: { borderTopWidth: 1, borderLeftWidth: 1, borderColor: paperColors.rule },
  fill: { flexGrow: 1 },
  line: { flexDirection: 'row' },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: applyOpacity(paperColors.rule, 0.3) },
  headerRow: { backgroundColor: paperColors.header, borderColor: paperColors.rule },
  alternateRow: { backgroundColor: paperColors.alternateRow },
  totalRow: { backgroundColor: paperColors.totals, borderColor: RULE_COLOR },
  cell: { justifyContent: 'center', paddingVertical: 2, borderRightWidth: 1, borderColor: RULE_COLOR },
  fold: { borderLeftWidth: 2, borderLeftColor: paperColors.rule },
  entry: { fontFamily: fonts.mono, color: paperColors.ink, textAlign: 'center' },
  text: { color: paperColors.ink, paddingHorizontal: 3 },
  remarks: { color: paperColors.ink, fontStyle: 'italic', paddingHorizontal: 3 },
  heading: { fontWeight: '700', color: paperColors.headerText, textAlign: 'center' },
  lineNumber: { color: paperColors.headerText, textAlign: 'center' },
  total: { fontFamily: fonts.monoBold, color: paperColors.ink, textAlign: 'center' },
  totalLabel: { fontWeight: '700', color: paperColors.headerText, textAlign: 'right', paddingHorizontal: 4 },
});
