.box {
  display: flex;
  align-items: center;
  gap: var(--spacing-sm);
  padding-inline: var(--spacing-md);
  background: var(--color-card);
  border: 1px solid var(--color-inputBorder);
  border-radius: var(--radius-input);
}
.box:focus-within {
  border-color: var(--color-accent);
  box-shadow: 0 0 0 1px var(--color-accent);
}
.box:has([aria-invalid='true']) {
  border-color: var(--color-danger);
}
.input {
  flex: 1;
  width: 100%;
  min-width: 0;
  min-height: 44px;
  padding: var(--spacing-sm) 0;
  border: 0;
  outline: 0;
  background: none;
  resize: vertical;
}
.input::placeholder {
  color: var(--color-textMuted);
}
.checkbox {
  display: flex;
  align-items: center;
  gap: var(--spacing-sm);
  min-height: 44px;
  cursor: pointer;
}
.checkbox input {
  flex-shrink: 0;
  width: 18px;
  height: 18px;
}
