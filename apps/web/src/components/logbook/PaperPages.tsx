import { findPageIndex, formatEntryPeriod, getLogbookPage, type Logbook } from '@downroute/aviation';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { IoChevronBack, IoChevronForward } from 'react-icons/io5';
import { useSearchParams } from 'react-router';

import { Button, Column, Row, Text, TextField } from '../ui';
import { PaperSpread } from './PaperSpread';

const PAGE_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/** Shows the page that the `page` parameter names, or the last one. The arrow keys turn pages. */
export function PaperPages({ logbook }: { logbook: Logbook }): ReactElement {
  const { pageCount } = logbook;
  const [searchParams, setSearchParams] = useSearchParams();
  const [date, setDate] = useState('');
  const clampPageNumber = (value: number): number => Math.max(1, Math.min(pageCount, value));
  const pageNumber = clampPageNumber(Math.trunc(Number(searchParams.get('page'))) || pageCount);
  const page = useMemo(() => getLogbookPage(logbook, pageNumber - 1), [logbook, pageNumber]);

  function openPage(value: number): void {
    setSearchParams({ page: String(clampPageNumber(value)) }, { replace: true, preventScrollReset: true });
  }

  function changeDate(value: string): void {
    setDate(value);
    if (value) openPage(findPageIndex(logbook, value) + 1);
  }

  const handleKeyDown = useEffectEvent(({ key, target, altKey, metaKey }: KeyboardEvent) => {
    const step = PAGE_STEPS[key];
    if (step && !altKey && !metaKey && !(target instanceof HTMLInputElement)) openPage(pageNumber + step);
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    addEventListener('keydown', listener);
    return () => removeEventListener('keydown', listener);
  }, []);

  return (
    <Column gap="md">
      <Row wrap gap="md" align="flex-end" justify="space-between">
        <Row gap="md">
          <Button
            label="Previous page"
            icon={IoChevronBack}
            variant="secondary"
            isIconOnly
            disabled={pageNumber === 1}
            onClick={() => openPage(pageNumber - 1)}
          />
          <Column align="center" aria-live="polite" style={{ width: 180 }}>
            <Text variant="strong">
              Page {pageNumber} of {pageCount}
            </Text>
            <Text variant="caption">{formatEntryPeriod(page.entries)}</Text>
          </Column>
          <Button
            label="Next page"
            icon={IoChevronForward}
            variant="secondary"
            isIconOnly
            disabled={pageNumber === pageCount}
            onClick={() => openPage(pageNumber + 1)}
          />
        </Row>
        <TextField type="date" label="Go to a date" value={date} onChange={changeDate} />
      </Row>
      <PaperSpread page={page} />
    </Column>
  );
}
