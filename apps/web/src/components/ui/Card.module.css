.card {
  min-width: 0;
  overflow: hidden;
  background: var(--color-card);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
}
.padded {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-md);
  padding: var(--spacing-lg);
}
.flush {
  display: block;
}
.flush > * + * {
  border-top: 1px solid var(--color-separator);
}
.hero {
  background: var(--hero-gradient);
}
a.card:hover {
  filter: brightness(1.12);
}
.row {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  min-height: 56px;
  padding: var(--spacing-md) var(--spacing-lg);
  outline-offset: -3px;
}
a.row:hover {
  background: var(--color-separator);
}
.stats {
  display: flex;
  text-align: center;
}
.stats > div {
  flex: 1;
  min-width: 0;
  padding: var(--spacing-md) var(--spacing-xs);
}
.stats > div + div {
  border-left: 1px solid color-mix(in srgb, var(--color-accent) 18%, transparent);
}
@media print {
  .card {
    background: none;
    break-inside: avoid;
  }
}
