.thirds {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: var(--spacing-xs);
  text-align: center;
}
.pavement {
  margin-bottom: var(--spacing-xs);
  padding-block: var(--spacing-xs);
  background: color-mix(in srgb, currentColor 12%, transparent);
  border-block: 2px solid;
  border-radius: 3px;
}
.week {
  display: flex;
  gap: var(--spacing-xxs);
  max-width: 440px;
  font-size: var(--size-caption);
  color: var(--color-textSecondary);
}
.day {
  position: relative;
  flex: 1;
  min-width: 0;
  padding: var(--spacing-xxs);
  text-align: center;
  border: 1px solid transparent;
  border-radius: var(--radius-badge);
  cursor: pointer;
}
.day input {
  position: absolute;
  opacity: 0;
}
.day:hover,
.day:has(:checked) {
  color: var(--color-text);
  border-color: var(--color-inputBorder);
}
.day:has(:focus-visible) {
  outline: 2px solid var(--color-accent);
}
.track {
  display: block;
  width: 100%;
  height: 48px;
  background: var(--color-page);
  border-radius: 4px;
  fill: color-mix(in srgb, var(--color-accent) 60%, transparent);
}
.track line {
  stroke: var(--color-text);
  stroke-width: 2px;
  vector-effect: non-scaling-stroke;
}
.axis {
  flex: none;
  align-self: flex-end;
  height: 56px;
}
@media print {
  .pavement {
    background: none;
  }
  .week .day {
    border-color: transparent;
  }
  .axis {
    height: auto;
  }
  .track {
    height: 28px;
    background: none;
    border: 1px solid;
    fill: darkgray;
  }
  .track line {
    stroke: black;
  }
}
