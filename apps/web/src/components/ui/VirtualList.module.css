.list {
  /* The virtualizer corrects the scroll position when a measured height differs from its estimate. */
  overflow-anchor: none;
}
.row {
  padding-bottom: var(--spacing-md);
}
@media print {
  .row {
    break-inside: avoid;
  }
}
