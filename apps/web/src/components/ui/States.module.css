.notice {
  composes: tint from './tint.module.css';
  padding: var(--spacing-md);
  border-radius: var(--radius-button);
}
.empty {
  max-width: 420px;
  margin-inline: auto;
  padding: var(--spacing-xxl) var(--spacing-md);
  text-align: center;
}
.skeleton {
  height: 92px;
  background: var(--color-card);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  animation: pulse 800ms infinite alternate;
}
@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
