.stack,
.section {
  display: flex;
  flex-direction: column;
  min-width: 0;
}
.section {
  gap: var(--spacing-sm);
}
.grid {
  display: grid;
  align-items: start;
  gap: var(--spacing-lg);
}
.rule {
  flex: 1;
  border-top: 1px solid var(--color-border);
}
