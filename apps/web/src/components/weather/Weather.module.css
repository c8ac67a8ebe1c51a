.report {
  padding: var(--spacing-sm) var(--spacing-md);
  background: color-mix(in srgb, var(--color-page) 60%, transparent);
  border-radius: var(--radius-input);
  overflow-wrap: anywhere;
}
.line {
  display: grid;
  grid-template-columns: 7.5rem 1fr;
  gap: var(--spacing-sm);
  align-items: baseline;
  padding: var(--spacing-sm) var(--spacing-lg);
}
.group {
  padding: var(--spacing-md) var(--spacing-lg);
}
.caveat {
  padding: var(--spacing-sm) var(--spacing-lg);
}
.arrivalGroup {
  background: color-mix(in srgb, var(--color-accent) 10%, transparent);
  box-shadow: inset 3px 0 var(--color-accent);
}
.timeline {
  padding: 28px var(--spacing-xl) var(--spacing-sm);
}
.track {
  position: relative;
  display: flex;
}
.segment {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-xs);
  padding-inline: 1px;
}
.block {
  height: 24px;
  font: 700 var(--size-label) / 24px var(--font-mono);
  color: var(--color-textOnAccent);
  text-align: center;
  border-radius: var(--radius-badge);
}
.overlay {
  height: 20px;
  line-height: 18px;
  background: color-mix(in srgb, currentColor 14%, transparent);
  border: 1px dashed;
}
.marker {
  position: absolute;
  top: -22px;
  height: 27px;
  padding-left: var(--spacing-xs);
  font: 700 var(--size-label) / 1 var(--font-mono);
  border-left: 2px solid;
}
.ticks {
  position: relative;
  height: 20px;
  margin-top: var(--spacing-xs);
}
.ticks > * {
  position: absolute;
  translate: -50%;
  white-space: nowrap;
}
.term {
  padding: 0;
  font: inherit;
  color: inherit;
  text-decoration: underline dotted var(--color-inputBorder);
  text-underline-offset: 3px;
  background: none;
  border: 0;
  cursor: help;
  user-select: text;
}
.term:hover {
  color: var(--color-accent);
}
/* The opaque backing keeps a 4.5:1 contrast on tinted rows. */
.categoryBadge {
  display: flex;
  background: var(--color-card);
  border-radius: var(--radius-badge);
}
