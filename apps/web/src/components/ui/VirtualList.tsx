import { useWindowVirtualizer } from '@tanstack/react-virtual';
import { type ReactElement, useCallback, useLayoutEffect, useRef, useState } from 'react';

import { useIsPrinting } from '../../hooks/useIsPrinting';
import styles from './VirtualList.module.css';

interface VirtualListProps<Row> {
  rows: readonly Row[];
  estimatedRowHeight: number;
  renderRow: (row: Row) => ReactElement;
}

const OVERSCAN_ROW_COUNT = 6;

/** Renders the rows near the viewport, and every row while the browser prints. */
export function VirtualList<Row extends { key: string }>({
  rows,
  estimatedRowHeight,
  renderRow,
}: VirtualListProps<Row>): ReactElement {
  const isPrinting = useIsPrinting();
  const listRef = useRef<HTMLDivElement>(null);
  const [scrollMargin, setScrollMargin] = useState(0);
  useLayoutEffect(() => {
    setScrollMargin((listRef.current?.getBoundingClientRect().top ?? 0) + window.scrollY);
  }, [rows]);
  const virtualizer = useWindowVirtualizer({
    count: rows.length,
    estimateSize: () => estimatedRowHeight,
    getItemKey: useCallback((index: number) => rows[index]?.key ?? index, [rows]),
    overscan: OVERSCAN_ROW_COUNT,
    scrollMargin,
  });
  const items = virtualizer.getVirtualItems();
  const firstIndex = isPrinting ? 0 : (items[0]?.index ?? 0);
  const renderedRows = isPrinting ? rows : rows.slice(firstIndex, firstIndex + items.length);
  const paddingTop = (items[0]?.start ?? scrollMargin) - scrollMargin;

  return (
    <div
      ref={listRef}
      className={styles.list}
      style={isPrinting ? undefined : { height: virtualizer.getTotalSize(), paddingTop }}
    >
      {renderedRows.map((row, offset) => (
        <div
          key={row.key}
          ref={isPrinting ? undefined : virtualizer.measureElement}
          data-index={firstIndex + offset}
          className={styles.row}
        >
          {renderRow(row)}
        </div>
      ))}
    </div>
  );
}
