.layout {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 440px));
  place-content: center;
  align-items: center;
  gap: var(--spacing-xl) 8vw;
  min-height: 100dvh;
  padding: var(--spacing-lg);
}
.form {
  padding: var(--spacing-md);
}
@media (width < 860px) {
  .layout {
    grid-template-columns: minmax(0, 440px);
  }
  .layout .introduction {
    display: none;
  }
}
