.dialog {
  width: min(560px, 100% - 32px);
  margin: auto;
  padding: var(--spacing-lg) var(--spacing-xl) var(--spacing-xl);
  background: var(--color-card);
  color: inherit;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-sheet);
}
.dialog::backdrop {
  background: var(--color-scrim);
}
