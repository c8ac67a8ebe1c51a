.row {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  margin-top: var(--spacing-sm);
  padding: var(--spacing-sm) var(--spacing-md);
  background: var(--color-card);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-button);
}
a.row:hover {
  background: var(--color-separator);
}
.day {
  flex: none;
  width: 36px;
}
.rest {
  margin-left: 29px;
  padding: var(--spacing-sm) 0 var(--spacing-sm) 30px;
  border-left: 2px solid;
}
.rest + .row {
  margin-top: 0;
}
