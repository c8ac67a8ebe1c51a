.week {
  display: grid;
  grid-template-columns: 20px repeat(7, minmax(0, 1fr));
  gap: var(--spacing-xs);
  align-items: end;
  text-align: center;
}
.axis,
.track {
  position: relative;
  height: 144px;
}
.axis > * {
  position: absolute;
  left: 0;
  translate: 0 -50%;
  letter-spacing: 0;
  white-space: nowrap;
}
.track {
  margin-top: var(--spacing-xs);
  background:
    linear-gradient(transparent calc(100% - 1px), var(--color-separator) 0) 0 0 / 100% 25%,
    var(--color-page);
  border-radius: var(--radius-badge);
}
.segment {
  position: absolute;
  inset-inline: 0;
  display: grid;
  place-items: center;
  min-height: 3px;
  overflow: hidden;
  border-radius: var(--radius-badge);
}
.segment:hover {
  filter: brightness(1.2);
}
.now {
  position: absolute;
  inset-inline: -2px;
  height: 2px;
  background: var(--color-text);
  pointer-events: none;
}
