@import '@fontsource/chakra-petch/latin-600.css';
@import '@fontsource/fraunces/600.css';
@import '@fontsource/jetbrains-mono/latin-400.css';
@import '@fontsource/jetbrains-mono/latin-700.css';

@font-face {
  font-family: DSEG7;
  src: url('dseg/fonts/DSEG7-Classic/DSEG7Classic-Bold.woff2');
  font-display: swap;
}

:root {
  --font-serif: Fraunces, serif;
  --font-mono: 'JetBrains Mono', monospace;
  --font-code: 'Chakra Petch', sans-serif;
  --font-clock: DSEG7, monospace;
  accent-color: var(--color-accent);
  scrollbar-color: var(--color-inputBorder) transparent;
}

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

body {
  min-height: 100dvh;
  background: var(--color-page);
  color: var(--color-text);
  font:
    var(--size-body) / 1.45 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: break-word;
}

body::before {
  content: '';
  position: fixed;
  z-index: -1;
  inset: 0;
  background: var(--background);
}

a {
  color: inherit;
  text-decoration: none;
}
button,
input,
select,
textarea {
  font: inherit;
  color: inherit;
}
button {
  padding: 0;
  border: 0;
  background: none;
  text-align: inherit;
  cursor: pointer;
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}
svg {
  flex-shrink: 0;
}
:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}

@media print {
  :root {
    color-scheme: light;
  }
  body,
  body::before {
    background: none;
  }
  body * {
    color: black !important;
  }
  [data-screen-only] {
    display: none !important;
  }
}
