.container {
  container-type: inline-size;
}
.card {
  position: relative;
}
.superseded {
  text-decoration: line-through;
}
.status {
  font-size: var(--size-small);
  font-weight: 600;
}
.actions {
  justify-content: space-between;
  margin: calc(-1 * var(--spacing-sm));
}
.columns {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--spacing-lg);
}
@container (width >= 600px) {
  .columns {
    grid-auto-flow: column;
  }
  .heading {
    padding-right: 10rem;
  }
  .actions {
    position: absolute;
    top: var(--spacing-lg);
    right: var(--spacing-lg);
  }
}
.rawText {
  padding: var(--spacing-md);
  font: var(--size-caption) / 1.6 var(--font-mono);
  font-variant-ligatures: none;
  white-space: pre-wrap;
  background: var(--color-page);
  border-radius: var(--radius-input);
}
.details {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: baseline;
  gap: var(--spacing-xs) var(--spacing-lg);
  padding-top: var(--spacing-md);
  border-top: 1px solid var(--color-separator);
}
.term {
  text-decoration: underline dotted var(--color-textSecondary);
  text-underline-offset: 3px;
}
.term:hover {
  color: var(--color-accent);
}
.unknownTerm {
  color: var(--color-gold);
}
@media print {
  .container .card {
    --size-body: 10pt;
    --size-large: 11pt;
    --size-small: 9pt;
    gap: var(--spacing-sm);
    padding: var(--spacing-md);
    overflow: visible;
    border-color: gray;
  }
  .container[data-highlighted='true'] .card {
    /* Overrides the card's inline border color. */
    border: 2px solid black !important;
  }
  .rawText {
    padding-block: 0;
    font-size: 8pt;
    background: none;
    border-left: 1px solid gray;
    border-radius: 0;
  }
  .term {
    text-decoration: none;
  }
}
