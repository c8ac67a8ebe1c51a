.bar {
  display: flex;
  gap: var(--spacing-xxs);
  height: 28px;
  overflow: hidden;
  border-radius: var(--radius-input);
}
.bar > * {
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: 0;
  color: var(--color-textOnAccent);
  container-type: inline-size;
}
@container (width < 22px) {
  .bar svg {
    display: none;
  }
}
