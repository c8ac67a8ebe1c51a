.page {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-xl);
  max-width: 1320px;
  min-height: 100%;
  margin-inline: auto;
  padding: var(--spacing-xl) clamp(16px, 3vw, 40px);
}
.narrow {
  max-width: 800px;
}
.heading {
  flex: 1 1 180px;
}
.disclaimer {
  margin-top: auto;
  font-size: var(--size-caption);
  color: var(--color-textSecondary);
}
@media print {
  .page {
    padding: 0;
  }
}
