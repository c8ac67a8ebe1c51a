.dropZone {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--spacing-md);
  padding: 56px var(--spacing-lg);
  text-align: center;
  border: 2px dashed var(--color-inputBorder);
  border-radius: var(--radius-card);
  cursor: pointer;
}
.dropZone:hover,
.dropZone:focus-within,
.dropZone[data-dragging='true'] {
  background: color-mix(in srgb, var(--color-accent) 8%, transparent);
  border-color: var(--color-accent);
}
.compact {
  flex-direction: row;
  padding: var(--spacing-md);
  text-align: left;
}
.fileInput {
  position: absolute;
  width: 1px;
  height: 1px;
  opacity: 0;
}
.layout {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: var(--spacing-xl);
}
.layout > :first-child {
  flex: 1 1 320px;
}
.layout > :last-child {
  flex: 2 1 480px;
}
.heading {
  padding-top: var(--spacing-sm);
}
.row {
  padding: var(--spacing-sm) var(--spacing-md);
  /* Halves the gap that VirtualList leaves between rows. */
  margin-bottom: -6px;
  background: var(--color-card);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-button);
}
.duty {
  display: flex;
  flex: 1 1 280px;
  align-items: center;
  gap: var(--spacing-md);
}
.duty input {
  flex: none;
  width: 18px;
  height: 18px;
}
.type {
  min-height: 40px;
  padding-inline: var(--spacing-sm);
  font-size: var(--size-small);
  background: var(--color-card);
  border: 1px solid var(--color-inputBorder);
  border-radius: var(--radius-input);
}
