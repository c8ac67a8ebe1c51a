.dropZone {
  height: 100%;
}
.dropZone[data-dragging='true'] {
  background: color-mix(in srgb, var(--color-accent) 8%, transparent);
  outline: 2px dashed var(--color-accent);
  outline-offset: -8px;
}
.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--spacing-xl);
}
.input > * {
  flex: none;
}
.input textarea {
  font-size: var(--size-small);
}
.textActions {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: var(--spacing-sm);
}
.actionRow {
  display: block;
  width: 100%;
  outline-offset: -3px;
}
.actionRow:hover {
  background: var(--color-separator);
}
.result {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-md);
  outline: 0;
  scroll-margin-top: 88px;
}
.skippedLines summary {
  padding-block: var(--spacing-md);
  font-weight: 600;
  color: var(--color-accent);
  cursor: pointer;
}
@media screen and (width >= 1100px) {
  .layout {
    grid-template-columns: 320px minmax(0, 1fr);
  }
  .input {
    position: sticky;
    top: var(--spacing-lg);
    max-height: calc(100dvh - 2 * var(--spacing-lg));
    /* Keeps focus outlines inside the scroll container. */
    margin: calc(-1 * var(--spacing-xs));
    padding: var(--spacing-xs);
    overflow-y: auto;
  }
}
@media print {
  .layout,
  .result {
    display: block;
  }
  .result > * + * {
    margin-top: var(--spacing-md);
  }
}
