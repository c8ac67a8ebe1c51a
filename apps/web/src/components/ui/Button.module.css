.button {
  display: inline-flex;
  flex-shrink: 0;
  align-items: center;
  justify-content: center;
  gap: var(--spacing-sm);
  min-height: 44px;
  padding: 0 var(--spacing-lg);
  border: 1px solid transparent;
  border-radius: var(--radius-button);
  font-weight: 700;
  transition: filter 120ms;
}
.button:hover {
  filter: brightness(1.15);
}
.button:active {
  filter: brightness(0.85);
}
.iconOnly {
  width: 44px;
  padding: 0;
}
.primary {
  background: var(--color-accent);
  color: var(--color-textOnAccent);
}
.gold {
  background: var(--color-gold);
  color: var(--color-textOnAccent);
}
.secondary,
.text {
  color: var(--color-accent);
}
.danger {
  color: var(--color-danger);
}
.secondary,
.danger {
  composes: tint from './tint.module.css';
  border-color: color-mix(in srgb, currentColor 33%, transparent);
}
.text:hover {
  background: color-mix(in srgb, currentColor 11%, transparent);
}
.spinner {
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 700ms linear infinite;
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
