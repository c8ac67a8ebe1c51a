.groupHeading {
  padding-top: var(--spacing-sm);
}
@media print {
  :has(> .groupHeading) {
    break-after: avoid;
  }
}
