.table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}
.table th,
.table td {
  padding: var(--spacing-xxs) 0 var(--spacing-xxs) var(--spacing-md);
  font-weight: inherit;
  text-align: left;
}
.table thead tr:first-child > *,
.table tbody tr:first-child > * {
  padding-top: var(--spacing-sm);
}
.table tr:last-child > * {
  padding-bottom: var(--spacing-sm);
}
.table tbody {
  border-top: 1px solid var(--color-separator);
}
.rowHeadings {
  width: 3.5rem;
}
.intoWind {
  background: color-mix(in srgb, var(--color-accent) 8%, transparent);
}
.endHeading {
  padding-right: var(--spacing-md);
}
