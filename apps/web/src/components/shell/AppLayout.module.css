.layout {
  display: flex;
  min-height: 100dvh;
}
.content {
  flex: 1;
  min-width: 0;
  outline: 0;
}
.skipLink {
  position: fixed;
  z-index: 10;
  top: var(--spacing-sm);
  left: var(--spacing-sm);
  padding: var(--spacing-md);
  background: var(--color-card);
}
.skipLink:not(:focus) {
  translate: 0 -200%;
}
@media (width < 860px) {
  .layout {
    flex-direction: column;
  }
}
