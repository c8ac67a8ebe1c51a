.frame {
  position: relative;
  height: max(360px, 100dvh - 260px);
  overflow: hidden;
  background: var(--color-card);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
}
.map {
  position: absolute;
  inset: 0;
  outline-offset: -3px;
  border-radius: inherit;
  font-family: var(--font-mono);
  font-weight: 700;
  cursor: grab;
  touch-action: none;
  user-select: none;
}
.map:active {
  cursor: grabbing;
}
.scale,
.buttons {
  position: absolute;
  bottom: var(--spacing-sm);
  min-height: 46px;
  background: color-mix(in srgb, var(--color-page) 88%, transparent);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-button);
}
.scale {
  left: var(--spacing-sm);
  padding: 0 var(--spacing-md);
  pointer-events: none;
}
.buttons {
  right: var(--spacing-sm);
}
.bar {
  height: 6px;
  border: 1.5px solid var(--color-textSoft);
  border-top: 0;
}
