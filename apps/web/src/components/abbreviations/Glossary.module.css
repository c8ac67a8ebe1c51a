.columns {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: var(--spacing-xl);
  align-items: start;
}
.listbox {
  max-height: max(360px, 100dvh - 430px);
  overflow-y: auto;
  background: var(--color-card);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
}
.listbox > .row {
  border-bottom: 1px solid var(--color-separator);
  /* A letter has up to 800 rows; the browser lays out only those in view. */
  content-visibility: auto;
  contain-intrinsic-height: auto 40px;
}
.row {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  width: 100%;
  padding: var(--spacing-sm) var(--spacing-md);
  outline-offset: -2px;
  cursor: pointer;
}
.row:hover {
  background: var(--color-separator);
}
.row[aria-selected='true'] {
  background: color-mix(in srgb, var(--color-accent) 11%, transparent);
  box-shadow: inset 3px 0 var(--color-accent);
}
.row mark {
  background: none;
  color: var(--color-accent);
  font-weight: 700;
}
.abbreviation {
  min-width: 80px;
  max-width: 40%;
}
.meaning {
  display: grid;
  flex: 1;
  min-width: 0;
}
.detail {
  overflow: hidden;
  white-space: nowrap;
  text-overflow: ellipsis;
}
.savedTerms {
  min-height: 44px;
}
.chip {
  padding: 6px var(--spacing-md);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-round);
  color: var(--color-accent);
  font: 700 var(--size-small) var(--font-mono);
}
.alphabet {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(32px, 1fr));
}
.alphabet button {
  height: 32px;
  border-radius: var(--radius-input);
  color: var(--color-textSoft);
  font: 700 var(--size-small) var(--font-mono);
  text-align: center;
}
.chip:hover,
.alphabet button:hover {
  background: var(--color-separator);
}
.alphabet button[aria-pressed='true'] {
  background: var(--color-accent);
  color: var(--color-textOnAccent);
}
/* Matches NARROW_WINDOW_QUERY in AbbreviationsPage.tsx. */
@media (width < 1000px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
  .content [role='radiogroup'] {
    flex-wrap: nowrap;
    overflow-x: auto;
    padding: var(--spacing-xs);
    white-space: nowrap;
  }
  .listbox {
    max-height: 70dvh;
  }
  .pane {
    display: none;
  }
}
