import {
  CERTIFICATION_TEXT,
  countLabelColumns,
  ENTRIES_PER_PAGE,
  groupSpreadColumns,
  LEFT_PAGE_COLUMNS,
  listTotalRows,
  type LogbookPage,
  type LogEntry,
  RIGHT_PAGE_COLUMNS,
  SPREAD_COLUMNS,
  type SpreadColumn,
  sumColumnWidths,
} from '@downroute/aviation';
import { describeFlight } from '@downroute/client';
import type { CSSProperties, ReactElement } from 'react';
import { Link, useNavigate } from 'react-router';

import { useReturnState } from '../../hooks/useReturnPath';
import styles from './Paper.module.css';

/** In the units of `SpreadColumn.width`. */
const LINE_NUMBER_WIDTH = 18;

interface TableProps {
  page: LogbookPage;
  columns: readonly SpreadColumn[];
  /** Puts each entry's remarks on a line below it. */
  hasRemarkLines?: boolean;
}

function TableHead({ columns }: Pick<TableProps, 'columns'>): ReactElement {
  const groups = groupSpreadColumns(columns);
  return (
    <thead>
      <tr>
        <th rowSpan={2} aria-label="Line">
          #
        </th>
        {groups.map(({ heading, columns: groupColumns }) =>
          groupColumns.length > 1 ? (
            <th key={heading} colSpan={groupColumns.length}>
              {heading}
            </th>
          ) : (
            <th key={heading} rowSpan={2}>
              {heading}
              <br />
              {groupColumns[0]?.heading}
            </th>
          ),
        )}
      </tr>
      <tr>
        {groups
          .flatMap((group) => (group.columns.length > 1 ? group.columns : []))
          .map(({ key, heading }) => (
            <th key={key}>{heading}</th>
          ))}
      </tr>
    </thead>
  );
}

interface EntryRowsProps extends Omit<TableProps, 'page'> {
  /** Undefined for a blank line. */
  entry: LogEntry | undefined;
  lineNumber: number;
}

function EntryRows({ entry, lineNumber, columns, hasRemarkLines }: EntryRowsProps): ReactElement {
  const navigate = useNavigate();
  const state = useReturnState();
  const path = `/logbook/entry/${entry?.id}`;
  const remarks = hasRemarkLines ? entry?.remarks : undefined;
  return (
    <tbody
      onClick={(event) =>
        entry && !(event.target instanceof HTMLAnchorElement) && void navigate(path, { state })
      }
    >
      <tr>
        <th scope="row" rowSpan={remarks ? 2 : 1}>
          {entry ? (
            <Link to={path} state={state} aria-label={describeFlight(entry)}>
              {lineNumber}
            </Link>
          ) : (
            lineNumber
          )}
        </th>
        {columns.map((column) => (
          <td key={column.key} className={column.isText ? styles.text : undefined}>
            {entry && column.formatEntry(entry)}
          </td>
        ))}
      </tr>
      {remarks && (
        <tr>
          <td colSpan={columns.length} className={styles.text}>
            <em>{remarks}</em>
          </td>
        </tr>
      )}
    </tbody>
  );
}

function PaperSheet({ page, ...rowProps }: TableProps): ReactElement {
  const { columns } = rowProps;
  const tableWidth = sumColumnWidths(columns) + LINE_NUMBER_WIDTH;
  const labelColumnCount = countLabelColumns(columns);
  const createWidthStyle = (width: number): CSSProperties => ({ width: `${(100 * width) / tableWidth}%` });

  return (
    <div className={styles.sheet}>
      <table
        aria-label={`Logbook page ${page.number}`}
        className={styles.table}
        style={{ '--table-width': tableWidth } as CSSProperties}
      >
        <colgroup>
          <col style={createWidthStyle(LINE_NUMBER_WIDTH)} />
          {columns.map(({ key, width }, index) => (
            <col
              key={key}
              className={index === LEFT_PAGE_COLUMNS.length ? styles.fold : undefined}
              style={createWidthStyle(width)}
            />
          ))}
        </colgroup>
        <TableHead columns={columns} />
        {Array.from({ length: ENTRIES_PER_PAGE }, (_, index) => (
          <EntryRows key={index} entry={page.entries[index]} lineNumber={index + 1} {...rowProps} />
        ))}
        <tfoot>
          {listTotalRows(page).map(({ label, totals }) => (
            <tr key={label}>
              <th scope="row" colSpan={labelColumnCount + 1}>
                {label}
              </th>
              {columns.slice(labelColumnCount).map((column) => (
                <td key={column.key}>{column.formatTotal?.(totals)}</td>
              ))}
            </tr>
          ))}
        </tfoot>
      </table>
      {columns !== LEFT_PAGE_COLUMNS && (
        <div className={styles.footer}>
          <em>{CERTIFICATION_TEXT}</em>
          {page.number}
        </div>
      )}
    </div>
  );
}

/** Shows the left and right page side by side, or stacked in a narrow window. */
export function PaperSpread({ page }: { page: LogbookPage }): ReactElement {
  return (
    <div className={styles.spread}>
      <div className={styles.sideBySide}>
        <PaperSheet page={page} columns={SPREAD_COLUMNS} />
      </div>
      <div className={styles.stacked}>
        <PaperSheet page={page} columns={LEFT_PAGE_COLUMNS} />
        <PaperSheet page={page} columns={RIGHT_PAGE_COLUMNS} hasRemarkLines />
      </div>
    </div>
  );
}
