.dials {
  display: flex;
  align-items: center;
  gap: var(--spacing-lg);
}
.gauge {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  width: 132px;
  height: 132px;
}
.gauge svg {
  position: absolute;
  inset: 0;
  rotate: -90deg;
  fill: none;
  stroke: currentColor;
  stroke-width: 5.5;
}
.readout {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--spacing-sm);
  min-height: 40px;
  padding-inline: var(--spacing-md);
  white-space: nowrap;
  background: color-mix(in srgb, var(--color-page) 60%, transparent);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-input);
}
.readout > :last-child {
  flex: none;
}
