.spread {
  container-type: inline-size;
}
.sheet {
  container-type: inline-size;
  padding: clamp(4px, 1cqw, 12px);
  background: var(--paper-sheet);
  border-radius: var(--radius-badge);
  color: var(--paper-ink);
}
.stacked {
  display: none;
}
@container (width < 780px) {
  .sideBySide {
    display: none;
  }
  .stacked {
    display: grid;
    gap: var(--spacing-sm);
  }
}

/* --table-width is the sum of the column widths, so the paper keeps its proportions at any size. */
.table {
  --unit: calc(100cqw / var(--table-width));
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
  border: 1px solid var(--paper-rule);
  font-size: calc(10.2 * var(--unit));
  line-height: 1.2;
  text-align: center;
}
.table :is(th, td) {
  padding: 2px 0;
  border: 1px solid color-mix(in srgb, var(--paper-rule) 45%, transparent);
}
.table th {
  color: var(--paper-headerText);
  font-size: 0.9em;
}
.table thead {
  background: var(--paper-header);
}
.table thead th {
  padding-block: 0.35em;
}
.table td {
  height: calc(24 * var(--unit));
  font-family: var(--font-mono);
}
.table tbody:nth-of-type(even) {
  background: var(--paper-alternateRow);
}
.table tbody:has(a):is(:hover, :focus-within) {
  background: var(--paper-surround);
  cursor: pointer;
}
.table tbody th {
  font-size: 0.8em;
  font-weight: 400;
}
.table a {
  display: block;
  padding-block: 0.4em;
  outline-color: var(--paper-ink);
  outline-offset: -1px;
}
.table tfoot {
  background: var(--paper-totals);
  border-top: 2px solid var(--paper-rule);
  font-weight: 700;
}
.table tfoot th {
  padding-inline: 0.5em;
  text-align: right;
}
.table .text {
  padding-inline: 0.4em;
  font-family: inherit;
  font-size: 0.92em;
  text-align: left;
  white-space: pre-wrap;
}
.fold {
  border-left: 3px double var(--paper-rule);
}
.footer {
  display: flex;
  justify-content: space-between;
  gap: var(--spacing-md);
  padding: var(--spacing-sm) var(--spacing-xs) 0;
  color: var(--paper-headerText);
  font-size: var(--size-caption);
}
