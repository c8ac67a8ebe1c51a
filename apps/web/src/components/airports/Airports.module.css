.tabs {
  display: flex;
  flex-wrap: wrap;
  border-bottom: 1px solid var(--color-border);
}
.tabs a {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding-inline: var(--spacing-md);
  font-weight: 600;
  color: var(--color-textSecondary);
  border-bottom: 2px solid transparent;
}
.tabs a:hover {
  color: var(--color-text);
}
.tabs a[aria-current] {
  color: var(--color-accent);
  border-color: currentColor;
}
.row {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  padding: var(--spacing-md) var(--spacing-lg);
  outline-offset: -3px;
}
.row:hover {
  background: var(--color-separator);
}
.frequencyGroup {
  padding: var(--spacing-md) var(--spacing-lg);
}
@media (min-width: 1200px) and (min-height: 880px) {
  .diagramColumn {
    position: sticky;
    top: var(--spacing-lg);
  }
}
