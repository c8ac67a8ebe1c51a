.heading {
  padding: var(--spacing-sm) var(--spacing-xs) 0;
}
.row {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  /* Halves the gap that VirtualList leaves between rows. */
  margin-bottom: -6px;
  padding: var(--spacing-sm) var(--spacing-md);
  background: var(--color-card);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-button);
}
.row:hover {
  background: var(--color-separator);
}
.day {
  flex: none;
  width: 36px;
}
.remarks {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
