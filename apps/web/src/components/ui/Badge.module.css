.badge {
  composes: tint from './tint.module.css';
  display: inline-flex;
  flex-shrink: 0;
  align-items: center;
  gap: var(--spacing-xs);
  width: fit-content;
  max-width: 100%;
  padding: var(--spacing-xxs) 6px;
  border-radius: var(--radius-badge);
  font: 700 var(--size-label) / 1.4 var(--font-mono);
}
.tile {
  display: grid;
  flex-shrink: 0;
  place-items: center;
  border-radius: 30%;
  background: color-mix(in srgb, currentColor 13%, transparent);
}
