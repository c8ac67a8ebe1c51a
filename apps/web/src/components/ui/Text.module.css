.text {
  min-width: 0;
  white-space: pre-line;
}
.hero {
  font: 600 var(--size-hero) / 1.15 var(--font-serif);
}
.display {
  font: 600 var(--size-display) / 1.2 var(--font-serif);
}
.title {
  font: 600 var(--size-title) / 1.25 var(--font-serif);
}
.heading {
  font: 600 var(--size-heading) / 1.3 var(--font-serif);
}
.subheading {
  font-size: var(--size-large);
  font-weight: 700;
}
.strong {
  font-size: var(--size-body);
  font-weight: 600;
}
.body {
  font-size: var(--size-body);
}
.small {
  font-size: var(--size-small);
  color: var(--color-textSoft);
}
.caption {
  font-size: var(--size-caption);
  color: var(--color-textSecondary);
}
.label {
  font: 700 var(--size-label) / 1.4 var(--font-mono);
  letter-spacing: 0.1em;
  text-transform: uppercase;
  color: var(--color-textSecondary);
}
.mono {
  font: var(--size-small) / 1.6 var(--font-mono);
  font-variant-ligatures: none;
  white-space: pre-wrap;
}
.value {
  font: 700 var(--size-body) / 1.4 var(--font-mono);
}
.largeValue {
  font: 700 var(--size-title) / 1.25 var(--font-mono);
}
.code {
  font: 600 var(--size-heading) / 1.3 var(--font-code);
}
.clock {
  font: var(--size-large) / 1.4 var(--font-clock);
}
.largeClock {
  font: var(--size-display) / 1.3 var(--font-clock);
}
