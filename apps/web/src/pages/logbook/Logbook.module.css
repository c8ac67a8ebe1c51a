.flights {
  display: grid;
  align-items: start;
  gap: var(--spacing-xl);
  grid-template-columns: minmax(0, 1fr) 400px;
}
@media (width < 1200px) {
  .flights {
    grid-template-columns: minmax(0, 1fr);
  }
  .flights > aside {
    display: none;
  }
}
.option {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  padding: var(--spacing-md) var(--spacing-lg);
  background: var(--color-card);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-button);
  white-space: pre-wrap;
  cursor: pointer;
}
.option:has(:checked) {
  border-color: var(--color-accent);
}
/* Firefox does not print a frame that has `display: none`. */
.printFrame {
  position: fixed;
  width: 0;
  height: 0;
  border: 0;
  visibility: hidden;
}
