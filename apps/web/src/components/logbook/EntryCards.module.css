.pair {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: var(--spacing-md);
}
.readout {
  composes: tint from '../ui/tint.module.css';
  display: grid;
  justify-items: center;
  padding-block: var(--spacing-md);
  border-radius: var(--radius-button);
}
.suggestion {
  min-height: 36px;
  padding-inline: var(--spacing-md);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-round);
  color: var(--color-textSoft);
  font: var(--size-small) var(--font-mono);
}
.suggestion:hover {
  background: var(--color-separator);
  color: var(--color-text);
}
