.container {
  container-type: inline-size;
}
.heading {
  flex: 1 1 240px;
}
.superseded {
  text-decoration: line-through;
}
.status {
  font-size: var(--size-small);
  font-weight: 600;
}
.actions {
  margin: calc(-1 * var(--spacing-sm));
  margin-left: auto;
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
    gap: var(--spacing-sm);
    padding: var(--spacing-md);
    overflow: visible;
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
