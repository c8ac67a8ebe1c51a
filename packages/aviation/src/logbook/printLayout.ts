import { formatCalendarDate } from '../time';
import type { LogEntry } from './entry';
import { ENTRIES_PER_PAGE, listLogbookPages, type Logbook, type LogbookPage } from './pages';
import {
  CERTIFICATION_TEXT,
  countLabelColumns,
  groupSpreadColumns,
  LEFT_PAGE_COLUMNS,
  listTotalRows,
  SPREAD_COLUMNS,
  sumColumnWidths,
} from './spread';

/** A4 landscape, in points. */
export const PRINT_PAGE = { width: 842, height: 595, margin: 28 } as const;

const STYLE = `
@page { size: A4 landscape; margin: ${PRINT_PAGE.margin}pt; }
body { margin: 0; color: #1a1a1a; font: 10.5px Georgia, serif; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
section + section { page-break-before: always; }
header, footer { display: flex; justify-content: space-between; align-items: flex-end; gap: 24px; }
header { margin-bottom: 8px; }
h1 { margin: 0; font-size: 16px; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; border: 1.5px solid #555; }
tr, footer, .totals { page-break-inside: avoid; }
th, td { padding: 2px 3px; border: 0.5px solid #888; text-align: center; overflow-wrap: break-word; }
td { height: 28px; }
th, .totals td { background: #f1ede2; font: bold 9px Helvetica, Arial, sans-serif; }
.totals { border-top: 1.5px solid #555; }
.text { text-align: left; white-space: pre-wrap; font-size: 9px; }
.totals .label { text-align: right; }
.fold { border-left: 2.5px solid #555; }
footer { margin-top: 40px; }
.signature { width: 300px; padding-top: 3px; border-top: 0.5px solid #1a1a1a; }`;

const LABEL_COLUMN_COUNT = countLabelColumns(SPREAD_COLUMNS);

function escapeHtml(text: string): string {
  // On Hermes, the three searches take less time than a `replace` that finds nothing.
  if (!text.includes('&') && !text.includes('<') && !text.includes('>')) return text;
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

const CELL_START_TAGS = SPREAD_COLUMNS.map(({ isText }, index) =>
  isText ? `<td class="text${index === LEFT_PAGE_COLUMNS.length ? ' fold' : ''}">` : '<td>',
);

function renderCell(columnIndex: number, text: string): string {
  return `${CELL_START_TAGS[columnIndex]}${escapeHtml(text)}</td>`;
}

function renderTableHead(): string {
  const totalWidth = sumColumnWidths(SPREAD_COLUMNS);
  const widths = SPREAD_COLUMNS.map(
    ({ width }) => `<col style="width:${((100 * width) / totalWidth).toFixed(2)}%">`,
  );
  const groups = groupSpreadColumns(SPREAD_COLUMNS).map(({ heading, columns }) => {
    const foldClass = columns[0] === SPREAD_COLUMNS[LEFT_PAGE_COLUMNS.length] ? ' class="fold"' : '';
    return columns.length > 1
      ? `<th colspan="${columns.length}">${heading}</th>`
      : `<th rowspan="2"${foldClass}>${heading}<br>${columns[0]?.heading}</th>`;
  });
  const headings = groupSpreadColumns(SPREAD_COLUMNS).flatMap(({ columns }) =>
    columns.length > 1 ? columns.map(({ heading }) => `<th>${heading}</th>`) : [],
  );
  return `<colgroup>${widths.join('')}</colgroup><thead><tr>${groups.join('')}</tr><tr>${headings.join('')}</tr></thead>`;
}

function renderEntryRow(entry: LogEntry | undefined): string {
  return `<tr>${SPREAD_COLUMNS.map((column, index) => renderCell(index, entry ? column.formatEntry(entry) : '')).join('')}</tr>`;
}

function renderTotalRows(page: LogbookPage): string {
  const rows = listTotalRows(page).map(({ label, totals }) => {
    const cells = SPREAD_COLUMNS.map((column, index) =>
      renderCell(index, column.formatTotal?.(totals) ?? ''),
    );
    return `<tr><td class="label" colspan="${LABEL_COLUMN_COUNT}">${label}</td>${cells.slice(LABEL_COLUMN_COUNT).join('')}</tr>`;
  });
  return `<tbody class="totals">${rows.join('')}</tbody>`;
}

/** "2 Mar 2026 – 9 Mar 2026" for entries in order; an empty string without entries. */
export function formatEntryPeriod(entries: readonly LogEntry[]): string {
  const dates = new Set(
    [entries[0], entries[entries.length - 1]].flatMap((entry) =>
      entry ? [formatCalendarDate(entry.date)] : [],
    ),
  );
  return Array.from(dates).join(' – ');
}

/** Returns an HTML document with one spread on each A4 landscape page. */
export function renderLogbookHtml(logbook: Logbook, pilotName: string): string {
  const title = `Pilot logbook: ${escapeHtml(pilotName)}`;
  const tableHead = renderTableHead();
  const sections = listLogbookPages(logbook).map((page) => {
    const rows = Array.from({ length: ENTRIES_PER_PAGE }, (_, index) => renderEntryRow(page.entries[index]));
    return `<section>
<header><h1>${title}</h1><span>${formatEntryPeriod(page.entries)} · Page ${page.number} of ${logbook.pageCount}</span></header>
<table>${tableHead}<tbody>${rows.join('')}</tbody>${renderTotalRows(page)}</table>
<footer><em>${CERTIFICATION_TEXT}</em><span class="signature">Pilot's signature and date</span></footer>
</section>`;
  });
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style></head><body>${sections.join('')}</body></html>`;
}
