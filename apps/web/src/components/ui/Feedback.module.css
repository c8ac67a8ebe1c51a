.toast {
  position: fixed;
  z-index: 10;
  bottom: var(--spacing-xl);
  left: 50%;
  translate: -50%;
  width: max-content;
  max-width: 92vw;
  background: var(--color-card);
  border-radius: var(--radius-button);
  box-shadow: 0 6px 18px var(--color-scrim);
}
