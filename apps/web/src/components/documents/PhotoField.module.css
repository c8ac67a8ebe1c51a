.photo {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 2;
  object-fit: contain;
  background: var(--color-page);
  border-radius: var(--radius-button);
}
