.form {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--spacing-md);
  width: min(100%, 420px);
  margin: 6vh auto 0;
  padding: var(--spacing-xxl) var(--spacing-lg) var(--spacing-xl);
  background: var(--color-card);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-sheet);
}
.input {
  width: 220px;
  height: 60px;
  background: var(--color-page);
  border: 1px solid var(--color-inputBorder);
  border-radius: var(--radius-input);
  color: var(--color-accent);
  font: var(--size-display) var(--font-mono);
  letter-spacing: 0.35em;
  text-align: center;
  text-indent: 0.35em;
  /* A password input would make the browser offer to replace the account's saved password. */
  -webkit-text-security: disc;
}
.input:placeholder-shown {
  -webkit-text-security: none;
}
.input::placeholder {
  color: var(--color-textMuted);
}
.input:read-only {
  opacity: 0.5;
}
/* Under `display: none` a virtualized list measures its rows as 0 high, and mounts all of them. */
.locked {
  height: 0;
  overflow: hidden;
  visibility: hidden;
}
