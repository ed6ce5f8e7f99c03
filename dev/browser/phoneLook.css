/* What a browser draws by itself, in the palette's colors, so that night mode holds here too. */
[data-testid='viewport'] * {
  -webkit-tap-highlight-color: transparent;
  caret-color: var(--color-accent);
  scrollbar-color: var(--color-faint) transparent;
}

[data-testid='viewport'] ::selection {
  color: var(--color-foreground);
  background: var(--color-faint);
}

[data-testid='viewport'] :focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: -2px;
}

/* A TextField shows its focus on its own border. */
[data-testid='viewport'] :is(input, textarea):focus-visible {
  outline: none;
}

/* A phone keeps each SVG view as a bitmap, and so moves it without drawing it again. */
[data-testid='chart-origin'] > * {
  will-change: transform;
}
