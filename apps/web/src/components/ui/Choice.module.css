.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.segments {
  display: flex;
  padding: 3px;
  background: var(--color-raised);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-input);
}
.option {
  position: relative;
  display: grid;
  place-items: center;
  min-height: 36px;
  padding: 0 var(--spacing-md);
  font-size: var(--size-small);
  font-weight: 600;
  color: var(--color-textSoft);
  text-align: center;
}
.option input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.chips .option {
  background: var(--color-card);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-round);
}
.segments .option {
  flex: 1 1 auto;
  border-radius: 7px;
}
.option:hover {
  color: var(--color-text);
}
.option:has(input:checked) {
  background: var(--color-accent);
  border-color: var(--color-accent);
  color: var(--color-textOnAccent);
}
.option:has(:focus-visible) {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}
